import { randomInt, randomUUID } from 'node:crypto';

import { expect, type APIRequestContext } from '@playwright/test';

import type { SignInResult } from '@/api/schema';
import type { Drink } from '@/core/genres';

import { API_URL } from './settings';

interface AccountOptions {
  role?: 'customer' | 'staff' | 'admin';
  storeId?: string;
  balancePaise?: number;
  dob?: string;
  name?: string;
  phone?: string;
}

export type StockedDrink = Drink & { pricePaise: number; inStock?: boolean };

interface StoreOptions {
  name?: string;
  areaId?: string;
  lat?: number;
  lng?: number;
  affiliated?: boolean;
  items: StockedDrink[];
}

export interface CreatedStore {
  id: string;
  name: string;
  qrText: string;
  /** In the order of `items`. */
  productIds: string[];
}

export function createPhoneNumber(): string {
  return `+9197${String(randomInt(100_000_000)).padStart(8, '0')}`;
}

/** Sets up a test's own data on the real server, through the dev entry's routes and the API. */
export class Backend {
  constructor(private readonly request: APIRequestContext) {}

  /** Fails the test unless the response is a success. */
  async call(method: string, path: string, options: { as?: SignInResult; data?: object } = {}) {
    const response = await this.request.fetch(API_URL + path, {
      method,
      data: options.data,
      headers: {
        'Idempotency-Key': randomUUID(),
        ...(options.as && { Authorization: `Bearer ${options.as.token}` }),
      },
    });
    await expect(response).toBeOK();
    return response.status() === 204 ? undefined : response.json();
  }

  createAccount(data: AccountOptions = {}): Promise<SignInResult> {
    return this.call('POST', '/dev/accounts', { data });
  }

  /** By default in T. Nagar, affiliated and open at all hours. */
  createStore(data: StoreOptions): Promise<CreatedStore> {
    return this.call('POST', '/dev/stores', { data });
  }

  /** The messages that `phone` has received, newest first. */
  async listSms(phone: string): Promise<{ text: string }[]> {
    return (await this.call('GET', `/dev/sms?phone=${encodeURIComponent(phone)}`)).items;
  }

  /** Waits until `phone` has received `count` messages and returns the newest. */
  async waitForSms(phone: string, count = 1): Promise<string> {
    await expect.poll(async () => (await this.listSms(phone)).length).toBeGreaterThanOrEqual(count);
    return (await this.listSms(phone))[0]?.text ?? '';
  }
}
