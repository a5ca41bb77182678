export { colors, tones, type ColorName, type Tone } from './colors';
export { durationsMs, opacities, radii, shadows, sizes, spacing } from './layout';
export { fontFamilies, MAX_FONT_SCALE, typography, type TypographyVariant } from './typography';
