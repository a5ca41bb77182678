export function formatNumber(value: number): string {
  return value.toLocaleString('en-IN');
}

/** `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}
