import type { ErrorCode } from '@/api/ApiError';
import type { Problem } from '@/api/schema';
import { formatNearbyTime } from '@/i18n/format';

export type ErrorText = string | ((problem: Partial<Problem>) => string);
export type ErrorTexts = Partial<Record<ErrorCode, ErrorText>>;

/** "until 6:42 pm", or "for now" without a time. */
export function formatUntil(time: string | null | undefined): string {
  return time ? `until ${formatNearbyTime(time)}` : 'for now';
}
