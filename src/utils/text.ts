export function joinLabels(labels: string[]): string {
  return labels.join(' · ');
}

/** Uses no-break spaces, so that a date, a quantity or a phone number wraps as one word. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00A0');
}
