export const PAGE_SIZE = 25;

export interface NumberedPage<Item> {
  items: Item[];
  pageNumber: number;
  pageCount: number;
  totalCount: number;
}

/** A `requestedPageNumber` past the end gives the last page. */
export async function loadNumberedPage<Item>(
  totalCount: number,
  requestedPageNumber: number,
  listItems: (offset: number) => Promise<Item[]>,
): Promise<NumberedPage<Item>> {
  const pageCount = Math.max(1, Math.ceil(totalCount / PAGE_SIZE));
  const pageNumber = Math.min(requestedPageNumber, pageCount);
  const items = totalCount > 0 ? await listItems((pageNumber - 1) * PAGE_SIZE) : [];
  return { items, pageNumber, pageCount, totalCount };
}
