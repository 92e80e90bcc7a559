import { router } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Check from 'lucide-react-native/icons/check';
import Gift from 'lucide-react-native/icons/gift';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Share2 from 'lucide-react-native/icons/share-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { Share } from 'react-native';

import type { SentGift } from '@/api/schema';
import type { GiftState } from '@/core/gifts';
import { formatRupees } from '@/core/money';
import { formatPhone } from '@/core/phone';
import { formatDateTime } from '@/i18n/format';
import { giftText } from '@/i18n/gifts';
import { usePrompts } from '@/providers/PromptsContext';
import { useAdapters } from '@/providers/ServicesProvider';
import { Button } from '@/ui/components/Button';
import { Card } from '@/ui/components/Card';
import { HealthWarning } from '@/ui/components/HealthWarning';
import { IconCircle } from '@/ui/components/Icon';
import { Column, Row } from '@/ui/components/Layout';
import { Notice } from '@/ui/components/Notice';
import { SummaryLine } from '@/ui/components/SummaryLine';
import { TONES } from '@/ui/components/tones';
import { Typography } from '@/ui/components/Typography';
import { getRecipientLabel } from '@/ui/gifts/getRecipientLabel';
import { GiftCard } from '@/ui/gifts/GiftCard';
import { GiftTimeline } from '@/ui/gifts/GiftTimeline';
import { useIsLargeText } from '@/ui/theme/useTheme';

const STATE_APPEARANCES = {
  open: { icon: Check, tone: TONES.success },
  redeemed: { icon: Gift, tone: TONES.success },
  declined: { icon: Undo2, tone: TONES.warning },
  expired: { icon: CalendarX, tone: TONES.warning },
};

const text = giftText.sent;

function describeState(gift: SentGift, state: GiftState): string {
  if (state === 'open') return text.open(getRecipientLabel(gift), formatDateTime(gift.expiresAt));
  if (state === 'redeemed') return giftText.collectedAt(gift.redeemedStoreName);
  const formatRefund = gift.status === 'Refunded' ? text.refunded : text.refundDue;
  return formatRefund(formatRupees(gift.pricePaise));
}

function SmsNotice({ gift }: { gift: SentGift }) {
  const phone = formatPhone(gift.recipientPhone);
  if (gift.smsStatus === 'sent') {
    return <Notice tone="success" icon={MessageSquare} title={text.smsSent(phone)} />;
  }
  if (gift.smsStatus === 'pending') {
    return (
      <Notice
        tone="neutral"
        icon={MessageSquare}
        title={text.smsPending(phone)}
        message={text.smsPendingMessage}
      />
    );
  }
  return <Notice title={text.smsFailed} message={text.smsFailedMessage(phone)} />;
}

function ShareButton({ gift }: { gift: SentGift }) {
  const { network } = useAdapters();
  const { showToast } = usePrompts();
  const message = text.shareMessage(gift.area.name, `${network.apiUrl}/g/${gift.id}`);
  return (
    <Button
      variant="secondary"
      icon={Share2}
      label={text.share}
      onPress={() => Share.share({ message }).catch(() => showToast(text.shareFailed))}
    />
  );
}

export function SentGiftView({ gift, state }: { gift: SentGift; state: GiftState }) {
  const { icon, tone } = STATE_APPEARANCES[state];
  const isLargeText = useIsLargeText();
  return (
    <>
      <Row gap="md">
        {!isLargeText && (
          <IconCircle icon={icon} size={56} color={tone.foreground} background={tone.background} />
        )}
        <Column grow aria-live="polite">
          <Typography variant="title">{text.titles[state]}</Typography>
          <Typography variant="detail" color="textSecondary">
            {describeState(gift, state)}
          </Typography>
        </Column>
      </Row>
      {state === 'open' && <SmsNotice gift={gift} />}
      <GiftCard
        overline={text.forRecipient(getRecipientLabel(gift))}
        product={gift.product}
        message={gift.message}
      />
      {state === 'open' && <ShareButton gift={gift} />}
      <GiftTimeline gift={gift} state={state} />
      <Card>
        <SummaryLine label={text.to} value={formatPhone(gift.recipientPhone)} />
        <SummaryLine label={text.area} value={gift.area.name} />
        <SummaryLine label={text.paid} value={formatRupees(gift.pricePaise)} />
        {gift.refundedPaise > 0 && (
          <SummaryLine
            label={state === 'redeemed' ? text.difference : text.refund}
            value={formatRupees(gift.refundedPaise)}
            color="success"
          />
        )}
      </Card>
      {state !== 'open' && (
        <Button
          variant="secondary"
          icon={Gift}
          label={text.sendAgain}
          onPress={() => router.push(`/gift/new?productId=${gift.product.id}`)}
        />
      )}
      <HealthWarning />
    </>
  );
}
