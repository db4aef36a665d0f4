import { wrapText } from './wrapText';

describe('wrapText at 10 code points per line', () => {
  test.each([
    ['keeps a line that fits exactly', 'Main wash2', ['Main wash2']],
    ['breaks at spaces', 'Sour and soft rinse', ['Sour and', 'soft rinse']],
    ['splits a word that is too wide', 'A Hauptwaschgang 2', ['A', 'Hauptwasch', 'gang 2']],
    ['keeps surrogate pairs whole', '🧺'.repeat(11), ['🧺'.repeat(10), '🧺']],
    ['keeps line breaks and drops blank lines', 'One\r\n\r\nTwo\nThree', ['One', 'Two', 'Three']],
    ['collapses tabs and spaces', ' a\t  b ', ['a b']],
    ['composes accents', 'Cafe\u0301', ['Caf\u00e9']],
    ['removes a soft hyphen', 'Bett\u00adlaken', ['Bettlaken']],
    ['returns no line for empty text', '', []],
  ])('%s', (_, text, expectedLines) => {
    expect(wrapText(text, line => Array.from(line).length <= 10)).toEqual(expectedLines);
  });
});
