import {
  CONTAINER_PATH,
  fileSystem,
  resetFileSystem,
} from '../../../test/native/support/fakeFileSystem';
import { mockAndroidPlatform } from '../../../test/native/support/platform';
import { createIncomingFile } from './incomingFile';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../../../test/native/support/fakeFileSystem')
);

const TEXT = '{"name":"Wäscherei"}';

async function readText(uri, maxByteCount = 1000) {
  return Buffer.from(await createIncomingFile(uri).readBytes(maxByteCount)).toString();
}

beforeEach(() => {
  jest.restoreAllMocks();
  resetFileSystem();
});

describe('readBytes on Android', () => {
  const OPAQUE_URI = 'content://com.whatsapp.provider.media/item/5f1c0a52';

  beforeEach(() => {
    mockAndroidPlatform();
    fileSystem.files.set(OPAQUE_URI, Buffer.from(TEXT));
  });

  test.each([1, 2, 3, 11, Infinity])('joins chunks of at most %d bytes', async maxChunkLength => {
    fileSystem.maxChunkLength = maxChunkLength;

    await expect(readText(OPAQUE_URI)).resolves.toBe(TEXT);
  });

  test('accepts a rejection at the end of the file', async () => {
    fileSystem.rejectsAtEndOfFile = true;

    await expect(readText(OPAQUE_URI)).resolves.toBe(TEXT);
  });

  test('reads at most maxByteCount bytes of a longer file', async () => {
    fileSystem.maxChunkLength = 3;

    await expect(readText(OPAQUE_URI, 7)).resolves.toBe('{"name"');
    expect(fileSystem.readByteCount).toBe(7);
  });

  test('preserves bytes that are not UTF-8', async () => {
    fileSystem.files.set(OPAQUE_URI, Buffer.of(0xff, 0xfe, 0x7b, 0x00));

    const bytes = await createIncomingFile(OPAQUE_URI).readBytes(1000);

    expect([...bytes]).toEqual([0xff, 0xfe, 0x7b, 0x00]);
  });

  test('returns no bytes for an empty file', async () => {
    fileSystem.files.set(OPAQUE_URI, Buffer.of());

    await expect(readText(OPAQUE_URI)).resolves.toBe('');
  });

  test('keeps a content URI percent-encoded', async () => {
    const uri = 'content://com.android.providers.downloads.documents/document/msf%3A31';
    fileSystem.files.set(uri, Buffer.from(TEXT));

    await expect(readText(uri)).resolves.toBe(TEXT);
  });

  test('rejects if the first read rejects', async () => {
    await expect(readText('content://media/missing')).rejects.toMatchObject({ code: 'ENOENT' });
  });

  test('does not delete the source', async () => {
    await readText(OPAQUE_URI);

    expect(fileSystem.files.has(OPAQUE_URI)).toBe(true);
  });
});

describe('readBytes on iOS', () => {
  const INBOX_PATH = `/private${CONTAINER_PATH}/Documents/Inbox`;

  test.each([
    ['Harbor%20View.washset', 'Harbor View.washset'],
    ['W%C3%A4scherei.washset', 'Wäscherei.washset'],
    ['100%25%20cotton.washset', '100% cotton.washset'],
    ['a%2520b.washset', 'a%20b.washset'],
  ])('decodes the file URL %s once', async (encodedName, fileName) => {
    fileSystem.files.set(`${INBOX_PATH}/${fileName}`, Buffer.from(TEXT));

    await expect(readText(`file://${INBOX_PATH}/${encodedName}`)).resolves.toBe(TEXT);
  });

  test.each([
    `${INBOX_PATH}/Hotel.washset`,
    `${CONTAINER_PATH}/Documents/Inbox/Hotel.washset`,
    `/private${CONTAINER_PATH}/tmp/com.washwright.app-Inbox/Hotel.washset`,
  ])('deletes the Inbox copy %s', async path => {
    fileSystem.files.set(path, Buffer.from(TEXT));

    await readText(`file://${path}`);

    expect(fileSystem.files.has(path)).toBe(false);
  });

  test.each([
    `${CONTAINER_PATH}/Documents/Hotel.washset`,
    '/private/var/mobile/Containers/Shared/AppGroup/90B3/Documents/Inbox/Hotel.washset',
  ])('does not delete %s', async path => {
    fileSystem.files.set(path, Buffer.from(TEXT));

    await readText(`file://${path}`);

    expect(fileSystem.files.has(path)).toBe(true);
  });

  test('logs a failed deletion and still returns the bytes', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    jest
      .spyOn(jest.requireMock('@dr.pogodin/react-native-fs'), 'unlink')
      .mockRejectedValue(new Error('EPERM'));
    fileSystem.files.set(`${INBOX_PATH}/Hotel.washset`, Buffer.from(TEXT));

    await expect(readText(`file://${INBOX_PATH}/Hotel.washset`)).resolves.toBe(TEXT);
    expect(warn).toHaveBeenCalledTimes(1);
  });
});
