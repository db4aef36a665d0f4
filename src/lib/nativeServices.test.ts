import { nativeModules } from '../../test/native/support/nativeModules';
import { createNativeServices } from './nativeServices';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../test/native/support/fakeFileSystem'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest')
);
jest.mock('@sayem314/react-native-keep-awake', () => ({}));

test('no BleManager exists before the first permission request', async () => {
  const { BlePlx } = nativeModules;
  BlePlx.state.mockResolvedValue('PoweredOn');

  const services = createNativeServices();
  expect(BlePlx.createClient).not.toHaveBeenCalled();

  await services.bluetooth.requestPermission();
  expect(BlePlx.createClient).toHaveBeenCalledTimes(1);
});
