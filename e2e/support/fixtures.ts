import { test as baseTest } from '@playwright/test';

import { Backend } from './backend';
import { Phone } from './Phone';

interface Fixtures {
  backend: Backend;
  phone: Phone;
  /** For the other person in a test, such as the staff at the counter. */
  secondPhone: Phone;
}

/** Each test creates its own accounts and stores, so that tests run in parallel on one server. */
export const test = baseTest.extend<Fixtures>({
  backend: ({ request }, provide) => provide(new Backend(request)),
  phone: ({ page }, provide) => provide(new Phone(page)),
  async secondPhone({ browser }, provide) {
    const context = await browser.newContext();
    await provide(new Phone(await context.newPage()));
    await context.close();
  },
});

export { expect } from '@playwright/test';
