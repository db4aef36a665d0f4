const NAVY = '#0B1F36';
const WHITE = '#FFFFFF';

const SHARED_COLORS = {
  header: NAVY,
  onHeader: WHITE,
  onHeaderMuted: '#A9B8CC',
  /** The translucent fill of buttons and tiles on the header. */
  headerControl: '#FFFFFF1F',
  headerAccent: '#A5C932',
  /** For fills only: its contrast is too low for text. */
  accent: '#8EB021',
  switchTrack: '#6F8F12',
  dangerFill: '#DC2626',
  warningFill: '#F59E0B',
  /** Text and icons on a fill, fill type or channel colour. */
  onFill: WHITE,
  backdrop: '#00000080',
};

const LIGHT_COLORS = {
  ...SHARED_COLORS,
  background: '#F3F5F8',
  surface: WHITE,
  surfaceMuted: '#EDF0F4',
  text: '#111827',
  textMuted: '#5B6472',
  border: '#E5E7EB',
  /** The outline of an input control. */
  outline: '#8A94A3',
  buttonOutline: NAVY,
  primary: NAVY,
  onPrimary: WHITE,
  accentText: '#55700A',
  accentTint: '#EEF4DC',
  success: '#047857',
  successTint: '#DCF5EA',
  warning: '#92400E',
  warningTint: '#FEF1D6',
  danger: '#B91C1C',
  dangerTint: '#FDE7E7',
  info: '#1D4ED8',
  infoTint: '#E1ECFE',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;
export type ColorScheme = 'light' | 'dark';

const DARK_COLORS: Colors = {
  ...SHARED_COLORS,
  background: '#07111F',
  surface: '#11213A',
  surfaceMuted: '#1A2D49',
  text: '#F1F5F9',
  textMuted: '#9FB0C5',
  border: '#223652',
  outline: '#5F7594',
  buttonOutline: '#9FB0C5',
  primary: '#B4D44C',
  onPrimary: NAVY,
  accentText: '#B4D44C',
  accentTint: '#27391F',
  success: '#6EE7B7',
  successTint: '#0F3A33',
  warning: '#FCD34D',
  warningTint: '#3B3018',
  danger: '#FCA5A5',
  dangerTint: '#451C24',
  info: '#93C5FD',
  infoTint: '#16305A',
};

export const COLORS: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

export const FILL_TYPE_COLORS = {
  cold: '#3B82F6',
  hot: '#EF4444',
  mixed: '#8B5CF6',
  recirculate: '#06B6D4',
};

export const AGITATION_COLORS = {
  gentle: '#10B981',
  normal: '#3B82F6',
  heavy: '#F97316',
  soak: '#8B5CF6',
};

export const DRAIN_TYPE_COLORS = {
  normal: '#3B82F6',
  spinLow: '#06B6D4',
  spinHigh: '#8B5CF6',
  noDrain: '#64748B',
};

export const TEMPERATURE_COLOR = '#F59E0B';

const CHANNEL_COLORS = [
  '#2563EB',
  '#7C3AED',
  '#B45309',
  '#BE185D',
  '#0F766E',
  '#4D7C0F',
  '#C2410C',
  '#475569',
];

export function getChannelColor(channel: number): string {
  return CHANNEL_COLORS[channel - 1];
}

/** One family per weight, by PostScript name, because Android ignores fontWeight for assets. */
export const FONT_FAMILIES = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;
export type FontFamily = (typeof FONT_FAMILIES)[keyof typeof FONT_FAMILIES];

export const TEXT_STYLES = {
  value: { fontFamily: FONT_FAMILIES.bold, fontSize: 48, lineHeight: 56, letterSpacing: -1.5 },
  question: { fontFamily: FONT_FAMILIES.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  header: { fontFamily: FONT_FAMILIES.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  figure: { fontFamily: FONT_FAMILIES.bold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  title: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 14, lineHeight: 20 },
  notice: { fontFamily: FONT_FAMILIES.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 13, lineHeight: 18 },
  section: {
    fontFamily: FONT_FAMILIES.bold,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  pill: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: FONT_FAMILIES.medium, fontSize: 12, lineHeight: 16 },
} as const;
export type TextVariant = keyof typeof TEXT_STYLES;

export const RADII = { control: 12, card: 16, sheet: 24 };

export const SIZES = { touchTarget: 48, button: 52, contentMaxWidth: 640 };

export const SHADOWS = {
  card: '0 1px 3px rgba(11, 31, 54, 0.08)',
  raised: '0 6px 16px rgba(11, 31, 54, 0.2)',
};
