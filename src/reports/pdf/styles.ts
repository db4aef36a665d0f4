import { COLORS } from '@/theme/tokens';
import type { FontWeight } from './fonts';

/** Documents are printed, so they use the light colours in either app theme. */
export const PDF_COLORS = COLORS.light;

/** `size` is in points, like every length in a document. */
export type TextStyle = { weight: FontWeight; size: number; color: string };

export const PDF_TEXT = {
  figure: { weight: 'semiBold', size: 20, color: PDF_COLORS.text },
  title: { weight: 'semiBold', size: 14, color: PDF_COLORS.text },
  body: { weight: 'regular', size: 10, color: PDF_COLORS.text },
  bodyStrong: { weight: 'semiBold', size: 10, color: PDF_COLORS.text },
  cell: { weight: 'regular', size: 8.5, color: PDF_COLORS.text },
  cellStrong: { weight: 'semiBold', size: 8.5, color: PDF_COLORS.text },
  caption: { weight: 'regular', size: 8, color: PDF_COLORS.textMuted },
  captionStrong: { weight: 'semiBold', size: 8, color: PDF_COLORS.textMuted },
} satisfies Record<string, TextStyle>;
