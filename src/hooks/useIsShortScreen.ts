import { useWindowDimensions } from 'react-native';

const SHORT_SCREEN_HEIGHT = 700;

/** Titles and illustrations shrink on a short screen, so that the controls below them stay visible. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
}

export function useIllustrationSize(): number {
  return useIsShortScreen() ? 96 : 192;
}
