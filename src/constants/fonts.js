import { Platform } from 'react-native';
import { DIAGRAM_FONTS } from '../diagram/text/fonts';

export const FONTS = { ...DIAGRAM_FONTS, title: 'Montserrat-SemiBold' };

// iOS replaces the named font with the face of its family that has `fontStyle`. Given that
// property, Android looks for a file "<name>_italic.ttf" and falls back to the system font.
export const ITALIC_STYLE = {
  fontFamily: FONTS.italic,
  ...(Platform.OS === 'ios' && { fontStyle: 'italic' }),
};

export const TEXT_STYLES = {
  largeTitle: { fontFamily: FONTS.title, fontSize: 22, lineHeight: 28 },
  title: { fontFamily: FONTS.title, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  bodyMedium: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22 },
  bodyBold: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 20 },
  labelBold: { fontFamily: FONTS.bold, fontSize: 14, lineHeight: 20 },
  secondary: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 },
  captionBold: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 16 },
};

/** Limits of system text scaling: for content, for controls, and for bars whose height is scarce. */
export const MAX_FONT_SCALE = { content: 2, control: 1.5, bar: 1.3 };
