import type { Page } from '@playwright/test';

import type { SignInResult } from '@/api/schema';

import { DEVICE_STORAGE_KEY, type DeviceState } from '../../dev/adapters/device';
import { CHENNAI } from '../../dev/fake-server/fixtures';
import { captureVariants } from './capture';
import { API_URL, IS_CAPTURING } from './settings';

interface LaunchOptions {
  /** Without an account the app starts as a fresh install. */
  account?: SignInResult;
  url?: string;
  device?: Partial<DeviceState>;
  /** Stored values by key, such as `account:cart`. */
  storedValues?: Record<string, unknown>;
}

/** The preview in one browser context. Locators find only what is visible. */
export class Phone {
  constructor(readonly page: Page) {}

  async launch({ account, url = '/', device, storedValues }: LaunchOptions = {}): Promise<void> {
    const state = { apiUrl: API_URL, locationPermission: 'granted', ...device };
    const values = {
      [DEVICE_STORAGE_KEY]: { state, version: 0 },
      ...(account && { 'account:user': account.user, 'device:area': CHENNAI }),
      ...storedValues,
    };
    await this.page.addInitScript(
      ({ deviceKey, values, token }) => {
        // A reload is a restart of the app, which keeps what the phone has stored.
        if (window !== window.top || localStorage.getItem(deviceKey)) return;
        for (const [key, value] of Object.entries(values)) {
          localStorage.setItem(key, JSON.stringify(value));
        }
        if (token) localStorage.setItem('session-token', token);
      },
      { deviceKey: DEVICE_STORAGE_KEY, values, token: account?.token },
    );
    await this.page.goto(url);
  }

  async restart(url = '/'): Promise<void> {
    await this.page.goto(url);
  }

  async setDevice(changes: Partial<DeviceState>): Promise<void> {
    await this.page.evaluate(
      ({ key, changes }) => {
        const stored = JSON.parse(localStorage.getItem(key) ?? '');
        Object.assign(stored.state, changes);
        localStorage.setItem(key, JSON.stringify(stored));
        window.dispatchEvent(new StorageEvent('storage', { key }));
      },
      { key: DEVICE_STORAGE_KEY, changes },
    );
  }

  getDevice(): Promise<DeviceState> {
    return this.page.evaluate(
      (key) => JSON.parse(localStorage.getItem(key) ?? '').state,
      DEVICE_STORAGE_KEY,
    );
  }

  /** Sends the app to the background and back, as a visit to Settings does. */
  async returnToForeground(): Promise<void> {
    for (const visibilityState of ['hidden', 'visible']) {
      await this.page.evaluate((value) => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      }, visibilityState);
    }
  }

  getText(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(name: string) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  /** Saves the screen as screenshots/<name>.<variant>.png during `npm run capture:screenshots`. */
  async capture(name: string): Promise<void> {
    if (IS_CAPTURING) await captureVariants(this.page, name);
  }
}
