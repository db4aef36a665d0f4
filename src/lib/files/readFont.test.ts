import {
  fileSystem,
  MainBundlePath,
  resetFileSystem,
} from '../../../test/native/support/fakeFileSystem';
import { mockAndroidPlatform } from '../../../test/native/support/platform';
import { readFont } from './readFont';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../../../test/native/support/fakeFileSystem')
);

beforeEach(() => {
  jest.restoreAllMocks();
  resetFileSystem();
});

test('reads from the fonts asset directory on Android', async () => {
  mockAndroidPlatform();
  fileSystem.androidAssets.set('fonts/Inter-Bold.ttf', Buffer.of(0, 1, 255));

  expect([...(await readFont('Inter-Bold'))]).toEqual([0, 1, 255]);
});

test('reads from the root of the main bundle on iOS', async () => {
  fileSystem.files.set(`${MainBundlePath}/Inter-Bold.ttf`, Buffer.of(0, 1, 255));

  expect([...(await readFont('Inter-Bold'))]).toEqual([0, 1, 255]);
});
