import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { hasErrorCode } from '@/api/ApiError';
import type { CheckoutCart, OrderRequest } from '@/api/schema';
import type { Cart } from '@/core/cart';
import { useCart } from '@/hooks/useCart';
import { getOrderKey } from '@/hooks/useOrders';
import { usePayment, usePaymentDisabledReason } from '@/hooks/usePayment';
import { ignoreRecentCode } from '@/hooks/useSignIn';
import { useApi } from '@/providers/ServicesProvider';

/** A minute less than on the server, which leaves time to enter the code. */
const CODE_REUSE_MS = 9 * 60_000;

type RefusalHandler = (storeId: string, error: unknown) => void;

interface SentCode {
  sentAt: number;
  reusableUntil: number;
}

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
  const disabledReason = usePaymentDisabledReason();
  const [sentCode, setSentCode] = useState<SentCode | null>(null);
  const [code, setCode] = useState('');
  const [cartToConfirm, setCartToConfirm] = useState<Cart | null>(null);

  function handleFailure(error: unknown): void {
    if (hasErrorCode(error, 'code_expired', 'code_locked')) {
      setSentCode((current) => current && { ...current, reusableUntil: 0 });
    }
    if (!isCodeError(error)) setCartToConfirm(null);
    onRefusal(cart.store.id, error);
    void queryClient.invalidateQueries({ queryKey: ['wallet'] });
  }

  const codeRequest = useMutation({
    mutationFn: (body: CheckoutCart) =>
      api('post', '/orders/request-code', { body }).catch(ignoreRecentCode),
    onSuccess() {
      setSentCode({ sentAt: Date.now(), reusableUntil: Date.now() + CODE_REUSE_MS });
      setCode('');
    },
    onError: handleFailure,
  });

  function clearErrors(): void {
    if (codeRequest.isError) codeRequest.reset();
    if (payment.isError) payment.reset();
  }

  function startConfirmation(): void {
    clearErrors();
    if (sentCode && Date.now() < sentCode.reusableUntil) return setCartToConfirm(cart);
    codeRequest.mutate(createCheckoutCart(cart), { onSuccess: () => setCartToConfirm(cart) });
  }

  function resendCode(): void {
    clearErrors();
    codeRequest.mutate(createCheckoutCart(cart));
  }

  function changeCode(newCode: string): void {
    clearErrors();
    setCode(newCode);
  }

  async function payForCart(): Promise<void> {
    clearErrors();
    const orderId = await payment
      .mutateAsync({ ...createCheckoutCart(cart), code })
      .catch(handleFailure);
    if (!orderId) return;
    void queryClient.invalidateQueries({ queryKey: ['orders'] });
    onPaid(orderId);
    await setCart(null);
  }

  const error = payment.error ?? codeRequest.error;
  const isResolved = hasErrorCode(error, 'payment_unconfirmed') && disabledReason === undefined;
  return {
    /** Null outside the confirmation step. Any change to the cart ends that step. */
    sentAt: cartToConfirm === cart && sentCode ? sentCode.sentAt : null,
    code,
    error: isResolved ? null : error,
    isRequestingCode: codeRequest.isPending,
    isPaying: payment.isPending,
    startConfirmation,
    cancelConfirmation: () => setCartToConfirm(null),
    resendCode,
    changeCode,
    payForCart,
    clearErrors,
  };
}
