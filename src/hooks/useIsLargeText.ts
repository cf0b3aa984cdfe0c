import { useWindowDimensions } from 'react-native';

/** The window width, divided by the font scale, below which text needs a whole line. */
const MIN_SIDE_BY_SIDE_WIDTH = 270;

/** Whether the system's text is too large for this window to show texts side by side. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SIDE_BY_SIDE_WIDTH;
}
