import type { ColorName } from './tokens';

/** Colour pairs for pills, icon tiles and notices. */
export const TONES = {
  neutral: { foreground: 'textMuted', background: 'surfaceMuted' },
  primary: { foreground: 'onPrimary', background: 'primary' },
  accent: { foreground: 'accentText', background: 'accentTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  dangerFill: { foreground: 'onFill', background: 'dangerFill' },
  info: { foreground: 'info', background: 'infoTint' },
  header: { foreground: 'onHeader', background: 'headerControl' },
  headerAccent: { foreground: 'header', background: 'headerAccent' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;
