// Each weight is a family of its own, named by its PostScript name, which both platforms resolve. Never set fontWeight.
export const FONTS = {
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  extraBold: 'Inter-ExtraBold',
  numeric: 'BarlowCondensed-Bold',
} as const;

export const MAX_FONT_SCALE = 1.6;

export const TEXT_VARIANTS = {
  title: { fontFamily: FONTS.extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  heading: { fontFamily: FONTS.bold, fontSize: 21, lineHeight: 27, letterSpacing: -0.3 },
  section: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 21 },
  bodySmall: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 19 },
  label: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 },
  score: { fontFamily: FONTS.numeric, fontSize: 56, lineHeight: 64 },
  numberLarge: { fontFamily: FONTS.numeric, fontSize: 40, lineHeight: 46 },
  numberMedium: { fontFamily: FONTS.numeric, fontSize: 28, lineHeight: 32 },
  number: { fontFamily: FONTS.numeric, fontSize: 22, lineHeight: 26 },
  numberSmall: { fontFamily: FONTS.numeric, fontSize: 17, lineHeight: 21 },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;
