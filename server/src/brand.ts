/** The app's colours, for e-mail and web pages. */
export const brandColors = {
  primary: '#033921',
  primaryTint: '#E7F3EB',
  accent: '#F59E0B',
  background: '#F5F8F4',
  surface: '#FFFFFF',
  text: '#0F172A',
  textSecondary: '#5B6B63',
  border: '#DCE8DF',
} as const;
