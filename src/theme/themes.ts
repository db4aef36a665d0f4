import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { COLORS, FONT_FAMILIES, type ColorScheme } from './tokens';

/** The CSS variables that the colour classes of tailwind.config.ts refer to. */
export function createCssVariables(scheme: ColorScheme): Record<string, string> {
  return Object.fromEntries(
    Object.entries(COLORS[scheme]).map(([name, color]) => [`--${name}`, color])
  );
}

export function createPaperTheme(scheme: ColorScheme): MD3Theme {
  const baseTheme = scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  const colors = COLORS[scheme];
  const { surface } = colors;
  return {
    ...baseTheme,

    fonts: configureFonts({
      config: { fontFamily: FONT_FAMILIES.regular, fontWeight: undefined, letterSpacing: 0 },
    }),
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.accentTint,
      onPrimaryContainer: colors.accentText,
      background: colors.background,
      onBackground: colors.text,
      surface,
      onSurface: colors.text,
      surfaceVariant: colors.surfaceMuted,
      onSurfaceVariant: colors.textMuted,
      surfaceDisabled: colors.border,
      onSurfaceDisabled: colors.textMuted,
      inverseSurface: colors.text,
      inverseOnSurface: surface,
      inversePrimary: surface,
      outline: colors.outline,
      outlineVariant: colors.border,
      error: colors.danger,
      backdrop: colors.backdrop,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export function createNavigationTheme(scheme: ColorScheme): Theme {
  const { primary, background, surface, text, border, danger } = COLORS[scheme];
  return {
    ...(scheme === 'dark' ? DarkTheme : DefaultTheme),
    colors: { primary, background, card: surface, text, border, notification: danger },
  };
}
