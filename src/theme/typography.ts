import type { TextStyle } from 'react-native';

export const fontFamilies = {
  regular: 'Poppins_400Regular',
  medium: 'Poppins_500Medium',
  semibold: 'Poppins_600SemiBold',
  bold: 'Poppins_700Bold',
} as const;

/** Upper bound on the system font scale; WCAG 1.4.4 requires 200%. */
export const MAX_FONT_SCALE = 2;

function createTextStyle(fontSize: number, lineHeight: number, fontFamily: string): TextStyle {
  // Android's font padding moves Poppins off the vertical centre of its line.
  return { fontSize, lineHeight, fontFamily, includeFontPadding: false };
}

export const typography = {
  display: { ...createTextStyle(28, 36, fontFamilies.bold), letterSpacing: -0.5 },
  title: { ...createTextStyle(22, 30, fontFamilies.semibold), letterSpacing: -0.3 },
  heading: createTextStyle(18, 26, fontFamilies.semibold),
  body: createTextStyle(15, 22, fontFamilies.regular),
  bodyMedium: createTextStyle(15, 22, fontFamilies.medium),
  bodyStrong: createTextStyle(15, 22, fontFamilies.semibold),
  small: createTextStyle(13, 19, fontFamilies.regular),
  smallMedium: createTextStyle(13, 19, fontFamilies.medium),
  smallStrong: createTextStyle(13, 19, fontFamilies.semibold),
  caption: createTextStyle(11, 16, fontFamilies.medium),
  captionStrong: createTextStyle(11, 16, fontFamilies.semibold),
} satisfies Record<string, TextStyle>;

export type TypographyVariant = keyof typeof typography;
