import type { Request } from 'express';

const DEFAULT_PAGE_SIZE = 20;

/** The cursor is the index of a page's first item. */
export function buildPage<Item>(
  items: Item[],
  query: Request['query'],
): { items: Item[]; nextCursor: string | null } {
  const startIndex = Number(query.cursor ?? 0);
  const endIndex = startIndex + Number(query.limit ?? DEFAULT_PAGE_SIZE);
  return {
    items: items.slice(startIndex, endIndex),
    nextCursor: endIndex < items.length ? String(endIndex) : null,
  };
}
