import type { TicketStatus } from '@/api/schema';
import { supportText } from '@/i18n/support';
import { Badge } from '@/ui/components/Badge';
import type { Tone } from '@/ui/components/tones';

const STATUS_TONES: Record<TicketStatus, Tone> = {
  open: 'warning',
  answered: 'success',
  closed: 'neutral',
};

export function TicketStatusBadge({ status }: { status: TicketStatus }) {
  return <Badge label={supportText.statuses[status]} tone={STATUS_TONES[status]} />;
}
