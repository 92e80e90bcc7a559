import { router } from 'expo-router';
import Boxes from 'lucide-react-native/icons/boxes';
import Pencil from 'lucide-react-native/icons/pencil';
import ScrollText from 'lucide-react-native/icons/scroll-text';

import type { AdminStoreView } from '@/api/schema';
import { useAdminStore } from '@/hooks/admin/useAdminStores';
import { auditText } from '@/i18n/admin/overview';
import { adminStoreText as text } from '@/i18n/admin/stores';
import { DetailHeading } from '@/ui/admin/shared/DetailHeading';
import { IconRow } from '@/ui/admin/shared/IconRow';
import { PinPreview } from '@/ui/admin/stores/PinPreview';
import { StorePayments } from '@/ui/admin/stores/StorePayments';
import { StoreStaff } from '@/ui/admin/stores/StoreStaff';
import { RowCard } from '@/ui/components/Card';
import { IconButton } from '@/ui/components/IconButton';
import { Notice } from '@/ui/components/Notice';
import { QueryView } from '@/ui/components/QueryView';
import { Screen, ScrollContent } from '@/ui/components/Screen';

function OverchargeNotice({ store }: { store: AdminStoreView }) {
  if (store.overchargeCount === 0) return <Notice tone="success" title={text.noOvercharge} />;
  return (
    <Notice
      title={text.overchargeCount(store.overchargeCount)}
      onPress={() => router.push(`/admin/store/${store.id}/reports`)}
    />
  );
}

export function AdminStoreScreen({ storeId }: { storeId: string }) {
  const storeQuery = useAdminStore(storeId);
  const editButton = storeQuery.data && (
    <IconButton
      icon={Pencil}
      label={text.edit}
      onPress={() => router.push(`/admin/store/${storeId}/edit`)}
    />
  );
  return (
    <Screen title={text.detailTitle} headerActions={editButton}>
      <ScrollContent>
        <QueryView query={storeQuery} placeholderLeadingSize={40}>
          {(store) => (
            <>
              <PinPreview point={store} />
              <DetailHeading
                title={store.name}
                details={[store.address, text.licence(store.licenceNumber)]}
              />
              <OverchargeNotice store={store} />
              <RowCard>
                <IconRow
                  icon={Boxes}
                  title={text.console}
                  subtitle={text.consoleDetail}
                  onPress={() => router.push(`/console/${storeId}`)}
                />
                <IconRow
                  icon={ScrollText}
                  title={auditText.history}
                  subtitle={text.historyDetail}
                  onPress={() => router.push(`/admin/audit?targetId=${storeId}`)}
                />
              </RowCard>
              <StoreStaff store={store} />
              <StorePayments store={store} />
            </>
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
