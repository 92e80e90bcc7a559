import { router } from 'expo-router';
import ScanLine from 'lucide-react-native/icons/scan-line';

import { isRefusal } from '@/api/ApiError';
import { usePaymentDisabledReason } from '@/hooks/usePayment';
import { useResolveQr } from '@/hooks/useScanPay';
import { commonText } from '@/i18n/common';
import { tabText } from '@/i18n/navigation';
import { scanPayText as text } from '@/i18n/scanPay';
import { Button } from '@/ui/components/Button';
import { ErrorNotice, Notice } from '@/ui/components/Notice';
import { QrScanView } from '@/ui/components/QrScanView';
import { Screen } from '@/ui/components/Screen';

export function StoreQrScreen() {
  const resolution = useResolveQr();
  const disabledReason = usePaymentDisabledReason();

  function resolveQr(qrText: string): void {
    // Each step replaces the last, so that Back from the receipt cannot lead to paying again.
    resolution.mutate(qrText, {
      onSuccess: () => router.replace({ pathname: '/pay', params: { qrText } }),
    });
  }

  function renderStatus() {
    if (disabledReason) return <Notice title={disabledReason} />;
    if (resolution.isPending) {
      return <Notice tone="neutral" icon={ScanLine} title={text.checkingQr} />;
    }
    if (!resolution.isError) return null;
    return (
      <>
        <ErrorNotice error={resolution.error} />
        {!isRefusal(resolution.error) && (
          <Button label={commonText.retry} onPress={() => resolveQr(resolution.variables)} />
        )}
      </>
    );
  }

  return (
    <Screen title={tabText.scanPay} footer={renderStatus()}>
      <QrScanView
        onScan={resolveQr}
        isPaused={resolution.isPending || resolution.isSuccess || disabledReason !== undefined}
        instruction={text.instruction}
        explanation={text.cameraExplanation}
      />
    </Screen>
  );
}
