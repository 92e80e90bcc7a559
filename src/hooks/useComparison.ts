import { keepPreviousData, useQuery } from '@tanstack/react-query';

import type { StoreSummary } from '@/api/schema';
import { applyOffer, findLargestSaving, type Cart, type CartLine } from '@/core/cart';
import { opensBeforeExpiry } from '@/core/orders';
import { useNow } from '@/hooks/useNow';
import { useUserPoint } from '@/hooks/useUserPoint';
import { useApi } from '@/providers/ServicesProvider';

function createComparisonItems(lines: readonly CartLine[]) {
  return lines.map(({ productId, qty }) => ({ productId, qty }));
}

/** The nearby stores that have the whole cart, then those that lack one line of it. */
export function useComparison(cart: Cart) {
  const api = useApi();
  const point = useUserPoint();
  const request = { areaId: cart.store.areaId, items: createComparisonItems(cart.lines) };
  return useQuery({
    queryKey: ['comparison', request],
    async queryFn() {
      const { items } = await api('post', '/cart/comparison', { body: { ...request, ...point } });
      // Every store lacks at most one line of a one-line cart, even with nothing to offer.
      return items.filter((offer) => offer.lines.length > 0);
    },
    placeholderData: keepPreviousData,
    staleTime: 0,
    meta: { usesPoint: true },
  });
}

/** The cheapest of the stores that have the whole cart for less and open in time to collect it. */
export function useLargestSaving(cart: Cart) {
  const { data: offers = [] } = useComparison(cart);
  const now = useNow();
  const collectableOffers = offers.filter((offer) => opensBeforeExpiry(offer.openIntervals, now));
  return findLargestSaving(cart, collectableOffers);
}

/** `lines` at the prices and stock that `store` has now. */
export function useRepricedLines(store: StoreSummary, lines: readonly CartLine[]) {
  const api = useApi();
  const body = { areaId: store.areaId, storeId: store.id, items: createComparisonItems(lines) };
  return useQuery({
    queryKey: ['comparison', body],
    queryFn: () => api('post', '/cart/comparison', { body }),
    select: ({ items: [offer] }) => applyOffer(lines, offer ?? { lines: [] }),
    gcTime: 0,
  });
}
