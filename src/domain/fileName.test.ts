import { fileURLToPath } from 'url';
import fc from 'fast-check';
import { createFileName } from './fileName';

describe('createFileName', () => {
  test.each([
    ['keeps spaces and punctuation', "St. Mary's B&B (2)", "St. Mary's B&B (2).pdf"],
    ['keeps any script', 'Прачечная 洗衣房 مغسلة 🧺', 'Прачечная 洗衣房 مغسلة 🧺.pdf'],
    ['composes accents', 'Cafe\u0301', 'Caf\u00e9.pdf'],
    ['replaces URL delimiters', 'Hotel #2? 100% cotton', 'Hotel 2 100 cotton.pdf'],
    ['replaces path separators', '../../etc\\hosts', 'etc hosts.pdf'],
    ['replaces characters that FAT reserves', 'a:b*c"d<e>f|g', 'a b c d e f g.pdf'],
    ['replaces control characters', 'Line 1\r\nLine\u00002', 'Line 1 Line 2.pdf'],
    ['replaces a direction override', 'Hotel\u202egpj', 'Hotel gpj.pdf'],
    ['replaces a lone surrogate', 'Hotel\ud83e', 'Hotel.pdf'],
    ['removes outer dots', '.Linen Inc.', 'Linen Inc.pdf'],
    ['uses a default if no character remains', ' ?/.. ', 'Washwright.pdf'],
    ['truncates to 255 bytes', 'a'.repeat(300), `${'a'.repeat(251)}.pdf`],
    ['truncates between code points', '🧺'.repeat(100), `${'🧺'.repeat(62)}.pdf`],
    ['counts decomposed bytes', '한'.repeat(40), `${'한'.repeat(27)}.pdf`],
  ])('%s', (_, title, expected) => {
    expect(createFileName(title, 'pdf')).toBe(expected);
  });

  test('any title gives a name that an unescaped file URL preserves', () => {
    const titleArbitrary = fc.oneof(fc.string(), fc.string({ unit: 'binary' }));

    fc.assert(
      fc.property(titleArbitrary, title => {
        const fileName = createFileName(title, 'washset');
        const path = fileURLToPath(`file:///cache/${fileName}`, { windows: false });

        expect(path.split('/')).toEqual(['', 'cache', fileName]);
      }),
      { seed: 1, numRuns: 500 }
    );
  });
});
