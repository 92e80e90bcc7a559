import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import type { Genre, ProductInput } from '@/api/schema';
import { useAdminMutation } from '@/hooks/admin/useAdminMutation';
import { CURSOR_PAGINATION } from '@/hooks/pagination';
import { useApi } from '@/providers/ServicesProvider';

export function useAdminProducts(filter: { q: string; genre: Genre | null }) {
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: ['admin', 'products', filter],
    queryFn: ({ pageParam: cursor }) =>
      api('get', '/admin/products', { params: { query: { ...filter, cursor } } }),
    placeholderData: keepPreviousData,
  });
}

export function useAdminProduct(productId: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['admin', 'product', productId],
    queryFn: () => api('get', '/admin/products/{productId}', { params: { path: { productId } } }),
    // A form must not start from a cached value.
    gcTime: 0,
  });
}

/** Creates a product without `productId`. */
export function useSaveProduct(productId?: string) {
  const api = useApi();
  return useAdminMutation((body: ProductInput) =>
    productId
      ? api('put', '/admin/products/{productId}', { params: { path: { productId } }, body })
      : api('post', '/admin/products', { body }),
  );
}
