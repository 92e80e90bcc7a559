import { router, Stack, type Href } from 'expo-router';

import type { PaymentKind } from '@/api/schema';
import { useCart } from '@/hooks/useCart';
import { useLiveUpdates } from '@/hooks/useLiveUpdates';
import { useMapTelemetrySync } from '@/hooks/useMapTelemetry';
import { usePaymentRecovery } from '@/hooks/usePayment';
import { useProfileRefresh, useUser } from '@/hooks/useSession';
import { useUserPointRefresh } from '@/hooks/useUserPoint';
import { commonText } from '@/i18n/common';
import { usePrompts } from '@/providers/PromptsContext';
import { useStackOptions } from '@/ui/components/navigators';

const RECEIPT_ROUTES: Record<Exclude<PaymentKind, 'topup'>, (id: string) => Href> = {
  order: (id) => `/order/${id}`,
  gift: (id) => `/gift/${id}`,
  scanpay: (id) => `/payment/${id}`,
};

/** Renders nothing; it keeps the signed-in user's data current. */
function BackgroundSync() {
  const { showToast } = usePrompts();
  const [, setCart] = useCart();
  useProfileRefresh();
  useUserPointRefresh();
  useLiveUpdates();
  useMapTelemetrySync();
  usePaymentRecovery((kind, resourceId) => {
    if (resourceId === null) return showToast(commonText.lastPaymentNotMade);
    // A created top-up has no receipt yet. It shows as pending, and the screen keeps its input.
    if (kind === 'topup') return;
    if (kind === 'order') void setCart(null);
    // The screen that was paying closes, so that Back cannot lead to paying again.
    if (router.canDismiss()) router.dismissAll();
    router.navigate(RECEIPT_ROUTES[kind](resourceId));
  });
  return null;
}

export function SignedInNavigator() {
  const { role } = useUser();
  return (
    <>
      <Stack screenOptions={useStackOptions()}>
        <Stack.Screen name="(tabs)" />
        <Stack.Protected guard={role !== 'customer'}>
          <Stack.Screen name="console" />
        </Stack.Protected>
        <Stack.Protected guard={role === 'admin'}>
          <Stack.Screen name="admin" />
        </Stack.Protected>
      </Stack>
      <BackgroundSync />
    </>
  );
}
