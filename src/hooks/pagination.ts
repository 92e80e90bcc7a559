import type { InfiniteData } from '@tanstack/react-query';

/** Spread into useInfiniteQuery for any list that the API returns as `{items, nextCursor}`. */
export const CURSOR_PAGINATION = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: { nextCursor: string | null }) => page.nextCursor ?? undefined,
};

export function flattenPages<Item>(data: InfiniteData<{ items: Item[] }, unknown>): Item[] {
  return data.pages.flatMap((page) => page.items);
}
