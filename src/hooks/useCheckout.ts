import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { hasErrorCode } from '@/api/ApiError';
import type { CheckoutCart, OrderRequest } from '@/api/schema';
import type { Cart } from '@/core/cart';
import { useCart } from '@/hooks/useCart';
import { getOrderKey } from '@/hooks/useOrders';
import { usePayment } from '@/hooks/usePayment';
import { ignoreRecentCode } from '@/hooks/useSignIn';
import { useApi } from '@/providers/ServicesProvider';

/** A minute less than on the server, which leaves time to enter the code. */
const CODE_REUSE_MS = 9 * 60_000;

type RefusalHandler = (storeId: string, error: unknown) => void;

function createCheckoutCart({ store, lines }: Cart): CheckoutCart {
  const items = lines.map(({ productId, qty, pricePaise }) => ({ productId, qty, pricePaise }));
  return { storeId: store.id, items };
}

function isCodeError(error: unknown): boolean {
  return hasErrorCode(error, 'code_wrong', 'code_expired', 'code_locked');
}

/** The last time to collect `cart`. It fails if checkout would, for any cause but the wallet. */
export function useCollectionDeadline(cart: Cart, onRefusal: RefusalHandler) {
  const api = useApi();
  const body = createCheckoutCart(cart);
  // Quantities do not affect the answer, so the steppers send no request.
  const prices = cart.lines.map(({ productId, pricePaise }) => [productId, pricePaise]);
  return useQuery({
    queryKey: ['quote', cart.store.id, prices],
    async queryFn() {
      try {
        return (await api('post', '/orders/quote', { body })).collectBy;
      } catch (error) {
        onRefusal(body.storeId, error);
        throw error;
      }
    },
    gcTime: 0,
  });
}

function useOrderPayment() {
  const api = useApi();
  const queryClient = useQueryClient();
  return usePayment('order', async (body: OrderRequest, header) => {
    const order = await api('post', '/orders', { body, params: { header } });
    // The pickup code then shows even if the connection drops before the next request.
    queryClient.setQueryData(getOrderKey(order.id), order);
    return order;
  });
}

export type Checkout = ReturnType<typeof useCheckout>;

/**
 * Requests a one-time code for `cart`, then pays with it. The code and its digits outlive the
 * confirmation step, because the server keeps a code valid when it refuses the cart or the balance.
 */
export function useCheckout(
  cart: Cart,
  { onRefusal, onPaid }: { onRefusal: RefusalHandler; onPaid: (orderId: string) => void },
) {
  const api = useApi();
  const queryClient = useQueryClient();
  const [, setCart] = useCart();
  const payment = useOrderPayment();
  const [requestedAt, setRequestedAt] = useState(0);
  const [reusableUntil, setReusableUntil] = useState(0);
  const [code, setCode] = useState('');
  const [cartToConfirm, setCartToConfirm] = useState<Cart | null>(null);

  function handleFailure(error: unknown): void {
    if (hasErrorCode(error, 'code_expired', 'code_locked')) setReusableUntil(0);
    if (!isCodeError(error)) setCartToConfirm(null);
    onRefusal(cart.store.id, error);
    void queryClient.invalidateQueries({ queryKey: ['wallet'] });
  }

  const codeRequest = useMutation({
    mutationFn: (body: CheckoutCart) =>
      api('post', '/orders/request-code', { body }).catch(ignoreRecentCode),
    onSuccess: () => setReusableUntil(Date.now() + CODE_REUSE_MS),
    onError: handleFailure,
  });

  function clearErrors(): void {
    if (codeRequest.isError) codeRequest.reset();
    if (payment.isError) payment.reset();
  }

  function requestCode(): void {
    clearErrors();
    setCode('');
    setRequestedAt(Date.now());
    codeRequest.mutate(createCheckoutCart(cart));
  }

  /** The step opens before the response, because Android reads only an SMS that it is awaiting. */
  function startConfirmation(): void {
    setCartToConfirm(cart);
    if (Date.now() < reusableUntil) clearErrors();
    else requestCode();
  }

  function changeCode(newCode: string): void {
    clearErrors();
    setCode(newCode);
  }

  function finishOrder(orderId: string): void {
    void queryClient.invalidateQueries({ queryKey: ['orders'] });
    onPaid(orderId);
    void setCart(null);
  }

  function payForCart(): void {
    clearErrors();
    const request = { ...createCheckoutCart(cart), code };
    payment.mutate(request, { onSuccess: finishOrder, onError: handleFailure });
  }

  return {
    /** Any change to the cart ends the confirmation step. */
    isConfirming: cartToConfirm === cart,
    requestedAt,
    code,
    error: payment.error ?? codeRequest.error,
    isRequestingCode: codeRequest.isPending,
    isPaying: payment.isPending,
    startConfirmation,
    cancelConfirmation: () => setCartToConfirm(null),
    requestCode,
    changeCode,
    payForCart,
    clearErrors,
  };
}
