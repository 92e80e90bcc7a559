import { router } from 'expo-router';

import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { useGiftQuote } from '@/hooks/useGifts';
import { DrinkStep } from '@/ui/gifts/send/DrinkStep';
import { MessageStep } from '@/ui/gifts/send/MessageStep';
import { RecipientStep } from '@/ui/gifts/send/RecipientStep';
import { ReviewStep } from '@/ui/gifts/send/ReviewStep';
import { StoreStep } from '@/ui/gifts/send/StoreStep';
import { useGiftDraft, type GiftEntry } from '@/ui/gifts/send/useGiftDraft';
import { useGiftSteps } from '@/ui/gifts/send/useGiftSteps';

/** Sending a gift. A `productId` or `storeId` skips the step that would choose it. */
export function SendGiftScreen(entry: GiftEntry) {
  const draft = useGiftDraft(entry);
  const steps = useGiftSteps(entry.productId !== undefined, entry.storeId !== undefined);
  const { productId, area, storeId, recipient } = draft;
  const quoteQuery = useGiftQuote({ productId, areaId: area.id, storeId });
  // From a later step, Back only returns to the step before.
  useDiscardConfirmation(draft.hasTypedInput && steps.index === 0);

  const stepProps = { draft, steps };
  if (steps.current === 'drink' || !productId) return <DrinkStep {...stepProps} />;
  if (steps.current === 'store') return <StoreStep {...stepProps} productId={productId} />;
  if (steps.current === 'recipient' || !recipient) return <RecipientStep {...stepProps} />;
  if (steps.current === 'message') {
    return <MessageStep {...stepProps} product={quoteQuery.data?.product} />;
  }
  return (
    <ReviewStep
      {...stepProps}
      quoteQuery={quoteQuery}
      recipient={recipient}
      onSent={(giftId) => router.replace(`/gift/${giftId}`)}
    />
  );
}
