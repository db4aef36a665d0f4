import { utf8fromString } from '@exodus/bytes/utf8.js';

const MAX_FILE_NAME_BYTES = 255;
const DEFAULT_BASE_NAME = 'Washwright';

// Reserved in a path or a URL; control characters; lone surrogates; text direction overrides.
const UNSAFE_CHARACTERS = /[/\\:*?"<>|#%\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]/gu;
// A leading dot hides the file, and a trailing dot would double the one before the extension.
const OUTER_DOTS_AND_SPACES = /^[. ]+|[. ]+$/g;

/** ("Hotel #2 / Spa", "pdf") → "Hotel 2 Spa.pdf" */
export function createFileName(title: string, extension: string): string {
  const suffix = `.${extension}`;
  const safeTitle = title.normalize().replace(UNSAFE_CHARACTERS, ' ').replace(/\s+/g, ' ');
  const baseName = truncateToBytes(safeTitle, MAX_FILE_NAME_BYTES - countBytes(suffix));
  return (baseName.replace(OUTER_DOTS_AND_SPACES, '') || DEFAULT_BASE_NAME) + suffix;
}

function truncateToBytes(text: string, maxByteCount: number): string {
  let prefix = '';
  for (const character of text) {
    if (countBytes(prefix + character) > maxByteCount) {
      break;
    }
    prefix += character;
  }
  return prefix;
}

/** Counts the decomposed form, which is the longer one and the one that iOS paths use. */
function countBytes(text: string): number {
  return utf8fromString(text.normalize('NFD')).length;
}
