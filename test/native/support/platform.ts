import { Platform } from 'react-native';

/** Jest's platform is iOS. jest.restoreAllMocks() reverts this. */
export function mockAndroidPlatform(apiLevel = 36) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}
