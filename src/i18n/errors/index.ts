import { ApiError, isRefusal, type ErrorCode } from '@/api/ApiError';
import { ADMIN_ERRORS } from '@/i18n/errors/admin';
import { GENERAL_ERRORS } from '@/i18n/errors/general';
import { GIFT_ERRORS } from '@/i18n/errors/gifts';
import { HANDOVER_ERRORS } from '@/i18n/errors/handover';
import { ORDER_ERRORS } from '@/i18n/errors/orders';
import { STOCK_ERRORS } from '@/i18n/errors/stock';
import { SUPPORT_ERRORS } from '@/i18n/errors/support';
import type { ErrorText } from '@/i18n/errors/types';
import { WALLET_ERRORS } from '@/i18n/errors/wallet';

const UNKNOWN_ERROR = 'Something went wrong. Please try again.';

/** A code that the server adds fails the type check until it has a text. */
const ERROR_TEXTS: Record<ErrorCode, ErrorText> = {
  ...GENERAL_ERRORS,
  ...WALLET_ERRORS,
  ...ORDER_ERRORS,
  ...GIFT_ERRORS,
  ...HANDOVER_ERRORS,
  ...STOCK_ERRORS,
  ...ADMIN_ERRORS,
  ...SUPPORT_ERRORS,
};

/** The one place where an error becomes words for the user. */
export function getErrorText(error: unknown): string {
  // A newer server can send a code that this release does not know.
  if (!(error instanceof ApiError) || !(error.code in ERROR_TEXTS)) return UNKNOWN_ERROR;
  const text = ERROR_TEXTS[error.code];
  return typeof text === 'string' ? text : text(error.problem ?? {});
}

/** For a failed payment: the text always says whether money moved. */
export function getPaymentErrorText(error: unknown): string {
  const text = getErrorText(error);
  return isRefusal(error) ? `${text} No money was taken.` : text;
}
