import { DeviceEventEmitter, Linking } from 'react-native';
import { subscribeToOpenedFiles } from './openedFiles';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../../../test/native/support/fakeFileSystem')
);

function recordOpenedUris() {
  const uris = [];
  const unsubscribe = subscribeToOpenedFiles(file => uris.push(file.uri));
  return { uris, unsubscribe };
}

function emitUrl(url) {
  DeviceEventEmitter.emit('url', { url });
}

jest.useFakeTimers();

beforeEach(() => {
  DeviceEventEmitter.removeAllListeners('url');
  Linking.addEventListener.mockImplementation((type, listener) =>
    DeviceEventEmitter.addListener(type, listener)
  );
  Linking.getInitialURL.mockResolvedValue(null);
});

test('reports nothing for a launch without a file', async () => {
  const { uris } = recordOpenedUris();
  await jest.runAllTimersAsync();

  expect(uris).toEqual([]);
});

test('reports the launch file, then each later file', async () => {
  Linking.getInitialURL.mockResolvedValue('content://media/1');
  const { uris } = recordOpenedUris();
  await jest.runAllTimersAsync();

  emitUrl('content://media/2');

  expect(uris).toEqual(['content://media/1', 'content://media/2']);
});

test('reports a file again if it is opened again', () => {
  const { uris } = recordOpenedUris();

  emitUrl('content://media/1');
  emitUrl('content://media/1');

  expect(uris).toEqual(['content://media/1', 'content://media/1']);
});

test('subscribes before it queries the initial URL', () => {
  Linking.getInitialURL.mockImplementation(async () => {
    emitUrl('content://media/1');
    return null;
  });

  expect(recordOpenedUris().uris).toEqual(['content://media/1']);
});

test('reports nothing after unsubscribe', async () => {
  Linking.getInitialURL.mockResolvedValue('content://media/1');
  const { uris, unsubscribe } = recordOpenedUris();

  unsubscribe();
  await jest.runAllTimersAsync();
  emitUrl('content://media/2');

  expect(uris).toEqual([]);
});
