export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24};

export const radii = {control: 12, card: 16, pill: 20, sheet: 24, hero: 88};

export const sizes = {
  touchTarget: 44,
  iconTile: 44,
  button: 52,
  input: 56,
  header: 56,
};

export const ANIMATION_DURATION_MS = 220;

/** PostScript names, which Android (by file name) and iOS both resolve. */
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

export const typography = {
  hero: {fontFamily: fonts.bold, fontSize: 34, lineHeight: 42},
  display: {fontFamily: fonts.bold, fontSize: 26, lineHeight: 32},
  title: {fontFamily: fonts.semibold, fontSize: 18, lineHeight: 24},
  heading: {fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22},
  reading: {fontFamily: fonts.regular, fontSize: 16, lineHeight: 24},
  body: {fontFamily: fonts.regular, fontSize: 14, lineHeight: 20},
  bodyMedium: {fontFamily: fonts.medium, fontSize: 14, lineHeight: 20},
  bodyStrong: {fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20},
  caption: {fontFamily: fonts.regular, fontSize: 12, lineHeight: 16},
  captionStrong: {fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16},
};

export type TextVariant = keyof typeof typography;

/** The font scale limit of text in bars and tiles, whose size cannot follow it. */
export const COMPACT_MAX_FONT_SCALE = 1.3;
