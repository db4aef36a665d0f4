import { createRule } from './elements';
import { createBox, createRow, createStack, type CellWidth, type Element } from './layout';
import { PDF_COLORS, PDF_TEXT, type TextStyle } from './styles';
import { createText } from './text';

export const COLUMN_GAP = 8;
const ROW_PADDING = { paddingX: 6, paddingY: 5.5 };

/** `style` defaults to PDF_TEXT.cell. */
export type Column = { title: string; width: CellWidth; style?: TextStyle };

export function createTableHeader(columns: Column[]): Element {
  const titles = columns.map(column => createText(column.title, PDF_TEXT.captionStrong));
  const titleRow = createBox(createTableCells(columns, titles), ROW_PADDING);
  return createStack([titleRow, createRule(1, PDF_COLORS.primary)]);
}

/** `cells` has one entry per column. A string takes its column's style. */
export function createTableCells(columns: Column[], cells: (string | Element)[]): Element {
  return createRow(
    cells.map((cell, index) => {
      const { width, style = PDF_TEXT.cell } = columns[index];
      return [width, typeof cell === 'string' ? createText(cell, style) : cell];
    }),
    { gap: COLUMN_GAP }
  );
}

/** Stacks the lines of one row above a rule. */
export function createTableRow(lines: Element[], color?: string): Element {
  return createStack([createBox(createStack(lines, 4), { ...ROW_PADDING, color }), createRule()]);
}
