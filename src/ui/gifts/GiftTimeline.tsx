import type { GiftEvent } from '@/api/schema';
import type { GiftState } from '@/core/gifts';
import { giftText } from '@/i18n/gifts';
import { RowCard } from '@/ui/components/Card';
import { Column } from '@/ui/components/Layout';
import { Timeline, type TimelineStep } from '@/ui/components/Timeline';
import { SPACING } from '@/ui/theme/tokens';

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
  // Horizontal padding would make three labels overlap with large text.
  return (
    <RowCard>
      <Column style={{ paddingVertical: SPACING.lg }}>
        <Timeline steps={steps} />
      </Column>
    </RowCard>
  );
}
