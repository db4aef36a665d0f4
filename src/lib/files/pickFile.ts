import { errorCodes, isErrorWithCode, pick, types } from '@react-native-documents/picker';
import type { IncomingFile } from '@/services/services';
import { createIncomingFile } from './incomingFile';

export async function pickFile(): Promise<IncomingFile | null> {
  try {
    // With a custom MIME type, Android's picker disables the set files themselves.
    const [{ uri }] = await pick({ mode: 'import', type: types.allFiles });
    return createIncomingFile(uri);
  } catch (error) {
    // IN_PROGRESS means a repeated tap: the first call's picker is open and delivers the file.
    if (
      isErrorWithCode(error) &&
      (error.code === errorCodes.OPERATION_CANCELED || error.code === errorCodes.IN_PROGRESS)
    ) {
      return null;
    }
    throw error;
  }
}
