import { useMutation } from '@tanstack/react-query';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import type Svg from 'react-native-svg';

import { usePaymentQr } from '@/hooks/useStoreSettings';
import { storeSettingsText } from '@/i18n/storeSettings';
import { useConsoleStoreId } from '@/providers/ConsoleStoreContext';
import { useAdapters } from '@/providers/ServicesProvider';
import { Button } from '@/ui/components/Button';
import { GradientSurface } from '@/ui/components/GradientSurface';
import { Column } from '@/ui/components/Layout';
import { ErrorNotice, Notice } from '@/ui/components/Notice';
import { QrCode } from '@/ui/components/QrCode';
import { QueryView } from '@/ui/components/QueryView';
import { Screen, ScrollContent } from '@/ui/components/Screen';
import { Typography } from '@/ui/components/Typography';
import { SPACING } from '@/ui/theme/tokens';

const text = storeSettingsText.qr;
const MAX_QR_SIZE = 420;
const HORIZONTAL_INSET = 4 * SPACING.lg;

async function renderPng(svg: Svg): Promise<Uint8Array<ArrayBuffer>> {
  const base64 = await new Promise<string>((resolve) => svg.toDataURL(resolve));
  return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
}

export function PaymentQrScreen() {
  const { files } = useAdapters();
  const qr = usePaymentQr(useConsoleStoreId());
  const size = Math.min(useWindowDimensions().width - HORIZONTAL_INSET, MAX_QR_SIZE);
  const [qrSvg, setQrSvg] = useState<Svg | null>(null);
  const sharing = useMutation({
    mutationFn: async (svg: Svg) =>
      files.shareFile({
        name: text.fileName,
        mimeType: 'image/png',
        content: await renderPng(svg),
      }),
  });

  const footer = qrSvg && (
    <>
      <ErrorNotice error={sharing.error} />
      <Button
        label={text.share}
        icon={Share2}
        isBusy={sharing.isPending}
        onPress={() => sharing.mutate(qrSvg)}
      />
    </>
  );

  return (
    <Screen title={text.title} footer={footer}>
      <ScrollContent>
        <QueryView query={qr}>
          {({ qrText, store }) => (
            <>
              <GradientSurface gradient="brand">
                <Column gap="lg" align="center">
                  <Column gap="xs">
                    <Typography variant="title" color="onFeature" align="center">
                      {store.name}
                    </Typography>
                    <Typography variant="detail" color="onFeatureSecondary" align="center">
                      {store.address}
                    </Typography>
                  </Column>
                  <QrCode
                    value={qrText}
                    size={size}
                    label={text.label(store.name)}
                    getRef={setQrSvg}
                  />
                  <Typography variant="label" color="onFeature" align="center">
                    {text.instruction}
                  </Typography>
                </Column>
              </GradientSurface>
              <Notice tone="neutral" title={text.staffHint} />
            </>
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
