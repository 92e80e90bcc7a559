const AMOUNT_PATTERN = /^(?:₹|rs\.?)?\s*(\d+|\d{1,3}(?:,\d{2,3})*,\d{3})(?:\.(\d{0,2}))?(?:\/-)?$/i;

/** Indian grouping, with paise only when there are some: ₹1,20,000 and ₹99.50. */
export function formatRupees(amountPaise: number): string {
  const magnitude = Math.abs(amountPaise);
  const rupees = String(Math.floor(magnitude / 100)).replace(/(\d)(?=(\d\d)*\d{3}$)/g, '$1,');
  const paise = magnitude % 100 === 0 ? '' : `.${String(magnitude % 100).padStart(2, '0')}`;
  return `${amountPaise < 0 ? '−' : ''}₹${rupees}${paise}`;
}

export function formatSignedRupees(amountPaise: number): string {
  return `${amountPaise > 0 ? '+' : ''}${formatRupees(amountPaise)}`;
}

/** The text that an amount field starts with. */
export function formatAmountInput(amountPaise: number): string {
  return formatRupees(amountPaise).replace(/[₹,]/g, '');
}

/** Exact paise of a typed amount; null if it is malformed or ambiguous, such as "12,50". */
export function parseRupees(text: string): number | null {
  const [, rupees, paise = ''] = AMOUNT_PATTERN.exec(text.trim()) ?? [];
  if (rupees === undefined) return null;
  const amountPaise = Number(rupees.replaceAll(',', '') + paise.padEnd(2, '0'));
  return Number.isSafeInteger(amountPaise) ? amountPaise : null;
}
