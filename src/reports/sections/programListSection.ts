import { isViewOnly, type Program } from '@/domain/program';
import type { ProgramSet } from '@/domain/programSet';
import { calculateProgramTotals } from '@/domain/programTotals';
import { createBadge, createRule } from '../pdf/elements';
import {
  createBox,
  createRow,
  createStack,
  selectFittingElement,
  type Element,
} from '../pdf/layout';
import type { Section } from '../pdf/paginator';
import { PDF_COLORS, PDF_TEXT } from '../pdf/styles';
import { createText } from '../pdf/text';
import { splitParagraphs } from '../pdf/wrapText';

export const INVALID_LABEL = 'Not ready';

const FONT_SIZES = [30, 26, 22, 18, 16, 14, 13, 12, 11, 10, 9, 8];
const MAX_SITE_NOTE_PARAGRAPHS = 4;
const TIME_NOTE = 'Times are for baths and spins. Filling and heating take extra time.';

/** Lists the programs at the largest font size that keeps them on one page. */
export function createProgramListSection(set: ProgramSet): Section {
  const candidates = FONT_SIZES.map(fontSize =>
    createStack(
      [
        createText(formatSiteNote(set.siteNote), PDF_TEXT.body),
        createProgramList(set.programs, fontSize),
      ],
      12
    )
  );
  return { heading: selectFittingElement(candidates), rows: [] };
}

/** A note of many short lines is joined, so that it cannot push the list off the page. */
function formatSiteNote(siteNote: string): string {
  const paragraphs = splitParagraphs(siteNote);
  return paragraphs.join(paragraphs.length > MAX_SITE_NOTE_PARAGRAPHS ? ' · ' : '\n');
}

function createProgramList(programs: Program[], fontSize: number): Element {
  if (programs.length === 0) {
    return createText('This set has no programs yet.', PDF_TEXT.title);
  }
  const titles = createRow(
    [
      [getBadgeSize(fontSize) + fontSize, createText('Slot', PDF_TEXT.captionStrong)],
      ['flex', createText('Program', PDF_TEXT.captionStrong)],
      ['content', createText('Time', PDF_TEXT.captionStrong)],
    ],
    { gap: 0 }
  );
  const rows = programs.flatMap(program => [createProgramRow(program, fontSize), createRule()]);
  const table = createStack([createRule(1, PDF_COLORS.primary), ...rows]);
  return createStack([titles, table, createText(TIME_NOTE, PDF_TEXT.caption)], 5);
}

function createProgramRow(program: Program, fontSize: number): Element {
  const warningStyle = {
    ...PDF_TEXT.bodyStrong,
    color: PDF_COLORS.danger,
    size: Math.max(9, fontSize / 2),
  };
  const row = createRow(
    [
      ['content', createBadge(program.slot, getBadgeSize(fontSize))],
      ['flex', createText(program.name, { ...PDF_TEXT.bodyStrong, size: fontSize })],
      ['content', createText(program.valid ? '' : INVALID_LABEL, warningStyle)],
      ['content', createText(formatProgramTime(program), { ...PDF_TEXT.body, size: fontSize })],
    ],
    { gap: fontSize, isCentered: true }
  );
  // Padding shrinks faster than the text, which keeps a full list legible.
  return createBox(row, { paddingX: 0, paddingY: Math.max(1, (fontSize - 11) * 0.8) });
}

function getBadgeSize(fontSize: number): number {
  return fontSize * 1.5;
}

function formatProgramTime(program: Program): string {
  if (isViewOnly(program)) {
    return 'View only';
  }
  return `${calculateProgramTotals(program.baths).totalTimeMin} min`;
}
