import { useState } from 'react';

import { hasErrorCode } from '@/api/ApiError';
import { applyChangedLines, createCart, type LineChange } from '@/core/cart';
import { CART, useCart } from '@/hooks/useCart';
import { useServices } from '@/providers/ServicesProvider';

/** The first key element of each query that shows a store's prices or stock. */
const PRICE_RESOURCES = ['catalogue', 'product', 'product-stores', 'search', 'comparison'];

/** Brings the cart up to date when the server refuses its prices, and remembers what changed. */
export function useCartRefresh() {
  const { queryClient, storedValues } = useServices();
  const [cart] = useCart();
  const [refresh, setRefresh] = useState<{ storeId: string; changes: LineChange[] } | null>(null);

  /** Does nothing unless `error` is `cart_changed` and the cart is still at `storeId`. */
  function refreshCart(storeId: string, error: unknown): void {
    const currentCart = storedValues.getValue(CART);
    if (!hasErrorCode(error, 'cart_changed') || currentCart?.store.id !== storeId) return;
    const changedLines = error.problem?.changedLines ?? [];
    const { lines, changes } = applyChangedLines(currentCart.lines, changedLines);
    if (changes.length === 0) return;
    setRefresh({ storeId, changes });
    void storedValues.setValue(CART, createCart(currentCart.store, lines));
    // A screen under the cart would otherwise show the old price and put it back in the cart.
    for (const resource of PRICE_RESOURCES) {
      void queryClient.invalidateQueries({ queryKey: [resource] });
    }
  }

  // The changes also explain a cart that they left empty.
  const isCurrent = refresh !== null && (cart === null || cart.store.id === refresh.storeId);
  return { changes: isCurrent ? refresh.changes : [], refreshCart };
}
