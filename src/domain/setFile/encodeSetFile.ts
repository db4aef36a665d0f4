import { utf8fromString } from '@exodus/bytes/utf8.js';
import { getProgramContent } from '../program';
import type { SetContent } from '../programSet';
import { SET_FILE_FORMAT, SET_FILE_SCHEMA_VERSION } from './setFileFormat';

/** A ProgramSet satisfies SetContent; its ids, timestamps and validity are left out of the file. */
export function encodeSetFile(content: SetContent): Uint8Array {
  const { name, siteNote, modelCode, channelAssignments } = content;
  const programs = content.programs.map(getProgramContent);
  const file = {
    format: SET_FILE_FORMAT,
    schemaVersion: SET_FILE_SCHEMA_VERSION,
    set: { name, siteNote, modelCode, channelAssignments, programs },
  };
  return utf8fromString(JSON.stringify(file, null, 2));
}
