import { router } from 'expo-router';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState } from 'react';

import type { StorePaymentView } from '@/api/schema';
import { flattenPages } from '@/hooks/pagination';
import { useStorePayments } from '@/hooks/useStorePayments';
import { earningsText } from '@/i18n/earnings';
import { useConsoleStoreId } from '@/providers/ConsoleStoreContext';
import { Button } from '@/ui/components/Button';
import { MessageView } from '@/ui/components/MessageView';
import { QueryList } from '@/ui/components/QueryList';
import { Screen } from '@/ui/components/Screen';
import { Typography } from '@/ui/components/Typography';
import { RefundSheet } from '@/ui/earnings/RefundSheet';
import { StorePaymentRow } from '@/ui/earnings/StorePaymentRow';

const text = earningsText.payments;

export function StorePaymentsScreen() {
  const storeId = useConsoleStoreId();
  const payments = useStorePayments(storeId);
  const [chosenPayment, setChosenPayment] = useState<StorePaymentView | null>(null);
  return (
    <Screen title={text.title}>
      <QueryList
        query={payments}
        getItems={flattenPages<StorePaymentView>}
        getKey={({ id }) => id}
        getGroup={() => text.hint}
        renderGroupHeading={(hint) => (
          <Typography variant="detail" color="textSecondary">
            {hint}
          </Typography>
        )}
        renderRow={(payment) => (
          <StorePaymentRow
            payment={payment}
            onPress={payment.refundable ? () => setChosenPayment(payment) : undefined}
          />
        )}
        empty={
          <MessageView icon={ScanLine} title={text.emptyTitle} message={text.emptyMessage}>
            <Button
              label={text.showQr}
              variant="secondary"
              onPress={() => router.push(`/console/${storeId}/payment-qr`)}
            />
          </MessageView>
        }
        placeholderLeadingSize={40}
      />
      {chosenPayment && (
        <RefundSheet
          storeId={storeId}
          payment={chosenPayment}
          onClose={() => setChosenPayment(null)}
        />
      )}
    </Screen>
  );
}
