import { formatRupees } from '@/core/money';
import { formatUntil, type ErrorTexts } from '@/i18n/errors/types';

export const HANDOVER_ERRORS = {
  handover_code_unknown: 'No order or gift here has this code. Check it with the customer.',
  handover_locked: ({ retryAt }) =>
    `After five wrong codes, entry is locked ${formatUntil(retryAt)}.`,
  handover_own_purchase: 'This is your own purchase. Ask a colleague to handle it.',
  own_payment_refund: 'This is your own payment. Ask a colleague to refund it.',
  payer_account_deleted: 'This customer deleted their account, so the wallet can’t be refunded.',
  payment_already_refunded: 'This payment was already refunded.',
  refund_exceeds_payment: ({ amountPaise }) =>
    `You can refund at most ${formatRupees(amountPaise ?? 0)}.`,
  refund_window_closed: 'A payment can be refunded only on the day it was made.',
} satisfies ErrorTexts;
