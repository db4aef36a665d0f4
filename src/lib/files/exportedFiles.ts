import {
  CachesDirectoryPath,
  exists,
  mkdir,
  readDir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { toBase64 } from '@exodus/bytes/base64.js';
import Share from 'react-native-share';
import { v4 as createUuid } from 'uuid';
import type { SharedFile } from '@/services/services';

/** The cache is the only internal directory that react-native-share's FileProvider serves. */
const EXPORT_DIRECTORY = `${CachesDirectoryPath}/exports`;

/** The receiving app may read a file long after the share sheet closes. */
const EXPORT_RETENTION_MS = 24 * 60 * 60 * 1000;

export async function shareFile({ fileName, mimeType, bytes }: SharedFile): Promise<void> {
  // One directory per export, so that a repeated fileName cannot overwrite a file in use.
  const directory = `${EXPORT_DIRECTORY}/${createUuid()}`;
  await mkdir(directory);
  await writeFile(`${directory}/${fileName}`, toBase64(bytes), 'base64');
  await Share.open({
    url: `file://${directory}/${encodeURIComponent(fileName)}`,
    type: mimeType,
    // Android also reports some successful shares as cancelled.
    failOnCancel: false,
  });
}

export async function deleteExpiredExports(): Promise<void> {
  if (!(await exists(EXPORT_DIRECTORY))) {
    return;
  }
  for (const { mtime, path } of await readDir(EXPORT_DIRECTORY)) {
    if (mtime === null || Date.now() - mtime.getTime() > EXPORT_RETENTION_MS) {
      await unlink(path);
    }
  }
}
