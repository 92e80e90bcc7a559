import { router } from 'expo-router';

import { formatRupees } from '@/core/money';
import { useNow } from '@/hooks/useNow';
import { useStorePayments } from '@/hooks/useStorePayments';
import { formatElapsedTime, joinDetails } from '@/i18n/format';
import { handoverText as text } from '@/i18n/handover';
import { Column } from '@/ui/components/Layout';
import { Notice } from '@/ui/components/Notice';

const MAX_AGE_MS = 10 * 60_000;
const MAX_PAYMENT_COUNT = 3;

/** The newest Scan & Pay payments, with the reference that the customer's receipt shows. */
export function RecentPayments({ storeId }: { storeId: string }) {
  const now = useNow();
  const payments = (useStorePayments(storeId).data?.pages[0]?.items ?? [])
    .filter(({ createdAt, refundedAt }) => !refundedAt && now - Date.parse(createdAt) < MAX_AGE_MS)
    .slice(0, MAX_PAYMENT_COUNT);
  if (payments.length === 0) return null;
  return (
    <Column gap="sm" aria-live="polite">
      {payments.map(({ id, amountPaise, reference, createdAt }) => (
        <Notice
          key={id}
          tone="success"
          title={text.paymentReceived(formatRupees(amountPaise))}
          message={joinDetails(
            text.paymentSource,
            text.reference(reference),
            formatElapsedTime(createdAt, now),
          )}
          onPress={() => router.push(`/console/${storeId}/payments`)}
        />
      ))}
    </Column>
  );
}
