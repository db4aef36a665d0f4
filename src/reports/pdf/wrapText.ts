const LINE_BREAKS = /[\r\n\u2028\u2029]/;
const SPACES_AND_CONTROLS = /[ \p{Cc}]+/gu;
// Joiners, variation selectors and soft hyphens, which have no appearance of their own.
const INVISIBLE_CHARACTERS = /\p{Default_Ignorable_Code_Point}/gu;

/** Returns the non-blank lines of the text, with accents composed and spacing collapsed. */
export function splitParagraphs(text: string): string[] {
  return text
    .normalize()
    .replace(INVISIBLE_CHARACTERS, '')
    .split(LINE_BREAKS)
    .map(paragraph => paragraph.replace(SPACES_AND_CONTROLS, ' ').trim())
    .filter(paragraph => paragraph !== '');
}

/** Breaks at spaces, and between characters only in a word that is wider than a line. */
export function wrapText(text: string, fitsOnLine: (line: string) => boolean): string[] {
  return splitParagraphs(text).flatMap(paragraph => {
    if (fitsOnLine(paragraph)) {
      return paragraph;
    }
    const fragments = paragraph
      .split(' ')
      .flatMap(word => (fitsOnLine(word) ? word : packLines(Array.from(word), '', fitsOnLine)));
    return packLines(fragments, ' ', fitsOnLine);
  });
}

function packLines(
  [firstToken, ...otherTokens]: string[],
  separator: string,
  fitsOnLine: (line: string) => boolean
): string[] {
  const lines = [firstToken];
  for (const token of otherTokens) {
    const extendedLine = lines[lines.length - 1] + separator + token;
    if (fitsOnLine(extendedLine)) {
      lines[lines.length - 1] = extendedLine;
    } else {
      lines.push(token);
    }
  }
  return lines;
}
