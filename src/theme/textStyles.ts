/** PostScript names, which select the same face on iOS and Android. */
export const fonts = {
  display: 'Fraunces-SemiBold',
  regular: 'DMSans-Regular',
  medium: 'DMSans-Medium',
  semiBold: 'DMSans-SemiBold',
  italic: 'DMSans-Italic',
} as const;

export const textStyles = {
  hero: { fontFamily: fonts.display, fontSize: 32, lineHeight: 39 },
  title: { fontFamily: fonts.display, fontSize: 26, lineHeight: 32 },
  heading: { fontFamily: fonts.display, fontSize: 20, lineHeight: 26 },
  subheading: { fontFamily: fonts.display, fontSize: 18, lineHeight: 23 },
  figure: { fontFamily: fonts.display, fontSize: 22, lineHeight: 30 },
  countdown: { fontFamily: fonts.semiBold, fontSize: 38, lineHeight: 48 },
  step: { fontFamily: fonts.regular, fontSize: 26, lineHeight: 36 },
  energy: { fontFamily: fonts.semiBold, fontSize: 22, lineHeight: 28 },
  large: { fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23 },
  strong: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 20 },
  secondary: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  control: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 20 },
  note: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  tab: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 18 },
  // A line height would move an input's text off its centre on iOS.
  input: { fontFamily: fonts.regular, fontSize: 16 },
} as const;

export type TextVariant = keyof typeof textStyles;
