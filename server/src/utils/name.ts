/** Drops letter case, spacing and punctuation, so that "M.G. Road" equals "mg road". */
export function normalizeName(name: string): string {
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}
