import { createProgramsFixture, createSetFixture } from '../../test/support/fixtures';
import { createMaximumSetFixture, createReportOptions } from '../../test/support/pdfFixtures';
import { readPdfPages, type PdfPage } from '../../test/support/pdfReader';
import { createProgramSheets } from './programSheets';

const TABLE_HEADER = '# | Bath | Fill | Level | Temp. | Time | Agitation | Drain';
const CONTENT_BOTTOM_Y = 52;

function listLinesBelowContentArea(page: PdfPage) {
  return page.textRuns.filter(run => run.y < CONTENT_BOTTOM_Y).map(run => run.text);
}

describe('createProgramSheets for a maximum set on Letter, the shorter page', () => {
  let listPage: PdfPage;
  let tablePages: PdfPage[];

  beforeAll(async () => {
    const options = createReportOptions({ unitSystem: 'us' });
    const bytes = await createProgramSheets(createMaximumSetFixture(), options);
    [listPage, ...tablePages] = await readPdfPages(bytes);
  });

  test('lists all 30 programs on the first page', () => {
    expect(listPage.lines.filter(line => line === '900 min')).toHaveLength(30);
  });

  test('prints each of the 2880 doses', () => {
    const lines = tablePages.flatMap(page => page.lines);

    expect(lines.filter(line => line.endsWith('· 444 s · 2,502 fl oz'))).toHaveLength(2880);
  });

  test('repeats the table header on each page', () => {
    expect(tablePages.filter(page => !page.text.includes(TABLE_HEADER))).toHaveLength(0);
  });

  test('names the program on a continued page', () => {
    expect(tablePages[1].text).toContain(`1 | ${'W'.repeat(20)} (continued) | #`);
  });

  test('wraps a set name without spaces', () => {
    expect(listPage.lines.slice(0, 2)).toEqual(['W'.repeat(27), 'W'.repeat(13)]);
  });

  test('wraps a bath name within its column', () => {
    expect(tablePages[0].text).toContain('1 | WWWWWWWWW | WWWWWWWWW | WW | Recirculate');
  });

  test('prints only the footer below the content area', () => {
    for (const page of [listPage, ...tablePages]) {
      expect(listLinesBelowContentArea(page).join()).toMatch(
        /^Washwright,9 Jan 2027,Page \d+ of \d+$/
      );
    }
  });
});

describe('createProgramSheets for 30 programs', () => {
  const programs = createProgramsFixture(30);

  test('keeps the list above the footer with a site note of 100 lines', async () => {
    const set = createSetFixture({ programs, siteNote: 'a\n'.repeat(100) });

    const [page] = await readPdfPages(await createProgramSheets(set, createReportOptions()));

    expect(page.textRuns.find(run => run.text === 'Program 30')?.y).toBeGreaterThan(
      CONTENT_BOTTOM_Y
    );
  });

  test('reports increasing progress that ends at 1', async () => {
    const fractions: number[] = [];
    const options = createReportOptions({ onProgress: fraction => fractions.push(fraction) });

    await createProgramSheets(createSetFixture({ programs }), options);

    expect(fractions).toEqual([...new Set(fractions)].sort((a, b) => a - b));
    expect(fractions.at(-1)).toBe(1);
  });

  test('lets timers run between progress reports', async () => {
    const observedFractions = new Set();
    let latestFraction = 0;
    const onProgress = (fraction: number) => {
      latestFraction = fraction;
      setTimeout(() => observedFractions.add(latestFraction), 0);
    };

    await createProgramSheets(createSetFixture({ programs }), createReportOptions({ onProgress }));

    expect(observedFractions.size).toBeGreaterThanOrEqual(10);
  });
});
