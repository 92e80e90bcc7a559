import QrCode from 'lucide-react-native/icons/qr-code';
import Wallet from 'lucide-react-native/icons/wallet';

import type { AdminStoreView } from '@/api/schema';
import { useRotateStoreQr, useSetAffiliation } from '@/hooks/admin/useAdminStores';
import { adminStoreText as text } from '@/i18n/admin/stores';
import { usePrompts } from '@/providers/PromptsContext';
import { IconRow } from '@/ui/admin/shared/IconRow';
import { RowCard } from '@/ui/components/Card';
import { SectionHeading } from '@/ui/components/Headings';
import { IconCircle } from '@/ui/components/Icon';
import { ErrorNotice } from '@/ui/components/Notice';
import { SwitchRow } from '@/ui/components/SwitchRow';

export function StorePayments({ store }: { store: AdminStoreView }) {
  const { confirmAction, showToast } = usePrompts();
  const setAffiliation = useSetAffiliation(store.id);
  const rotateQr = useRotateStoreQr(store.id);

  async function changeAffiliation(affiliated: boolean): Promise<void> {
    const request = affiliated
      ? text.confirmStartAffiliation
      : text.confirmEndAffiliation(store.openOrderCount);
    if (await confirmAction(request)) setAffiliation.mutate(affiliated);
  }

  async function replaceQr(): Promise<void> {
    if (rotateQr.isPending || !(await confirmAction(text.confirmRotateQr))) return;
    rotateQr.mutate(undefined, { onSuccess: () => showToast(text.qrRotated) });
  }

  return (
    <>
      <SectionHeading title={text.payments} />
      <ErrorNotice error={setAffiliation.error ?? rotateQr.error} />
      <RowCard>
        <SwitchRow
          leading={<IconCircle icon={Wallet} />}
          title={text.affiliated}
          subtitle={store.affiliated ? text.affiliatedDetail : text.notAffiliatedDetail}
          value={store.affiliated}
          isDisabled={setAffiliation.isPending}
          onChange={changeAffiliation}
        />
        <IconRow
          icon={QrCode}
          title={text.rotateQr}
          subtitle={text.rotateQrDetail}
          onPress={replaceQr}
        />
      </RowCard>
    </>
  );
}
