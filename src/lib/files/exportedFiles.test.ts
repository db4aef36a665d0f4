import {
  CachesDirectoryPath,
  fileSystem,
  resetFileSystem,
} from '../../../test/native/support/fakeFileSystem';
import { nativeModules } from '../../../test/native/support/nativeModules';
import { mockAndroidPlatform } from '../../../test/native/support/platform';
import { createFileService } from '../fileService';
import { deleteExpiredExports, shareFile } from './exportedFiles';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../../../test/native/support/fakeFileSystem')
);

const { RNShare } = nativeModules;
const HOUR_MS = 60 * 60 * 1000;
const SET_FILE = {
  fileName: 'Hotel.washset',
  mimeType: 'application/vnd.washwright.set+json',
  bytes: Uint8Array.of(0, 127, 255),
};

function listFileContents() {
  return [...fileSystem.files.values()].map(contents => [...contents]);
}

jest.useFakeTimers();
mockAndroidPlatform();

beforeEach(() => {
  resetFileSystem();
  RNShare.open.mockReset().mockResolvedValue({ success: true, message: 'com.whatsapp' });
});

describe('shareFile', () => {
  test('writes the bytes unchanged', async () => {
    await shareFile(SET_FILE);

    expect(listFileContents()).toEqual([[0, 127, 255]]);
  });

  test('shares a file URL in the cache directory, with an explicit type', async () => {
    await shareFile(SET_FILE);

    const [path] = fileSystem.files.keys();
    expect(path).toMatch(new RegExp(`^${CachesDirectoryPath}/.+/Hotel\\.washset$`));
    expect(RNShare.open).toHaveBeenCalledWith(
      expect.objectContaining({
        url: `file://${path}`,
        type: 'application/vnd.washwright.set+json',
      })
    );
  });

  test('percent-encodes the file name in the URL only', async () => {
    await shareFile({ ...SET_FILE, fileName: 'Wäsche 1.washset' });

    expect([...fileSystem.files.keys()][0]).toMatch(/\/Wäsche 1\.washset$/);
    expect(RNShare.open.mock.calls[0][0].url).toMatch(/\/W%C3%A4sche%201\.washset$/);
  });

  test('resolves and keeps the file if the share is reported as cancelled', async () => {
    RNShare.open.mockResolvedValue({ success: false, message: 'CANCELED' });

    await expect(shareFile(SET_FILE)).resolves.toBeUndefined();

    expect(fileSystem.files.size).toBe(1);
  });

  test('does not overwrite the file of a pending share with the same fileName', async () => {
    RNShare.open.mockReturnValueOnce(new Promise(() => {}));
    shareFile(SET_FILE);

    await shareFile({ ...SET_FILE, bytes: Uint8Array.of(1) });

    expect(listFileContents()).toEqual([[0, 127, 255], [1]]);
  });
});

describe('deleteExpiredExports', () => {
  test('runs at launch, and deletes only exports older than 24 hours', async () => {
    await shareFile({ ...SET_FILE, bytes: Uint8Array.of(1) });
    jest.advanceTimersByTime(2 * HOUR_MS);
    await shareFile({ ...SET_FILE, bytes: Uint8Array.of(2) });
    jest.advanceTimersByTime(23 * HOUR_MS);

    createFileService();
    await jest.runAllTimersAsync();

    expect(listFileContents()).toEqual([[2]]);
  });

  test('resolves if the export directory does not exist', async () => {
    await expect(deleteExpiredExports()).resolves.toBeUndefined();
  });
});
