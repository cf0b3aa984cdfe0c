import { useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { MaxFontScaleContext } from './FontScaleLimit';

/** The system's font scale, within the limit that applies to the calling component. */
export function useFontScale(): number {
  return Math.min(
    useWindowDimensions().fontScale,
    useContext(MaxFontScaleContext),
  );
}
