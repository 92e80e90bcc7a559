import { router } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import IdCard from 'lucide-react-native/icons/id-card';
import Store from 'lucide-react-native/icons/store';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import type { GiftState } from '@/core/gifts';
import { useDeclineGift, useMarkGiftSeen, type ReceivedGiftData } from '@/hooks/useGifts';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { formatDate, formatDateTime } from '@/i18n/format';
import { giftText } from '@/i18n/gifts';
import { usePrompts } from '@/providers/PromptsContext';
import { Button } from '@/ui/components/Button';
import { CardSegment, RowCard } from '@/ui/components/Card';
import { CodePlate } from '@/ui/components/CodePlate';
import { SectionHeading } from '@/ui/components/Headings';
import { HealthWarning } from '@/ui/components/HealthWarning';
import { Column, Row } from '@/ui/components/Layout';
import { ErrorNotice, Notice } from '@/ui/components/Notice';
import { QrCode } from '@/ui/components/QrCode';
import { RowPlaceholders } from '@/ui/components/RowPlaceholders';
import { StoreRow } from '@/ui/components/StoreRow';
import { Typography } from '@/ui/components/Typography';
import { GiftCard } from '@/ui/gifts/GiftCard';
import { GiftTimeline } from '@/ui/gifts/GiftTimeline';
import { SPACING } from '@/ui/theme/tokens';

const INITIAL_STORE_COUNT = 3;

const text = giftText.received;

interface ReceivedGiftViewProps {
  gift: ReceivedGiftData;
  state: GiftState;
  /** Whether the request for the gift's detail, which has the stores, failed. */
  hasFailed: boolean;
}

function GiftCodeCard({ code, expiresAt }: { code: string; expiresAt: string }) {
  const { width } = useWindowDimensions();
  const isStacked = useIsNarrow();
  const Container = isStacked ? Column : Row;
  return (
    <CardSegment isFirst isLast>
      <Container gap="md" padding="md" align="center">
        <QrCode value={code} size={isStacked ? 160 : width / 3} label={text.qrLabel} />
        <Column gap="xs" grow={!isStacked} align={isStacked ? 'center' : 'flex-start'}>
          <Typography variant="detailStrong" color="textSecondary">
            {text.code}
          </Typography>
          <CodePlate code={code} />
          <Typography variant="detail" color="textSecondary" align={isStacked ? 'center' : 'auto'}>
            {text.useBy(formatDateTime(expiresAt))}
          </Typography>
        </Column>
      </Container>
    </CardSegment>
  );
}

function GiftStores({ gift, hasFailed }: Omit<ReceivedGiftViewProps, 'state'>) {
  const [isExpanded, setIsExpanded] = useState(false);
  const { stores, storeCount, area } = gift;
  if (!stores) {
    if (!hasFailed) return <RowPlaceholders />;
    return <Notice tone="neutral" icon={Store} title={text.storesUnavailable(area.name)} />;
  }
  if (!storeCount) {
    return (
      <Notice icon={Store} title={text.noStoresTitle} message={text.noStoresMessage(area.name)} />
    );
  }
  const visibleStores = isExpanded ? stores : stores.slice(0, INITIAL_STORE_COUNT);
  const hiddenCount = stores.length - visibleStores.length;
  return (
    <Column gap="sm" style={{ paddingTop: SPACING.xs }}>
      <SectionHeading title={text.collectAt(storeCount)} detail={area.name} />
      <RowCard>
        {visibleStores.map((store) => (
          <StoreRow
            key={store.id}
            store={store}
            onPress={() => router.push(`/store/${store.id}`)}
          />
        ))}
        {hiddenCount > 0 && (
          <Button
            variant="text"
            isCompact
            label={text.showStores(hiddenCount)}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </RowCard>
    </Column>
  );
}

function OpenGift({ gift, hasFailed }: Omit<ReceivedGiftViewProps, 'state'>) {
  const { confirmAction } = usePrompts();
  const decline = useDeclineGift(gift.id);

  async function declineGift(): Promise<void> {
    if (await confirmAction(text.confirmDecline(gift.senderName))) decline.mutate();
  }

  return (
    <>
      {gift.code !== null && (
        <>
          <GiftCodeCard code={gift.code} expiresAt={gift.expiresAt} />
          <GiftStores gift={gift} hasFailed={hasFailed} />
        </>
      )}
      {!gift.ofAge && (
        <Notice
          icon={IdCard}
          title={text.tooYoungTitle(gift.area.minAge, gift.area.name)}
          message={text.tooYoungMessage(gift.senderName)}
        />
      )}
      <ErrorNotice error={decline.error} />
      <Button
        variant={gift.ofAge ? 'destructive' : 'destructiveOutlined'}
        label={text.decline}
        isBusy={decline.isPending}
        onPress={declineGift}
      />
    </>
  );
}

export function ReceivedGiftView({ gift, state, hasFailed }: ReceivedGiftViewProps) {
  useMarkGiftSeen(gift);
  const { senderName } = gift;
  return (
    <>
      <GiftCard
        overline={giftText.sentYou(senderName)}
        product={gift.product}
        message={gift.message}
      />
      {state === 'open' && <OpenGift gift={gift} hasFailed={hasFailed} />}
      {state === 'redeemed' && (
        <Notice
          tone="success"
          title={text.redeemedTitle}
          message={giftText.collectedAt(gift.redeemedStoreName)}
        />
      )}
      {state === 'declined' && (
        <Notice
          tone="neutral"
          icon={Undo2}
          title={text.declinedTitle}
          message={text.refundedTo(senderName)}
        />
      )}
      {state === 'expired' && (
        <Notice
          tone="neutral"
          icon={CalendarX}
          title={text.expiredTitle}
          message={text.notCollected(formatDate(gift.expiresAt), senderName)}
        />
      )}
      {state !== 'open' && <GiftTimeline gift={gift} state={state} />}
      <HealthWarning />
    </>
  );
}
