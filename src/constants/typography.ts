/** Each weight is a separate family, because Android ignores fontWeight for fonts loaded at run time. */
export const FONT_FAMILIES = {
  regular: 'Nunito_400Regular',
  semiBold: 'Nunito_600SemiBold',
  bold: 'Nunito_700Bold',
  extraBold: 'Nunito_800ExtraBold',
} as const;

export type FontWeightName = keyof typeof FONT_FAMILIES;

export const TYPOGRAPHY = {
  display: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 34, lineHeight: 40 },
  title: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 28, lineHeight: 34 },
  heading: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 22, lineHeight: 28 },
  subheading: { fontFamily: FONT_FAMILIES.bold, fontSize: 17, lineHeight: 23 },
  bodyLarge: { fontFamily: FONT_FAMILIES.regular, fontSize: 18, lineHeight: 28 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: FONT_FAMILIES.bold, fontSize: 16, lineHeight: 22 },
  callout: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 21 },
  sectionTitle: { fontFamily: FONT_FAMILIES.bold, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: FONT_FAMILIES.bold, fontSize: 13, lineHeight: 18 },
  micro: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 12, lineHeight: 16 },
} as const;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** Android's largest text size. iOS reaches 3.6, at which single words exceed the screen's width. */
export const MAX_FONT_SCALE = 2;

/** Limit on the system font scale for text in a fixed-size container: headers, tab bar and icon tiles. */
export const CONSTRAINED_FONT_SCALE = 1.3;
