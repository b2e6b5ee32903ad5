/** Each name is both the file name, for Android, and the PostScript name, for iOS. */
export const FONTS = {
  regular: 'Nunito-SemiBold',
  bold: 'Nunito-ExtraBold',
  black: 'Nunito-Black',
};

export const TYPOGRAPHY = {
  display: { fontFamily: FONTS.black, fontSize: 68, lineHeight: 76 },
  largeTitle: { fontFamily: FONTS.black, fontSize: 38, lineHeight: 46 },
  title: { fontFamily: FONTS.black, fontSize: 30, lineHeight: 36 },
  heading: { fontFamily: FONTS.black, fontSize: 22, lineHeight: 28 },
  subheading: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 23 },
  bodyBold: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  captionBold: { fontFamily: FONTS.bold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 19 },
  smallBold: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 16 },
  small: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
};

export type TextVariant = keyof typeof TYPOGRAPHY;

/** The font scale limit for text that is already large, or sits in a graphic of fixed size. */
export const LIMITED_FONT_SCALE = 1.25;
