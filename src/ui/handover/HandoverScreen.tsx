import { router } from 'expo-router';
import PackageCheck from 'lucide-react-native/icons/package-check';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useState } from 'react';

import type { QueuedOrder } from '@/api/schema';
import { useOrderQueue } from '@/hooks/useOrderQueue';
import { useStoreSettings } from '@/hooks/useStoreSettings';
import { consoleText } from '@/i18n/console';
import { handoverText as text } from '@/i18n/handover';
import { useConsoleStoreId } from '@/providers/ConsoleStoreContext';
import { Button } from '@/ui/components/Button';
import { ConsoleTitle } from '@/ui/components/ConsoleTitle';
import { SectionHeading } from '@/ui/components/Headings';
import { MessageView } from '@/ui/components/MessageView';
import { QueryList } from '@/ui/components/QueryList';
import { Screen } from '@/ui/components/Screen';
import { StoreStatusNotices } from '@/ui/components/StoreStatusNotices';
import { CodeEntryForm } from '@/ui/handover/CodeEntryForm';
import { QueuedOrderRow } from '@/ui/handover/QueuedOrderRow';
import { QueuedOrderSheet } from '@/ui/handover/QueuedOrderSheet';
import { RecentPayments } from '@/ui/handover/RecentPayments';

function EmptyQueue({ storeId }: { storeId: string }) {
  const isAffiliated = useStoreSettings(storeId).data?.affiliated;
  return (
    <MessageView icon={PackageCheck} title={text.emptyTitle} message={text.emptyMessage}>
      {isAffiliated && (
        <Button
          label={text.showPaymentQr}
          icon={QrCode}
          variant="secondary"
          onPress={() => router.push(`/console/${storeId}/payment-qr`)}
        />
      )}
    </MessageView>
  );
}

export function HandoverScreen() {
  const storeId = useConsoleStoreId();
  const queue = useOrderQueue(storeId);
  const [openedOrder, setOpenedOrder] = useState<QueuedOrder | null>(null);
  const { paidCount = 0, readyCount = 0 } = queue.data ?? {};
  return (
    <Screen isTab>
      <QueryList
        query={queue}
        getItems={({ orders }) => orders}
        getKey={({ id }) => id}
        getGroup={({ status }) =>
          status === 'Paid' ? text.toPrepare(paidCount) : text.readyForPickup(readyCount)
        }
        renderGroupHeading={(title) => <SectionHeading title={title} />}
        renderRow={(order) => (
          <QueuedOrderRow
            // The list recycles rows, and a row's request must not move to another order.
            key={order.id}
            storeId={storeId}
            order={order}
            onPress={() => setOpenedOrder(order)}
          />
        )}
        header={
          <>
            <ConsoleTitle title={consoleText.tabs.handover} />
            <CodeEntryForm storeId={storeId} />
            <RecentPayments storeId={storeId} />
            <StoreStatusNotices storeId={storeId} />
          </>
        }
        empty={<EmptyQueue storeId={storeId} />}
      />
      {openedOrder && (
        <QueuedOrderSheet
          storeId={storeId}
          order={openedOrder}
          onClose={() => setOpenedOrder(null)}
        />
      )}
    </Screen>
  );
}
