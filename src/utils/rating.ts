export const RATINGS = [1, 2, 3, 4, 5] as const;

export function formatRating(rating: number): string {
  return rating.toFixed(1);
}
