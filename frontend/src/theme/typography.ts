import type { TextStyle } from 'react-native';

// Android ignores fontWeight on a font loaded at run time, so each weight is its own family.
export const fontFamilies = {
  regular: 'Geist_400Regular',
  medium: 'Geist_500Medium',
  semibold: 'Geist_600SemiBold',
} as const;

export type FontWeight = keyof typeof fontFamilies;

const { regular, medium, semibold } = fontFamilies;

export const typography = {
  title: { fontFamily: semibold, fontSize: 30, lineHeight: 36, letterSpacing: -0.8 },
  headline: { fontFamily: semibold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  heading: { fontFamily: semibold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 23 },
  label: { fontFamily: semibold, fontSize: 15, lineHeight: 21 },
  bodySmall: { fontFamily: regular, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  micro: { fontFamily: medium, fontSize: 11, lineHeight: 14 },
  overline: {
    fontFamily: medium,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.8,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Omits lineHeight, which misaligns the text of a single-line TextInput on iOS. */
export const inputTypography = { fontFamily: regular, fontSize: typography.body.fontSize } as const;
