import type { TextStyle } from 'react-native';

/** One family per weight, because Android selects a bundled font by its file name. */
export const fontFamilies = {
  regular: 'IBMPlexSansArabic-Regular',
  semiBold: 'IBMPlexSansArabic-SemiBold',
  bold: 'IBMPlexSansArabic-Bold',
} as const;

/** Upper limits of the system's font scale. */
export const maxFontScales = { content: 2, bar: 1.4, barTitle: 1.2 } as const;

/** As on both platforms, a heading grows less than body text, so that its words still fit a line. */
export const MAX_SCALED_FONT_SIZE = 34;

export const typography = {
  display: { fontFamily: fontFamilies.bold, fontSize: 32, lineHeight: 48 },
  headline: { fontFamily: fontFamilies.bold, fontSize: 22, lineHeight: 34 },
  screenTitle: { fontFamily: fontFamilies.bold, fontSize: 18, lineHeight: 28 },
  title: { fontFamily: fontFamilies.semiBold, fontSize: 16, lineHeight: 26 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 24 },
  label: { fontFamily: fontFamilies.semiBold, fontSize: 14, lineHeight: 22 },
  secondary: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.semiBold, fontSize: 12, lineHeight: 18 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
