import { router } from 'expo-router';

import { hasErrorCode, isRefusal } from '@/api/ApiError';
import { computeTotalPaise, type Cart } from '@/core/cart';
import { formatRupees } from '@/core/money';
import { useCart } from '@/hooks/useCart';
import { useCartRefresh } from '@/hooks/useCartRefresh';
import { useCheckout, useCollectionDeadline } from '@/hooks/useCheckout';
import { cartText } from '@/i18n/cart';
import { getErrorText } from '@/i18n/errors';
import { CartChanges } from '@/ui/cart/CartChanges';
import { CartContents } from '@/ui/cart/CartContents';
import { ComparisonLink } from '@/ui/cart/ComparisonLink';
import { ConfirmationSheet } from '@/ui/cart/ConfirmationSheet';
import { EmptyCart } from '@/ui/cart/EmptyCart';
import { HealthWarning } from '@/ui/components/HealthWarning';
import { ErrorNotice } from '@/ui/components/Notice';
import { Screen, ScrollContent } from '@/ui/components/Screen';
import { Typography } from '@/ui/components/Typography';
import { PayButton } from '@/ui/payments/PayButton';
import { PaymentSummary } from '@/ui/payments/PaymentSummary';

interface FilledCartProps extends ReturnType<typeof useCartRefresh> {
  cart: Cart;
}

function FilledCart({ cart, changes, refreshCart }: FilledCartProps) {
  const deadline = useCollectionDeadline(cart, refreshCart);
  const checkout = useCheckout(cart, {
    onRefusal: refreshCart,
    onPaid: (orderId) => router.replace(`/order/${orderId}`),
  });
  const totalPaise = computeTotalPaise(cart.lines);
  const isRefused =
    isRefusal(deadline.error) && !hasErrorCode(deadline.error, 'cart_changed', 'rate_limited');

  const footer = (
    <>
      {!checkout.isConfirming && <ErrorNotice error={checkout.error} isPayment />}
      <PayButton
        amountPaise={totalPaise}
        label={cartText.pay(formatRupees(totalPaise))}
        onPay={checkout.startConfirmation}
        onTopUp={checkout.clearErrors}
        isBusy={checkout.isRequestingCode || checkout.isPaying}
        disabledReason={isRefused ? getErrorText(deadline.error) : undefined}
      />
    </>
  );

  return (
    <Screen title={cartText.title} footer={footer}>
      <ScrollContent>
        <CartChanges changes={changes} />
        <CartContents
          cart={cart}
          collectBy={deadline.data}
          isRefused={isRefused}
          onEdit={checkout.clearErrors}
        />
        <ComparisonLink cart={cart} />
        <PaymentSummary totalPaise={totalPaise} />
        <Typography variant="detail" color="textSecondary">
          {cartText.promise}
        </Typography>
        <HealthWarning />
      </ScrollContent>
      {checkout.isConfirming && <ConfirmationSheet cart={cart} checkout={checkout} />}
    </Screen>
  );
}

export function CartScreen() {
  const [cart] = useCart();
  const refresh = useCartRefresh();
  return cart ? <FilledCart cart={cart} {...refresh} /> : <EmptyCart changes={refresh.changes} />;
}
