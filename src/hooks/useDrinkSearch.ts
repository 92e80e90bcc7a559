import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';

import type { Genre } from '@/core/genres';
import { CURSOR_PAGINATION } from '@/hooks/pagination';
import { useArea } from '@/hooks/useAreas';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useApi } from '@/providers/ServicesProvider';

interface DrinkSearchOptions {
  /** As typed; the hook debounces it. Empty text lists every drink. */
  text: string;
  genre?: Genre | null;
  /** Defaults to the area that the user browses. */
  areaId?: string;
}

/** Each search has its own query key, so a late response never replaces a newer one. */
export function useDrinkSearch({ text, genre, areaId }: DrinkSearchOptions) {
  const api = useApi();
  const area = useArea();
  const q = useDebouncedValue(text.trim());
  const filters = { areaId: areaId ?? area.id, q, genre: genre ?? undefined };
  return useInfiniteQuery({
    queryKey: ['search', filters],
    queryFn: ({ pageParam }) =>
      api('get', '/search', { params: { query: { ...filters, cursor: pageParam } } }),
    ...CURSOR_PAGINATION,
    placeholderData: keepPreviousData,
    meta: { persist: true },
  });
}
