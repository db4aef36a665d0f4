import type { Bath } from '@/domain/bath';
import { getDoseIntervals } from '@/domain/dosing';
import {
  summarizeAgitation,
  summarizeDrain,
  type FormatContext,
} from '@/domain/format/describeBath';
import { DOSING_MODE_LABELS, FILL_TYPE_LABELS } from '@/domain/format/labels';
import { formatTemperature } from '@/domain/format/quantities';
import { sumDosesByChannel } from '@/domain/programTotals';
import { createRow, createStack, type Element } from '../pdf/layout';
import { PDF_COLORS, PDF_TEXT } from '../pdf/styles';
import {
  COLUMN_GAP,
  createTableCells,
  createTableHeader,
  createTableRow,
  type Column,
} from '../pdf/table';
import { createText } from '../pdf/text';
import { createDoseList } from './doseList';

const NUMBER_WIDTH = 11;
const NAME_WIDTH = 84;

const COLUMNS: Column[] = [
  { title: '#', width: NUMBER_WIDTH, style: { ...PDF_TEXT.cell, color: PDF_COLORS.textMuted } },
  { title: 'Bath', width: NAME_WIDTH, style: PDF_TEXT.cellStrong },
  { title: 'Fill', width: 48 },
  { title: 'Level', width: 32 },
  { title: 'Temp.', width: 40 },
  { title: 'Time', width: 38 },
  { title: 'Agitation', width: 82 },
  { title: 'Drain', width: 'flex' },
];

export const BATH_TABLE_HEADER = createTableHeader(COLUMNS);

/** One row per bath, then the chemical totals if the program doses any. */
export function createBathTableRows(baths: Bath[], context: FormatContext): Element[] {
  const rows = baths.map(bath => createBathRow(bath, context));
  const totalDoses = sumDosesByChannel(baths);
  if (totalDoses.length > 0) {
    const label = createText('Total per load', PDF_TEXT.cellStrong);
    const line = createDosingLine(label, createDoseList(totalDoses, context));
    rows.push(createTableRow([line], PDF_COLORS.accentTint));
  }
  return rows;
}

function createBathRow(bath: Bath, context: FormatContext): Element {
  const lines = [
    createTableCells(COLUMNS, [
      String(bath.index + 1),
      bath.name,
      FILL_TYPE_LABELS[bath.fillType],
      `${bath.levelPct}%`,
      formatTemperature(bath.tempC, context.unitSystem),
      `${bath.durationMin} min`,
      summarizeAgitation(bath),
      summarizeDrain(bath),
    ]),
  ];
  const doses = getDoseIntervals(bath.dosing);
  if (doses.length > 0) {
    const label = createText(`${DOSING_MODE_LABELS[bath.dosing.mode]} dosing`, PDF_TEXT.caption);
    lines.push(createDosingLine(label, createDoseList(doses, context)));
  }
  return createTableRow(lines);
}

/** Places the label in the Bath column, and the doses across the columns after it. */
function createDosingLine(label: Element, doseList: Element): Element {
  return createRow(
    [
      [NUMBER_WIDTH, createStack([])],
      [NAME_WIDTH, label],
      ['flex', doseList],
    ],
    { gap: COLUMN_GAP }
  );
}
