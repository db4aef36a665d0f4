import { SET_FILE_MIME_TYPE } from '@/domain/setFile/setFileFormat';
import { readCode, readPlist } from './support/projectFiles';

const infoPlist = readPlist('ios/Washwright/Info.plist');

describe('set files', () => {
  const [exportedType] = infoPlist.UTExportedTypeDeclarations;

  test('the exported type has the extension and MIME type', () => {
    expect(exportedType.UTTypeTagSpecification).toEqual({
      'public.filename-extension': ['washset'],
      'public.mime-type': [SET_FILE_MIME_TYPE],
    });
  });

  test('the exported type is not text, which iOS would preview instead of opening', () => {
    expect(exportedType.UTTypeConformsTo).toEqual(['public.data', 'public.content']);
  });

  test('the app owns the exported type', () => {
    expect(infoPlist.CFBundleDocumentTypes).toMatchObject([
      { LSHandlerRank: 'Owner', LSItemContentTypes: [exportedType.UTTypeIdentifier] },
    ]);
  });

  test('opening in place is disabled, so iOS passes a readable copy', () => {
    expect(infoPlist.LSSupportsOpeningDocumentsInPlace).toBe(false);
  });
});

test('the scene manifest declares one scene, with a delegate class that exists', () => {
  expect(infoPlist.UIApplicationSceneManifest).toMatchObject({
    UIApplicationSupportsMultipleScenes: false,
    UISceneConfigurations: {
      UIWindowSceneSessionRoleApplication: [
        { UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' },
      ],
    },
  });
  expect(readCode('ios/Washwright/SceneDelegate.swift')).toContain(
    'class SceneDelegate: UIResponder, UIWindowSceneDelegate'
  );
});

// App Store validation requires the second, because react-native-fs and -share link Photos.
test('usage descriptions exist for Bluetooth and the photo library only', () => {
  const usageEntries = Object.entries(infoPlist).filter(([key]) =>
    key.endsWith('UsageDescription')
  );

  expect(Object.fromEntries(usageEntries)).toEqual({
    NSBluetoothAlwaysUsageDescription: expect.stringContaining('Bluetooth'),
    NSPhotoLibraryUsageDescription: expect.stringContaining('photos'),
  });
});

test('the privacy manifest declares no tracking and no collected data', () => {
  expect(readPlist('ios/Washwright/PrivacyInfo.xcprivacy')).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
  });
});
