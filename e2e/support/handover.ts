import { expect } from '@playwright/test';

import type { Phone } from './Phone';

/** Types a pickup or gift code on the Counter, where staff start, and looks it up. */
export async function enterHandoverCode(phone: Phone, code: string): Promise<void> {
  await phone.getField('Pickup or gift code').fill(code);
  await phone.getButton('Look up').click();
}

/** Confirms the open handover sheet and waits until the server has recorded it. */
export async function confirmHandover(phone: Phone): Promise<void> {
  await phone.getButton('Hand over').click();
  await expect(phone.getText(/^(Order \d+|Gift) handed over$/)).toBeVisible();
}

export async function handOverByCode(phone: Phone, code: string): Promise<void> {
  await enterHandoverCode(phone, code);
  await confirmHandover(phone);
}
