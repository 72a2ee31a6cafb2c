import type {TextStyle} from 'react-native';

/** PostScript names, which are also the file names. Set no fontWeight with them: Android would use the system font. */
export const fonts = {
  regular: 'Nunito-Regular',
  bold: 'Nunito-Bold',
  extraBold: 'Nunito-ExtraBold',
  black: 'Nunito-Black',
} as const;

export const typography = {
  display: {fontFamily: fonts.black, fontSize: 27, lineHeight: 36},
  title: {fontFamily: fonts.extraBold, fontSize: 21, lineHeight: 28},
  heading: {fontFamily: fonts.extraBold, fontSize: 17, lineHeight: 23},
  subheading: {fontFamily: fonts.extraBold, fontSize: 15, lineHeight: 20},
  bodyBold: {fontFamily: fonts.bold, fontSize: 15, lineHeight: 20},
  body: {fontFamily: fonts.regular, fontSize: 15, lineHeight: 21},
  control: {fontFamily: fonts.extraBold, fontSize: 13, lineHeight: 18},
  label: {fontFamily: fonts.bold, fontSize: 13, lineHeight: 18},
  footnote: {fontFamily: fonts.regular, fontSize: 13, lineHeight: 18},
  caption: {fontFamily: fonts.bold, fontSize: 11, lineHeight: 15},
} as const satisfies Record<string, TextStyle>;

/** An upper estimate of the mean character width in caption text, for positioning a label before layout. */
export const CAPTION_CHARACTER_WIDTH = 6;

export type TextVariant = keyof typeof typography;

/** Upper bounds on the system font scale. */
export const maxFontScales = {
  /** Text in scrolling content. */
  content: 1.5,
  /** Text in the pinned bars and the legend, whose height is fixed. */
  pinned: 1.15,
} as const;
