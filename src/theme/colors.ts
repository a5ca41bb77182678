export const colors = {
  primary: '#033921',
  primaryMuted: '#466D5B',
  primaryTint: '#E7F3EB',
  primaryTransparent: 'rgba(3, 57, 33, 0)',
  accent: '#F59E0B',
  background: '#F5F8F4',
  surface: '#FFFFFF',
  surfaceOnPrimary: '#21513C',
  surfaceInverse: '#0F172A',
  text: '#0F172A',
  textSecondary: '#5B6B63',
  textOnPrimary: '#FFFFFF',
  textOnPrimarySecondary: '#B9D4C4',
  border: '#DCE8DF',
  skeleton: '#E4ECE6',
  illustration: '#DCEBE0',
  success: '#065F46',
  warning: '#92400E',
  danger: '#B91C1C',
  info: '#1D4ED8',
  neutral: '#475569',
  backdrop: 'rgba(8, 28, 20, 0.6)',
  photoOverlay: 'rgba(15, 23, 42, 0.7)',
  photoViewer: '#000000',
  transparent: 'transparent',
} as const;

export type ColorName = keyof typeof colors;

/** `text` names a colour for Typography and Icon; `fill` is a value for `backgroundColor`. */
export const tones = {
  brand: { text: 'primary', fill: colors.primaryTint },
  surface: { text: 'text', fill: colors.surface },
  success: { text: 'success', fill: '#D1FAE5' },
  warning: { text: 'warning', fill: '#FEF3C7' },
  danger: { text: 'danger', fill: '#FEE2E2' },
  info: { text: 'info', fill: '#DBEAFE' },
  neutral: { text: 'neutral', fill: '#EEF2F6' },
} as const satisfies Record<string, { text: ColorName; fill: string }>;

export type Tone = keyof typeof tones;
