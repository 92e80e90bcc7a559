import type { InfiniteData } from '@tanstack/react-query';
import { router } from 'expo-router';
import Gift from 'lucide-react-native/icons/gift';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';

import type { ReceivedGift, SentGift } from '@/api/schema';
import { getGiftState, type GiftState } from '@/core/gifts';
import { formatRupees } from '@/core/money';
import { flattenPages } from '@/hooks/pagination';
import { useReceivedGifts, useSentGifts } from '@/hooks/useGifts';
import { useNow } from '@/hooks/useNow';
import { usePaymentDisabledReason } from '@/hooks/usePayment';
import { formatDate, formatDay, joinDetails } from '@/i18n/format';
import { giftText } from '@/i18n/gifts';
import { tabText } from '@/i18n/navigation';
import { Badge } from '@/ui/components/Badge';
import { Button } from '@/ui/components/Button';
import { GradientSurface } from '@/ui/components/GradientSurface';
import { PageTitle } from '@/ui/components/Headings';
import { Column, Row } from '@/ui/components/Layout';
import { MessageView } from '@/ui/components/MessageView';
import { ProductRow } from '@/ui/components/ProductRow';
import { QueryList } from '@/ui/components/QueryList';
import { Screen } from '@/ui/components/Screen';
import { SegmentedControl } from '@/ui/components/SegmentedControl';
import { Typography } from '@/ui/components/Typography';
import { getRecipientLabel } from '@/ui/gifts/getRecipientLabel';
import { BottleArch } from '@/ui/gifts/GiftCard';
import { useIsLargeText } from '@/ui/theme/useTheme';

const text = giftText.list;

type ListedGift = ReceivedGift | SentGift;

const DIRECTION_OPTIONS = [
  { value: 'received', label: text.received },
  { value: 'sent', label: text.sent },
] as const;

const EMPTY_VIEWS = {
  received: (
    <MessageView icon={Gift} title={text.noneReceivedTitle} message={text.noneReceivedMessage} />
  ),
  sent: <MessageView icon={Send} title={text.noneSentTitle} message={text.noneSentMessage} />,
};

function SendGiftCard() {
  const disabledReason = usePaymentDisabledReason();
  const isLargeText = useIsLargeText();
  return (
    <GradientSurface gradient="gift">
      <Row gap="lg">
        <Column gap="md" grow>
          <Column gap="xs">
            <Typography variant="heading" color="onFeature">
              {text.inviteTitle}
            </Typography>
            <Typography variant="detail" color="onFeatureSecondary">
              {disabledReason ?? text.inviteMessage}
            </Typography>
          </Column>
          <Button
            variant="featurePrimary"
            icon={Gift}
            label={text.send}
            isDisabled={disabledReason !== undefined}
            onPress={() => router.push('/gift/new')}
          />
        </Column>
        {!isLargeText && <BottleArch genre="wine" width={74} />}
      </Row>
    </GradientSurface>
  );
}

function GiftBadge({ gift, state }: { gift: ListedGift; state: GiftState }) {
  if (state !== 'open') {
    const tone = state === 'redeemed' ? 'success' : 'neutral';
    return <Badge tone={tone} label={giftText.states[state]} />;
  }
  if (gift.direction === 'sent') {
    if (gift.smsStatus === 'failed') return <Badge tone="error" label={text.smsFailed} />;
    return <Badge tone="warning" label={giftText.states.open} />;
  }
  if (!gift.ofAge) return <Badge tone="warning" label={text.minAge(gift.area.minAge)} />;
  return <Badge tone="success" label={text.useBy(formatDate(gift.expiresAt))} />;
}

function GiftRow({ gift, now }: { gift: ListedGift; now: number }) {
  const state = getGiftState(gift, now);
  const isSent = gift.direction === 'sent';
  const isNew = !isSent && !gift.seen && state === 'open';
  return (
    <ProductRow
      product={gift.product}
      detail={isSent ? text.to(getRecipientLabel(gift)) : text.from(gift.senderName)}
      onPress={() => router.push(`/gift/${gift.id}`)}
    >
      <Row gap="sm" wrap style={{ paddingTop: 3 }}>
        {isNew && <Badge tone="error" label={text.isNew} />}
        <GiftBadge gift={gift} state={state} />
        {(isSent || state !== 'open') && (
          <Typography variant="caption" color="textSecondary">
            {joinDetails(formatDay(gift.createdAt, now), isSent && formatRupees(gift.pricePaise))}
          </Typography>
        )}
      </Row>
    </ProductRow>
  );
}

export function GiftsScreen() {
  const [direction, setDirection] = useState<ListedGift['direction']>('received');
  const queries = { received: useReceivedGifts(), sent: useSentGifts() };
  const now = useNow();
  return (
    <Screen isTab>
      <QueryList<InfiniteData<{ items: ListedGift[] }>, ListedGift>
        query={queries[direction]}
        getItems={flattenPages}
        getKey={(gift) => gift.id}
        renderRow={(gift) => <GiftRow gift={gift} now={now} />}
        header={
          <>
            <PageTitle title={tabText.gifts} />
            <SendGiftCard />
            <SegmentedControl
              options={DIRECTION_OPTIONS}
              value={direction}
              onChange={setDirection}
            />
          </>
        }
        empty={EMPTY_VIEWS[direction]}
        placeholderLeadingSize={60}
      />
    </Screen>
  );
}
