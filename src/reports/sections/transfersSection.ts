import {
  formatTransferOutcome,
  formatTransferTitle,
  TRANSFER_STATE_LABELS,
} from '@/domain/format/describeTransferLog';
import type { TransferLog } from '@/domain/transferLog';
import { formatAbsoluteDateTime } from '../absoluteDates';
import { createCard, createSectionTitle } from '../pdf/elements';
import { createStack, type Element } from '../pdf/layout';
import type { Section } from '../pdf/paginator';
import { PDF_COLORS, PDF_TEXT } from '../pdf/styles';
import { createTableCells, createTableHeader, createTableRow, type Column } from '../pdf/table';
import { createText } from '../pdf/text';

const MAX_LOG_COUNT = 30;

const COLUMNS: Column[] = [
  { title: 'Date', width: 88 },
  { title: 'Transfer', width: 'flex', style: PDF_TEXT.cellStrong },
  { title: 'Result', width: 52 },
  { title: 'Details', width: 'flex' },
];

const STATE_COLORS: Record<TransferLog['state'], string> = {
  pending: PDF_COLORS.info,
  running: PDF_COLORS.info,
  done: PDF_COLORS.success,
  failed: PDF_COLORS.danger,
  cancelled: PDF_COLORS.textMuted,
};

/** `logs` is ordered latest first. */
export function createTransfersSection(logs: TransferLog[]): Section {
  const caption = logs.length > MAX_LOG_COUNT ? `Latest ${MAX_LOG_COUNT} of ${logs.length}` : '';
  const title = createSectionTitle('Recent transfers', caption);
  if (logs.length === 0) {
    const message = createText('No transfers are recorded for this machine.', PDF_TEXT.cell);
    return { heading: createStack([title, createCard([message])], 7), rows: [] };
  }
  return {
    heading: createStack([title, createTableHeader(COLUMNS)], 2),
    rows: logs.slice(0, MAX_LOG_COUNT).map(createLogRow),
  };
}

function createLogRow(log: TransferLog): Element {
  const stateStyle = { ...PDF_TEXT.cellStrong, color: STATE_COLORS[log.state] };
  return createTableRow([
    createTableCells(COLUMNS, [
      formatAbsoluteDateTime(log.startedAt),
      formatTransferTitle(log),
      createText(TRANSFER_STATE_LABELS[log.state], stateStyle),
      formatTransferOutcome(log) ?? '',
    ]),
  ]);
}
