import type { PagedList } from '@/api/paging';

/** The result of `usePagedList`, `{ ...query, items }` for a `useQuery`, or just `{ items }`. */
export type ListSource<Item> = Partial<Omit<PagedList<Item>, 'items'>> & {
  items: readonly Item[];
};

/** The `keyExtractor` is optional only for items that have an `id`. */
export type KeyProps<Item> = { keyExtractor?: (item: Item) => string } & ([Item] extends [
  { id: string },
]
  ? unknown
  : { keyExtractor: (item: Item) => string });

export function getItemId(item: unknown): string {
  if (item instanceof Object && 'id' in item) {
    return String(item.id);
  }
  throw new Error('keyExtractor is required for a list whose items have no id');
}

/** After a failed page, only the Retry link loads it again. */
export function loadNextPageOnScroll<Item>(list: ListSource<Item>): void {
  if (!list.isFetchNextPageError) {
    list.loadNextPage?.();
  }
}
