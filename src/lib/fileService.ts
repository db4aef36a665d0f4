import type { FileService } from '@/services/services';
import { deleteExpiredExports, shareFile } from './files/exportedFiles';
import { subscribeToOpenedFiles } from './files/openedFiles';
import { pickFile } from './files/pickFile';
import { readFont } from './files/readFont';

/** Also starts deleting the expired exports of earlier launches. */
export function createFileService(): FileService {
  deleteExpiredExports().catch(error => console.warn('deleteExpiredExports() failed', error));
  return { shareFile, pickFile, subscribeToOpenedFiles, readFont };
}
