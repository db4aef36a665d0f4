import { nativeModules } from '../../../test/native/support/nativeModules';
import { pickFile } from './pickFile';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../../../test/native/support/fakeFileSystem')
);

const { pick } = nativeModules.RNDocumentPicker;

beforeEach(() => {
  pick.mockResolvedValue([
    { uri: 'file:///tmp/Hotel.washset', name: null, size: null, type: null },
  ]);
});

test('resolves to the picked file, which may have no name, size or type', async () => {
  await expect(pickFile()).resolves.toMatchObject({ uri: 'file:///tmp/Hotel.washset' });
});

test('requests a copy of a file of any type', async () => {
  await pickFile();

  expect(pick).toHaveBeenLastCalledWith(
    expect.objectContaining({ mode: 'import', type: ['public.item'] })
  );
});

test.each(['OPERATION_CANCELED', 'ASYNC_OP_IN_PROGRESS'])('resolves to null for %s', async code => {
  pick.mockRejectedValue(Object.assign(new Error(code), { code }));

  await expect(pickFile()).resolves.toBeNull();
});

test('rejects for another error code', async () => {
  const error = Object.assign(new Error('No activity found'), { code: 'UNABLE_TO_OPEN_FILE_TYPE' });
  pick.mockRejectedValue(error);

  await expect(pickFile()).rejects.toBe(error);
});
