import { createContext, useContext } from 'react';
import { COLORS, type Colors, type ColorScheme } from './tokens';

export const ColorSchemeContext = createContext<ColorScheme>('light');

/** For props that take a colour value. Views use the classes of the same names (bg-surface). */
export function useColors(): Colors {
  return COLORS[useContext(ColorSchemeContext)];
}
