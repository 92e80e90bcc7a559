import ScanLine from 'lucide-react-native/icons/scan-line';
import Undo2 from 'lucide-react-native/icons/undo-2';

import type { StorePaymentView } from '@/api/schema';
import { formatRupees } from '@/core/money';
import { earningsText } from '@/i18n/earnings';
import { formatTime, joinDetails } from '@/i18n/format';
import { Badge } from '@/ui/components/Badge';
import { IconCircle } from '@/ui/components/Icon';
import { ListRow } from '@/ui/components/ListRow';
import { Typography } from '@/ui/components/Typography';

const text = earningsText.payments;

interface StorePaymentRowProps {
  payment: StorePaymentView;
  onPress?: () => void;
}

export function StorePaymentRow({ payment, onPress }: StorePaymentRowProps) {
  const { amountPaise, refundedPaise } = payment;
  const isRefunded = refundedPaise > 0;
  const isOwnPayment = !isRefunded && !payment.refundable;
  const refundLabel =
    refundedPaise === amountPaise
      ? text.refunded
      : text.partlyRefunded(formatRupees(refundedPaise));
  return (
    <ListRow
      title={text.reference(payment.reference)}
      subtitle={joinDetails(formatTime(payment.createdAt), isOwnPayment && text.ownPayment)}
      leading={
        isRefunded ? (
          <IconCircle icon={Undo2} />
        ) : (
          <IconCircle icon={ScanLine} color="success" background="successSurface" />
        )
      }
      trailing={
        <>
          <Typography variant="amount">{formatRupees(amountPaise)}</Typography>
          {isRefunded && <Badge label={refundLabel} tone="warning" />}
        </>
      }
      onPress={onPress}
    />
  );
}
