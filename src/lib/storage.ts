import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '@/storage/keyValueStorage';

/** Names the database file, so a change would hide the data of existing installations. */
const DATABASE_NAME = 'washwright';

export function createStorage(): KeyValueStorage {
  return createAsyncStorage(DATABASE_NAME);
}
