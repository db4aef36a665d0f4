import { DocumentDirectoryPath, read, unlink } from '@dr.pogodin/react-native-fs';
import { fromBase64 } from '@exodus/bytes/base64.js';
import { Platform } from 'react-native';
import type { IncomingFile } from '@/services/services';

const FILE_URL_PREFIX = 'file://';

/** iOS copies an opened file to Documents/Inbox, and a picked file to tmp/<bundle id>-Inbox. */
const IOS_INBOX_PATTERN = /^(Documents\/|tmp\/[^/]+-)Inbox\/[^/]+$/;

/** react-native-fs does not percent-decode a file URL. A content URI must stay encoded. */
function convertUriToPath(uri: string): string {
  return uri.startsWith(FILE_URL_PREFIX)
    ? decodeURIComponent(uri.slice(FILE_URL_PREFIX.length))
    : uri;
}

function isIosInboxCopy(path: string): boolean {
  const containerPath = DocumentDirectoryPath.replace(/Documents$/, '');
  // The container is matched anywhere in the path, because iOS may prefix it with /private.
  const [, relativePath = ''] = path.split(containerPath);
  return Platform.OS === 'ios' && IOS_INBOX_PATTERN.test(relativePath);
}

/** Returns no bytes at the end of the file. */
async function readChunk(path: string, length: number, position: number): Promise<Uint8Array> {
  const base64 = await read(path, length, position, 'base64').catch(error => {
    // At the end of a file, Android passes length -1 to its base64 encoder, which may throw.
    if (Platform.OS === 'android' && position > 0) {
      return '';
    }
    throw error;
  });
  return fromBase64(base64);
}

/** For a content URI, stat() fails, readFile() is unbounded, and read() may return a short chunk. */
async function readFilePrefix(path: string, maxByteCount: number): Promise<Uint8Array> {
  const bytes = new Uint8Array(maxByteCount);
  let byteCount = 0;
  while (byteCount < maxByteCount) {
    const chunk = await readChunk(path, maxByteCount - byteCount, byteCount);
    if (chunk.length === 0) {
      break;
    }
    bytes.set(chunk, byteCount);
    byteCount += chunk.length;
  }
  return bytes.slice(0, byteCount);
}

export function createIncomingFile(uri: string): IncomingFile {
  return {
    uri,
    async readBytes(maxByteCount) {
      const path = convertUriToPath(uri);
      try {
        return await readFilePrefix(path, maxByteCount);
      } finally {
        if (isIosInboxCopy(path)) {
          await unlink(path).catch(error => console.warn(`unlink(path=${path}) failed`, error));
        }
      }
    },
  };
}
