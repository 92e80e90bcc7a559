import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Undo2 from 'lucide-react-native/icons/undo-2';

import type { ScanPayReceipt } from '@/api/schema';
import { formatRupees } from '@/core/money';
import { useReceipt } from '@/hooks/useScanPay';
import { commonText } from '@/i18n/common';
import { formatDateTime } from '@/i18n/format';
import { scanPayText as text } from '@/i18n/scanPay';
import { Button } from '@/ui/components/Button';
import { RowCard } from '@/ui/components/Card';
import { CodePlate } from '@/ui/components/CodePlate';
import { GroupLabel } from '@/ui/components/Headings';
import { IconButton } from '@/ui/components/IconButton';
import { Column } from '@/ui/components/Layout';
import { Notice } from '@/ui/components/Notice';
import { QueryView } from '@/ui/components/QueryView';
import { Screen, ScrollContent } from '@/ui/components/Screen';
import { navigateBack } from '@/ui/components/ScreenHeader';
import { Typography } from '@/ui/components/Typography';
import { AmountStatus } from '@/ui/payments/AmountStatus';
import { PayeeRow } from '@/ui/scanPay/PayeeRow';

function getStatusAppearance({ amountPaise, refundedPaise }: ScanPayReceipt) {
  if (refundedPaise === amountPaise) {
    return { icon: Undo2, tone: 'neutral', title: text.refunded } as const;
  }
  const title = refundedPaise > 0 ? text.partlyRefunded : text.paid;
  return { icon: Check, tone: 'success', title } as const;
}

function ReceiptDetails({ receipt }: { receipt: ScanPayReceipt }) {
  return (
    <>
      <RowCard>
        <Column padding="lg">
          <AmountStatus
            {...getStatusAppearance(receipt)}
            amountPaise={receipt.amountPaise}
            message={formatDateTime(receipt.createdAt)}
          />
        </Column>
        <PayeeRow store={receipt.store} />
        <Column gap="sm" padding="lg" align="center">
          <GroupLabel>{text.reference}</GroupLabel>
          <CodePlate code={receipt.reference} isLarge />
          <Typography variant="detail" color="textSecondary" align="center">
            {text.referenceHint}
          </Typography>
        </Column>
      </RowCard>
      {receipt.refundedAt && (
        <Notice
          tone="success"
          icon={Undo2}
          title={text.refundTitle(formatRupees(receipt.refundedPaise))}
          message={text.refundMessage(formatDateTime(receipt.refundedAt))}
        />
      )}
    </>
  );
}

export function ReceiptScreen({ paymentId }: { paymentId: string }) {
  const query = useReceipt(paymentId);
  return (
    <Screen
      title={text.receiptTitle}
      headerActions={
        <IconButton
          icon={LifeBuoy}
          label={text.getHelp}
          onPress={() => router.push('/support/new')}
        />
      }
      footer={<Button label={commonText.done} onPress={navigateBack} />}
    >
      <ScrollContent>
        <QueryView query={query}>{(receipt) => <ReceiptDetails receipt={receipt} />}</QueryView>
      </ScrollContent>
    </Screen>
  );
}
