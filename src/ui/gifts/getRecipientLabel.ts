import type { SentGift } from '@/api/schema';
import { formatPhone } from '@/core/phone';

export function getRecipientLabel(
  gift: Pick<SentGift, 'recipientName' | 'recipientPhone'>,
): string {
  return gift.recipientName || formatPhone(gift.recipientPhone);
}
