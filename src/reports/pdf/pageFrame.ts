import { BRAND_MARK } from '@/theme/brandMark';
import { formatAbsoluteDate } from '../absoluteDates';
import { createRule } from './elements';
import { MISSING_CHARACTER } from './fonts';
import { createBox, createRow, createStack, type Element } from './layout';
import { PDF_COLORS, PDF_TEXT } from './styles';
import { createText } from './text';

export const APP_NAME = 'Washwright';
export const PAGE_MARGIN = 32;

const MISSING_CHARACTER_NOTE = `${MISSING_CHARACTER} stands for a character that this document can’t print.`;

export function createPageHeader(title: string, subtitle: string): Element {
  const titles = createStack([
    createText(title, { weight: 'semiBold', size: 18, color: PDF_COLORS.onHeader }),
    createText(subtitle, { ...PDF_TEXT.body, color: PDF_COLORS.onHeaderMuted }),
  ]);
  const row = createRow(
    [
      ['content', createBrandMark(36)],
      ['flex', titles],
    ],
    { gap: 12, isCentered: true }
  );
  return createStack([
    createBox(row, { paddingX: PAGE_MARGIN, paddingY: 20, color: PDF_COLORS.header }),
    createRule(3, PDF_COLORS.headerAccent),
  ]);
}

export function createPageFooter(page: {
  createdAt: Date;
  pageNumber: number;
  pageCount: number;
  hasMissingCharacters: boolean;
}): Element {
  const note = page.hasMissingCharacters ? MISSING_CHARACTER_NOTE : '';
  return createRow(
    [
      ['content', createText(APP_NAME, PDF_TEXT.captionStrong)],
      ['content', createText(formatAbsoluteDate(page.createdAt), PDF_TEXT.caption)],
      ['flex', createText(note, PDF_TEXT.caption)],
      ['content', createText(`Page ${page.pageNumber} of ${page.pageCount}`, PDF_TEXT.caption)],
    ],
    { gap: 12 }
  );
}

function createBrandMark(size: number): Element {
  const { cornerRadius, ring, wavePath } = BRAND_MARK;
  const { header, headerAccent } = PDF_COLORS;
  const scale = size / BRAND_MARK.size;
  const square = { width: size, height: size };
  return () => ({
    ...square,
    draw: (canvas, origin) => {
      const center = { x: origin.x + size / 2, y: origin.y + size / 2 };
      canvas.fillRectangle(origin, square, headerAccent, cornerRadius * scale);
      canvas.strokeCircle(center, ring.radius * scale, ring.strokeWidth * scale, header);
      canvas.fillSvgPath(wavePath, origin, scale, header);
    },
  });
}
