import { router } from 'expo-router';
import Gift from 'lucide-react-native/icons/gift';

import { usePaymentDisabledReason } from '@/hooks/usePayment';
import { usePrompts } from '@/providers/PromptsContext';
import { IconButton } from '@/ui/components/IconButton';

interface GiftButtonProps {
  label: string;
  params: { productId: string } | { storeId: string };
  variant?: 'floating';
}

/** Starts a gift. While payments are disabled, a press shows the reason instead. */
export function GiftButton({ params, ...buttonProps }: GiftButtonProps) {
  const { showToast } = usePrompts();
  const disabledReason = usePaymentDisabledReason();

  function startGift(): void {
    if (disabledReason) showToast(disabledReason);
    else router.push({ pathname: '/gift/new', params });
  }

  return (
    <IconButton
      icon={Gift}
      color={disabledReason ? 'textSecondary' : 'textPrimary'}
      onPress={startGift}
      {...buttonProps}
    />
  );
}
