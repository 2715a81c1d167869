import type { Page } from './paging';

const MAX_PAGE_SIZE = 200;

/** Follows `nextCursor` to the end of a list route, or until it has `maxItemCount` items. */
export async function fetchAllItems<Item>(
  fetchPage: (query: { cursor: string | undefined; limit: number }) => Promise<Page<Item>>,
  maxItemCount = Infinity,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage({ cursor, limit: MAX_PAGE_SIZE });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor && items.length < maxItemCount);
  return items;
}
