import { parsePhoneNumberFromString, type MetadataJson } from 'libphonenumber-js/core';

import indiaMetadata from '@/core/phoneMetadata.json';

export type PhoneProblem = 'phone_invalid' | 'phone_foreign' | 'phone_landline';

// Indian mobile numbers start with 6 to 9; any other ten digits are an area code and a landline.
const LANDLINE_PATTERN = /^[1-5]\d{9}$/;
// The metadata covers only India, so another country's number does not parse.
const FOREIGN_PATTERN = /^(\+|00)(?!91)[1-9]\d{3}/;

/** Reads an Indian mobile number in any common spelling and returns it in E.164. */
export function parseMobileNumber(text: string): { phone: string } | { problem: PhoneProblem } {
  const number = parsePhoneNumberFromString(text, 'IN', indiaMetadata as MetadataJson);
  if (!number) {
    const isForeign = FOREIGN_PATTERN.test(text.replace(/[^\d+]/g, ''));
    return { problem: isForeign ? 'phone_foreign' : 'phone_invalid' };
  }
  if (number.isValid()) return { phone: number.number };
  const isLandline = LANDLINE_PATTERN.test(number.nationalNumber.replace(/^0/, ''));
  return { problem: isLandline ? 'phone_landline' : 'phone_invalid' };
}

export function formatPhone(phone: string): string {
  return phone.replace(/^\+91(\d{5})(\d{5})$/, '+91\u00A0$1\u00A0$2');
}
