import { useWindowDimensions } from 'react-native';
import { WIDE_WINDOW_WIDTH } from '../constants/dimensions';

const MIN_TABLET_SIDE = 600;
// Below this width per unit of font scale, a row has no room for two texts side by side.
const MIN_TWO_TEXT_WIDTH = 300;

/** Classifies the window, not the device, so that split view gets the phone layout. */
export function useWindowClass() {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    width,
    height,
    fontScale,
    isLandscape: width > height,
    isWide: width >= WIDE_WINDOW_WIDTH,
    isNarrowForText: width / fontScale < MIN_TWO_TEXT_WIDTH,
    isTablet: Math.min(width, height) >= MIN_TABLET_SIDE,
  };
}
