import Store from 'lucide-react-native/icons/store';

import { computeTotalPaise, countItems, type Cart } from '@/core/cart';
import { formatRupees } from '@/core/money';
import { formatPhone } from '@/core/phone';
import type { Checkout } from '@/hooks/useCheckout';
import { usePaymentDisabledReason } from '@/hooks/usePayment';
import { useUser } from '@/hooks/useSession';
import { cartText } from '@/i18n/cart';
import { getPaymentErrorText } from '@/i18n/errors';
import { Button } from '@/ui/components/Button';
import { RowCard } from '@/ui/components/Card';
import { Icon } from '@/ui/components/Icon';
import { ListRow } from '@/ui/components/ListRow';
import { Sheet } from '@/ui/components/Sheet';
import { Typography } from '@/ui/components/Typography';
import { ONE_TIME_CODE_LENGTH, OneTimeCodeField } from '@/ui/forms/OneTimeCodeField';

const text = cartText.confirmation;

interface ConfirmationSheetProps {
  cart: Cart;
  checkout: Checkout;
}

/** A code that is read from the SMS only fills the field: paying always takes a press. */
export function ConfirmationSheet({ cart, checkout }: ConfirmationSheetProps) {
  const { phone } = useUser();
  const disabledReason = usePaymentDisabledReason();
  const total = formatRupees(computeTotalPaise(cart.lines));
  return (
    <Sheet title={text.title} onClose={checkout.cancelConfirmation} isBusy={checkout.isPaying}>
      <RowCard>
        <ListRow
          title={cart.store.name}
          subtitle={cartText.itemCount(countItems(cart.lines))}
          leading={<Icon icon={Store} />}
          trailing={<Typography variant="amount">{total}</Typography>}
        />
      </RowCard>
      <Typography color="textSecondary">{text.message(formatPhone(phone))}</Typography>
      <OneTimeCodeField
        phone={phone}
        sentAt={checkout.requestedAt}
        initialCode={checkout.code}
        onChange={checkout.changeCode}
        onResend={checkout.requestCode}
        isResending={checkout.isRequestingCode}
        error={checkout.error ? getPaymentErrorText(checkout.error) : undefined}
      />
      <Button
        label={text.pay(total)}
        isBusy={checkout.isPaying}
        isDisabled={checkout.code.length < ONE_TIME_CODE_LENGTH}
        disabledReason={disabledReason}
        onPress={checkout.payForCart}
      />
    </Sheet>
  );
}
