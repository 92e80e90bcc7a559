import MapPin from 'lucide-react-native/icons/map-pin';
import Store from 'lucide-react-native/icons/store';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserRound from 'lucide-react-native/icons/user-round';

import { hasErrorCode } from '@/api/ApiError';
import type { GiftQuote } from '@/api/schema';
import { formatRupees } from '@/core/money';
import { formatPhone } from '@/core/phone';
import { useSendGift } from '@/hooks/useGifts';
import { useStore } from '@/hooks/useStore';
import { useStoredValue } from '@/hooks/useStoredValue';
import { formatDate } from '@/i18n/format';
import { giftText, sendGiftText } from '@/i18n/gifts';
import { RowCard } from '@/ui/components/Card';
import { HealthWarning } from '@/ui/components/HealthWarning';
import { IconCircle } from '@/ui/components/Icon';
import { ListRow } from '@/ui/components/ListRow';
import { ErrorNotice, Notice } from '@/ui/components/Notice';
import { getVisibleData, type QueryState } from '@/ui/components/QueryView';
import { ScrollContent } from '@/ui/components/Screen';
import { getRecipientLabel } from '@/ui/gifts/getRecipientLabel';
import { GiftCard } from '@/ui/gifts/GiftCard';
import { QuoteFallback } from '@/ui/gifts/send/QuoteFallback';
import { StepLayout, StepTitle, type StepProps } from '@/ui/gifts/send/StepLayout';
import { LAST_SENDER_NAME, type GiftRecipient } from '@/ui/gifts/send/useGiftDraft';
import { PayButton } from '@/ui/payments/PayButton';
import { PaymentSummary } from '@/ui/payments/PaymentSummary';

const text = sendGiftText.review;

interface ReviewStepProps extends StepProps {
  quoteQuery: QueryState<GiftQuote>;
  recipient: GiftRecipient;
  onSent: (giftId: string) => void;
}

function describePrice({ lowestPricePaise, pricePaise }: GiftQuote): string {
  return lowestPricePaise < pricePaise
    ? text.priceRange(formatRupees(lowestPricePaise), formatRupees(pricePaise))
    : text.singlePrice;
}

function SuggestedStoreRow({ storeId }: { storeId: string }) {
  const store = useStore(storeId).data;
  return (
    <ListRow
      leading={<IconCircle icon={Store} />}
      title={store?.name ?? text.chosenStore}
      subtitle={text.listedFirst}
    />
  );
}

export function ReviewStep({ draft, steps, quoteQuery, recipient, onSent }: ReviewStepProps) {
  const payment = useSendGift();
  const [, setLastSenderName] = useStoredValue(LAST_SENDER_NAME);
  const quote = getVisibleData(quoteQuery);
  const senderName = draft.messageForm.getValues('senderName').trim();
  const message = draft.messageForm.getValues('message').trim();
  const phone = formatPhone(recipient.recipientPhone);

  if (!quote) {
    return (
      <StepLayout steps={steps}>
        <ScrollContent>
          <ErrorNotice error={payment.error} isPayment />
          <QuoteFallback quote={quoteQuery} draft={draft} steps={steps} />
        </ScrollContent>
      </StepLayout>
    );
  }

  function sendGift({ product, area, pricePaise }: GiftQuote): void {
    void setLastSenderName(senderName);
    const choice = { productId: product.id, areaId: area.id, storeId: draft.storeId };
    payment.mutate(
      { ...choice, ...recipient, pricePaise, senderName, message },
      {
        onSuccess: onSent,
        onError(error) {
          if (hasErrorCode(error, 'gift_price_changed', 'gift_not_stocked')) {
            void quoteQuery.refetch();
          }
        },
      },
    );
  }

  return (
    <StepLayout
      steps={steps}
      footer={
        <>
          <ErrorNotice error={payment.error} isPayment />
          <PayButton
            amountPaise={quote.pricePaise}
            label={text.pay(formatRupees(quote.pricePaise))}
            onTopUp={payment.reset}
            isBusy={payment.isPending || payment.isSuccess || quoteQuery.isFetching}
            onPay={() => sendGift(quote)}
          />
        </>
      }
    >
      <ScrollContent>
        <StepTitle>{text.title}</StepTitle>
        <GiftCard
          overline={giftText.sentYou(senderName)}
          product={quote.product}
          message={message}
        />
        <RowCard>
          <ListRow
            leading={<IconCircle icon={UserRound} />}
            title={giftText.list.to(getRecipientLabel(recipient))}
            subtitle={recipient.recipientName ? phone : null}
            onPress={payment.isPending ? undefined : () => steps.goTo('recipient')}
          />
          <ListRow
            leading={<IconCircle icon={MapPin} />}
            title={text.collectIn(quote.area.name)}
            subtitle={text.collectBy(
              quote.storeCount,
              formatDate(quote.expiresAt),
              quote.area.minAge,
            )}
          />
          {draft.storeId && <SuggestedStoreRow storeId={draft.storeId} />}
        </RowCard>
        <PaymentSummary totalPaise={quote.pricePaise} />
        <Notice
          tone="neutral"
          icon={Undo2}
          title={text.differenceTitle}
          message={`${describePrice(quote)} ${text.refundPromise}`}
        />
        <HealthWarning />
      </ScrollContent>
    </StepLayout>
  );
}
