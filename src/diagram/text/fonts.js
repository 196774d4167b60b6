/** The PostScript name, which is also the file name, of each font that diagram text uses. */
export const DIAGRAM_FONTS = {
  regular: 'NunitoSans-Regular',
  semiBold: 'NunitoSans-SemiBold',
  bold: 'NunitoSans-Bold',
  italic: 'NunitoSans-SemiBoldItalic',
};
