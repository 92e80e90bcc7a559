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
import { ErrorNotice, Notice } from '@/ui/components/Notice';
import { QueryView } from '@/ui/components/QueryView';
import { Screen, ScrollContent } from '@/ui/components/Screen';
import { PaymentSign } from '@/ui/storeSettings/PaymentSign';
import { SPACING } from '@/ui/theme/tokens';

const text = storeSettingsText.qr;
const MAX_SIGN_WIDTH = 480;

async function renderPng(svg: Svg): Promise<Uint8Array<ArrayBuffer>> {
  const base64 = await new Promise<string>((resolve) => svg.toDataURL(resolve));
  return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
}

export function PaymentQrScreen() {
  const { files } = useAdapters();
  const qr = usePaymentQr(useConsoleStoreId());
  const signWidth = Math.min(useWindowDimensions().width - 2 * SPACING.lg, MAX_SIGN_WIDTH);
  const [signSvg, setSignSvg] = useState<Svg | null>(null);
  const sharing = useMutation({
    mutationFn: async (svg: Svg) =>
      files.shareFile({
        name: text.fileName,
        mimeType: 'image/png',
        content: await renderPng(svg),
      }),
  });

  const footer = signSvg && (
    <>
      <ErrorNotice error={sharing.error} />
      <Button
        label={text.share}
        icon={Share2}
        isBusy={sharing.isPending}
        onPress={() => sharing.mutate(signSvg)}
      />
    </>
  );

  return (
    <Screen title={text.title} footer={footer}>
      <ScrollContent>
        <QueryView query={qr}>
          {({ qrText, store }) => (
            <>
              <PaymentSign
                storeName={store.name}
                qrText={qrText}
                width={signWidth}
                svgRef={setSignSvg}
              />
              <Notice tone="neutral" title={text.staffHint} />
            </>
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
