import { useWindowDimensions } from 'react-native';

const SHORT_SCREEN_HEIGHT = 700;
const NARROW_SCREEN_WIDTH = 380;
const LARGE_FONT_SCALE = 1.25;

/** Titles and illustrations shrink on a screen that is short for its text size. */
export function useIsShortScreen(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < SHORT_SCREEN_HEIGHT;
}

export function useIsNarrowScreen(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_SCREEN_WIDTH;
}

/** With large text, a row wraps its trailing content below its title. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}

export function useIllustrationSize(): number {
  return useIsShortScreen() ? 96 : 192;
}
