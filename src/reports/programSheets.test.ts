import { readFileSync } from 'fs';
import type { SetContent } from '@/domain/programSet';
import {
  createBathsFixture,
  createParallelDosing,
  createProgramFixture,
  createSetFixture,
} from '../../test/support/fixtures';
import { createReportOptions } from '../../test/support/pdfFixtures';
import { readPdfPages, type PdfPage } from '../../test/support/pdfReader';
import { createProgramSheets } from './programSheets';
import type { ReportOptions } from './reportOptions';

const HOTEL_CONTENT = JSON.parse(readFileSync('test/fixtures/hotel.washset', 'utf8')).set;

async function renderPages(content: Partial<SetContent>, options: Partial<ReportOptions> = {}) {
  const bytes = await createProgramSheets(createSetFixture(content), createReportOptions(options));
  return readPdfPages(bytes);
}

describe('createProgramSheets for the sample set', () => {
  let metricPages: PdfPage[];
  let usPages: PdfPage[];

  beforeAll(async () => {
    metricPages = await renderPages(HOTEL_CONTENT);
    usPages = await renderPages(HOTEL_CONTENT, { unitSystem: 'us' });
  });

  test('uses A4 for metric units and Letter for US units', () => {
    expect(metricPages[0].size).toEqual({ width: 595.28, height: 841.89 });
    expect(usPages[0].size).toEqual({ width: 612, height: 792 });
  });

  test('starts each page with the set and its model', () => {
    expect(metricPages.map(page => page.lines.slice(0, 2))).toEqual(
      Array(3).fill(['Harbor View Hotel', 'Wash programs · SP-60 · 27 kg'])
    );
  });

  test('ends each page with the date and its number', () => {
    expect(metricPages.map(page => page.lines.slice(-2))).toEqual([
      ['9 Jan 2027', 'Page 1 of 3'],
      ['9 Jan 2027', 'Page 2 of 3'],
      ['9 Jan 2027', 'Page 3 of 3'],
    ]);
  });

  test('lists slot, name and time on the first page', () => {
    expect(metricPages[0].text).toContain(
      '1 | White sheets | 32 min | 2 | Towels | 24 min | 6 | Café delicates | 11 min'
    );
  });

  test('prints a short list at 30 points', () => {
    expect(metricPages[0].textRuns.find(run => run.text === 'Towels')?.fontSize).toBe(30);
  });

  test('shows the totals and the thermal hold', () => {
    expect(metricPages[1].text).toContain(
      'Baths | 5 | Bath time | 27 min | Spin time | 5 min | Thermal hold | 9 min at 71 °C'
    );
  });

  test('shows each setting of a bath', () => {
    expect(metricPages[1].text).toContain(
      'Sour and soft | Cold | 35% | No heat | 5 min | Normal · 40 rpm | High spin · 1,000 rpm · 4 min'
    );
  });

  test('lists series doses in firing order', () => {
    expect(metricPages[1].text).toContain(
      'Series dosing | 2 | Alkali · 20 s · 100 mL | 1 | Detergent · 40 s · 200 mL'
    );
  });

  test('shows no volume for a chemical without a pump flow', () => {
    expect(metricPages[1].lines).toContain('Softener · 10 s');
  });

  test('converts to US units', () => {
    expect(usPages[1].lines).toEqual(
      expect.arrayContaining([
        'Wash programs · SP-60 · 60 lb',
        '9 min at 160 °F',
        'Detergent · 40 s · 6.8 fl oz',
      ])
    );
  });

  test('moves a program to the next page instead of splitting it', () => {
    expect(metricPages[2].text).toContain('6 | Café delicates | Baths | 2');
  });
});

describe('createProgramSheets', () => {
  test('sums the doses of a channel across baths', async () => {
    const baths = createBathsFixture(
      { dosing: createParallelDosing([7], 20) },
      { dosing: createParallelDosing([7], 15) }
    );

    const pages = await renderPages({ programs: [createProgramFixture({ baths })] });

    expect(pages[1].text).toContain('Total per load | 7 | Channel 7 · 35 s');
  });

  test.each([
    ['flags an invalid program in the list', 0, 'Program 1 | Not ready'],
    ['gives the reason on an invalid program’s sheet', 1, 'Not ready | Bath 2: no dosing time.'],
  ])('%s', async (_description, pageIndex, expectedText) => {
    const baths = createBathsFixture({}, { dosing: createParallelDosing([1], 0) });

    const pages = await renderPages({ programs: [createProgramFixture({ baths })] });

    expect(pages[pageIndex].text).toContain(expectedText);
  });

  test('marks a view-only program', async () => {
    const program = { slot: 4, name: 'Ozone', rawRecord: 'AAAA', modelCode: 'SP-60' };

    const pages = await renderPages({ programs: [program] });

    expect(pages[0].text).toContain('4 | Ozone | View only');
    expect(pages[1].text).toContain('4 | Ozone | Unsupported – view only');
  });

  test('gives an empty set one page that says so', async () => {
    const pages = await renderPages({ programs: [] });

    expect(pages).toMatchObject([{ text: expect.stringContaining('no programs yet') }]);
  });

  test('replaces each character that the font lacks, and explains the symbol', async () => {
    const [page] = await renderPages({ name: 'Отель Łódź 洗衣 हि 🧺' });

    expect(page.lines[0]).toBe('Отель Łódź □□ □□ □');
    expect(page.text).toContain('□ stands for a character');
  });
});
