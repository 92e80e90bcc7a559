import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';

export type PhoneProblem = 'phone_invalid' | 'phone_foreign' | 'phone_landline';

// Indian mobile numbers start with 6 to 9; any other ten digits are an area code and a landline.
const LANDLINE_PATTERN = /^[1-5]\d{9}$/;

/** Reads an Indian mobile number in any common spelling and returns it in E.164. */
export function parseMobileNumber(text: string): { phone: string } | { problem: PhoneProblem } {
  const number = parsePhoneNumberFromString(text, 'IN');
  if (!number) return { problem: 'phone_invalid' };
  if (number.countryCallingCode !== '91') return { problem: 'phone_foreign' };
  if (number.isValid()) return { phone: number.number };
  const isLandline = LANDLINE_PATTERN.test(number.nationalNumber.replace(/^0/, ''));
  return { problem: isLandline ? 'phone_landline' : 'phone_invalid' };
}

export function formatPhone(phone: string): string {
  return phone.replace(/^\+91(\d{5})(\d{5})$/, '+91\u00A0$1\u00A0$2');
}
