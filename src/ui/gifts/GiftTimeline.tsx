import type { GiftEvent } from '@/api/schema';
import type { GiftState } from '@/core/gifts';
import { giftText } from '@/i18n/gifts';
import { Card } from '@/ui/components/Card';
import { Timeline, type TimelineStep } from '@/ui/components/Timeline';

interface GiftTimelineProps {
  gift: { timeline: GiftEvent[]; expiresAt: string };
  state: GiftState;
}

export function GiftTimeline({ gift, state }: GiftTimelineProps) {
  const { events } = giftText;
  const steps: TimelineStep[] = gift.timeline.map(({ status, at }) => ({
    label: events[status],
    at,
    isStopped: status === 'Declined' || status === 'Expired',
  }));
  if (state === 'open') steps.push({ label: events.Redeemed, at: null });
  // Past `expiresAt`, but the server has not recorded the expiry yet.
  if (state === 'expired' && steps.length === 1) {
    steps.push(
      { label: events.Expired, at: gift.expiresAt, isStopped: true },
      { label: events.Refunded, at: null },
    );
  }
  return (
    <Card>
      <Timeline steps={steps} />
    </Card>
  );
}
