import { formatUntil, type ErrorTexts } from '@/i18n/errors/types';
import { formatCount } from '@/i18n/format';

export const GENERAL_ERRORS = {
  unreachable: 'Can’t reach Pegwise. Check your connection and try again.',
  timeout: 'This is taking too long. Check your connection and try again.',
  internal_error: 'Something went wrong on our side. Please try again.',
  service_unavailable: 'Pegwise is busy right now. Please try again in a moment.',
  invalid_request: 'Something in this form isn’t right. Check it and try again.',
  method_not_allowed: 'Update Pegwise to do this.',
  body_too_large: 'That’s too large to send.',
  not_found: 'We couldn’t find that. It may have been removed.',
  forbidden: 'Your account can’t do this.',
  unauthenticated: 'Please sign in again.',
  rate_limited: ({ retryAt }) => `Too many requests. Please wait ${formatUntil(retryAt)}.`,

  phone_invalid: 'Enter a 10-digit Indian mobile number.',
  phone_foreign: 'Pegwise works with Indian (+91) mobile numbers only.',
  phone_landline: 'That’s a landline. Enter a mobile number that can get an SMS.',
  code_wrong: ({ remainingAttempts }) =>
    `That code isn’t right. ${formatCount(remainingAttempts ?? 0, 'try', 'tries')} left.`,
  code_expired: 'That code has expired. Ask for a new one.',
  code_locked: ({ retryAt }) =>
    `Try again later. After three wrong codes, this number is locked ${formatUntil(retryAt)}.`,
  resend_too_soon: 'We just sent a code. Wait a few seconds before asking for another.',

  age_blocked: ({ minAge }) => `You must be ${minAge} or older to sign up.`,
  under_age: ({ minAge }) => `The legal age in this area is ${minAge}.`,
  area_inactive: 'Pegwise is paused in this area. Your orders and gifts can still be collected.',
  area_closed: ({ reason, retryAt }) =>
    `${reason}: stores here are closed ${formatUntil(retryAt)}.`,
  store_not_affiliated: 'This store doesn’t take Pegwise payments. Pay at its counter instead.',
  saved_limit_reached: 'Your saved list is full. Remove something first.',
} satisfies ErrorTexts;
