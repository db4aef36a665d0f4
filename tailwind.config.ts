import type { Config } from 'tailwindcss';
import { COLORS, RADII, SIZES } from './src/theme/tokens';

// ThemeProvider sets one CSS variable per colour token.
const colors = Object.fromEntries(Object.keys(COLORS.light).map(name => [name, `var(--${name})`]));

export default {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}', './dev/**/*.tsx'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    extend: {
      borderRadius: {
        control: `${RADII.control}px`,
        card: `${RADII.card}px`,
        sheet: `${RADII.sheet}px`,
      },
      spacing: { touch: `${SIZES.touchTarget}px`, button: `${SIZES.button}px` },
      maxWidth: { content: `${SIZES.contentMaxWidth}px` },
    },
  },
} satisfies Config;
