import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import type { SignInResult, TicketView } from '@/api/schema';

import type { Backend } from './backend';
import type { Phone } from './Phone';
import { API_URL } from './settings';

export async function launchAsAdmin(phone: Phone, backend: Backend, url = '/'): Promise<void> {
  const account = await backend.createAccount({ role: 'admin', name: 'Anita Rao' });
  await phone.launch({ account, url });
}

export async function chooseChip(phone: Phone, name: string): Promise<void> {
  await phone.page.getByRole('checkbox', { name, exact: true }).click();
}

/** Opens a ticket through the API, which takes a multipart form. */
export async function openTicket(
  phone: Phone,
  customer: SignInResult,
  fields: { subject: string; text: string; kind?: 'overcharge'; orderId?: string },
): Promise<TicketView> {
  const response = await phone.page.request.post(`${API_URL}/tickets`, {
    headers: { Authorization: `Bearer ${customer.token}`, 'Idempotency-Key': randomUUID() },
    multipart: fields,
  });
  await expect(response).toBeOK();
  return response.json();
}
