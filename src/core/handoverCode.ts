/** 6 characters for a pickup and 8 for a gift, from an alphabet without 0, O, 1, I and L. */
const CODE_PATTERN = /^([2-9A-HJKMNP-Z]{6}|[2-9A-HJKMNP-Z]{8})$/;

/**
 * The code in typed or scanned `text`, or null if it cannot be one. Such text is never sent, so it
 * does not count towards the store's lock.
 */
export function parseHandoverCode(text: string): string | null {
  const code = text.replace(/[\s-]/g, '').toUpperCase();
  return CODE_PATTERN.test(code) ? code : null;
}
