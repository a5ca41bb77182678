const LETTER_PATTERN = /\p{L}/u;

/** Returns the first letters of the first and last words of `name`, or '' when it has no letters. */
export function getInitials(name: string): string {
  const [firstInitial = '', ...otherInitials] = name
    .split(/\s+/)
    .flatMap((word) => word.match(LETTER_PATTERN) ?? []);
  return `${firstInitial}${otherInitials.at(-1) ?? ''}`.toUpperCase();
}
