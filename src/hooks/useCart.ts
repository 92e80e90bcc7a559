import { useCallback, useSyncExternalStore } from 'react';

import {
  cartSchema,
  getQuantity,
  MAX_LINE_COUNT,
  setQuantity,
  type Cart,
  type CartProduct,
  type CartStore,
} from '@/core/cart';
import { useStoredValue } from '@/hooks/useStoredValue';
import { commonText } from '@/i18n/common';
import { usePrompts } from '@/providers/PromptsContext';
import { useServices } from '@/providers/ServicesProvider';
import { playHaptic } from '@/services/haptics';
import type { StoredValue } from '@/services/storedValues';

export const CART: StoredValue<Cart | null> = {
  key: 'account:cart',
  schema: cartSchema.nullable(),
  initialValue: null,
};

export function useCart() {
  return useStoredValue(CART);
}

/** Renders again only when this product's quantity changes. */
export function useCartQuantity(storeId: string, productId: string): number {
  const { storedValues } = useServices();
  return useSyncExternalStore(storedValues.subscribe, () =>
    getQuantity(storedValues.getValue(CART), storeId, productId),
  );
}

/** Sets a quantity, asking first if that would discard the cart of another store. */
export function useSetCartQuantity() {
  const { storedValues } = useServices();
  const { confirmAction, showToast } = usePrompts();
  return useCallback(
    async (store: CartStore, product: CartProduct, quantity: number): Promise<void> => {
      const cart = storedValues.getValue(CART);
      if (cart && cart.store.id !== store.id) {
        if (!(await confirmAction(commonText.replaceCart(cart.store.name)))) return;
      }
      const newCart = setQuantity(cart, store, product, quantity);
      if (newCart && newCart.lines.length > MAX_LINE_COUNT) {
        return showToast(commonText.cartFull(MAX_LINE_COUNT));
      }
      playHaptic('selection');
      await storedValues.setValue(CART, newCart);
    },
    [confirmAction, showToast, storedValues],
  );
}
