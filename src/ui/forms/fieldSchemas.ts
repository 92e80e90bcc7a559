import { z } from 'zod';

import { formatRupees, parseRupees } from '@/core/money';
import { parseMobileNumber } from '@/core/phone';
import { commonText } from '@/i18n/common';
import { GENERAL_ERRORS } from '@/i18n/errors/general';

const text = commonText.fields;

export function createOptionalTextSchema(maxLength: number) {
  return z.string().trim().max(maxLength, text.tooLong(maxLength));
}

export function createRequiredTextSchema(maxLength: number) {
  return createOptionalTextSchema(maxLength).min(1, text.required);
}

/** Typed rupees to exact paise. */
export function createAmountSchema(maxPaise: number, minPaise = 100) {
  return z
    .string()
    .transform(parseRupees)
    .pipe(
      z
        .number(text.amountInvalid)
        .min(minPaise, text.amountTooLow(formatRupees(minPaise)))
        .max(maxPaise, text.amountTooHigh(formatRupees(maxPaise))),
    );
}

/** A typed mobile number to E.164. */
export const phoneSchema = z.string().transform((input, context) => {
  const result = parseMobileNumber(input);
  if ('phone' in result) return result.phone;
  context.addIssue(GENERAL_ERRORS[result.problem]);
  return z.NEVER;
});
