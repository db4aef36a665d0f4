import { useWindowDimensions } from 'react-native';

const SHORT_SCREEN_HEIGHT = 700;

/** Smaller on a short screen, so that the controls below the illustration stay visible. */
export function useIllustrationSize(): number {
  return useWindowDimensions().height < SHORT_SCREEN_HEIGHT ? 96 : 192;
}
