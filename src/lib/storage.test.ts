import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createStorage } from './storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest')
);

test('createStorage opens the database named washwright', async () => {
  await createAsyncStorage('washwright').setItem('settings', '{}');

  await expect(createStorage().getItem('settings')).resolves.toBe('{}');
});
