import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
} from '@tanstack/react-query';

import { hasErrorCode } from '@/api/ApiError';
import type { StockEdit, StockEntry, StockPage } from '@/api/schema';
import type { Drink, Genre } from '@/core/genres';
import { CURSOR_PAGINATION } from '@/hooks/pagination';
import { useApi } from '@/providers/ServicesProvider';

const MAX_PAGE_SIZE = 100;
const MAX_SEARCHED_NAME_LENGTH = 90;

export interface ProductFilter {
  q: string;
  genre: Genre | null;
}

export type StockProduct = Drink & { productId: string };

export interface StockEditResult {
  /** False if a colleague's newer edit was in the way; `entry` is then theirs. */
  isSaved: boolean;
  entry: StockEntry;
}

export function useStock(storeId: string, filter: ProductFilter & { inStock: boolean | null }) {
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: ['stock', storeId, 'entries', filter],
    queryFn: ({ pageParam: cursor }) =>
      api('get', '/stores/{storeId}/stock', {
        params: { path: { storeId }, query: { ...filter, cursor } },
      }),
    placeholderData: keepPreviousData,
  });
}

/** The counts and the confirmation time, which an edit changes without reloading the long list. */
export function useStockSummary(storeId: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['stock', storeId, 'summary'],
    queryFn: () =>
      api('get', '/stores/{storeId}/stock', { params: { path: { storeId }, query: { limit: 1 } } }),
  });
}

export function useUnlistedProducts(storeId: string, filter: ProductFilter) {
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: ['stock', storeId, 'unlisted', filter],
    queryFn: ({ pageParam: cursor }) =>
      api('get', '/stores/{storeId}/unlisted-products', {
        params: { path: { storeId }, query: { ...filter, cursor } },
      }),
    placeholderData: keepPreviousData,
  });
}

export function useStockConfirmation(storeId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () =>
      api('post', '/stores/{storeId}/stock-confirmation', { params: { path: { storeId } } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['stock', storeId, 'summary'] }),
  });
}

function replaceEntry(data: InfiniteData<StockPage>, entry: StockEntry): InfiniteData<StockPage> {
  const pages = data.pages.map((page) => ({
    ...page,
    items: page.items.map((item) => (item.productId === entry.productId ? entry : item)),
  }));
  return { ...data, pages };
}

export function useStockEdit(storeId: string, product: StockProduct) {
  const api = useApi();
  const queryClient = useQueryClient();
  const { productId, name, genre, volumeMl } = product;

  async function findCurrentEntry(): Promise<StockEntry | undefined> {
    const q = `${name.slice(0, MAX_SEARCHED_NAME_LENGTH)} ${volumeMl}`;
    const { items } = await api('get', '/stores/{storeId}/stock', {
      params: { path: { storeId }, query: { q, genre, limit: MAX_PAGE_SIZE } },
    });
    return items.find((item) => item.productId === productId);
  }

  return useMutation({
    async mutationFn(body: StockEdit): Promise<StockEditResult> {
      try {
        const entry = await api('put', '/stores/{storeId}/stock/{productId}', {
          params: { path: { storeId, productId } },
          body,
        });
        return { isSaved: true, entry };
      } catch (error) {
        const entry = hasErrorCode(error, 'stock_version_stale') && (await findCurrentEntry());
        if (!entry) throw error;
        // After a lost response, the newer version is the user's own earlier attempt.
        const isSaved = entry.pricePaise === body.pricePaise && entry.inStock === body.inStock;
        return { isSaved, entry };
      }
    },
    onSuccess({ entry }, { expectedVersion }) {
      const entriesKey = ['stock', storeId, 'entries'];
      queryClient.setQueriesData<InfiniteData<StockPage>>(
        { queryKey: entriesKey },
        (data) => data && replaceEntry(data, entry),
      );
      // An edited row stays where it is; the other filters reload when they are next shown.
      void queryClient.invalidateQueries({ queryKey: entriesKey, refetchType: 'none' });
      const isAdded = expectedVersion === null;
      void queryClient.invalidateQueries({
        queryKey: isAdded ? ['stock', storeId] : ['stock', storeId, 'summary'],
      });
    },
  });
}
