export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 28,
  xxxl: 36,
  screen: 20,
} as const;

export const radii = {
  small: 8,
  field: 12,
  button: 14,
  card: 18,
  sheet: 26,
  pill: 999,
} as const;

export const sizes = {
  chip: 36,
  touchTarget: 44,
  button: 52,
  field: 54,
} as const;

export const opacities = {
  pressed: 0.72,
  disabled: 0.45,
} as const;

/** Values for the `boxShadow` style. */
export const shadows = {
  card: '0 3px 8px rgba(15, 23, 42, 0.07)',
  floating: '0 3px 10px rgba(15, 23, 42, 0.2)',
} as const;

export const durationsMs = {
  transition: 220,
  pulse: 800,
} as const;
