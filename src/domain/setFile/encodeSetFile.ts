import { utf8fromString } from '@exodus/bytes/utf8.js';
import { getSetContent, type SetContent } from '../programSet';
import { SET_FILE_FORMAT, SET_FILE_SCHEMA_VERSION } from './setFileFormat';

/** A ProgramSet satisfies SetContent; its ids, timestamps and validity are left out of the file. */
export function encodeSetFile(content: SetContent): Uint8Array {
  const file = {
    format: SET_FILE_FORMAT,
    schemaVersion: SET_FILE_SCHEMA_VERSION,
    set: getSetContent(content),
  };
  return utf8fromString(JSON.stringify(file, null, 2));
}
