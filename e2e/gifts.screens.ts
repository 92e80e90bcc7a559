import type { SignInResult } from '@/api/schema';

import { createPhoneNumber, type Backend } from './support/backend';
import { expect, test } from './support/fixtures';
import { RETURNING_USER_VALUES, sendGift } from './support/gifts';

const WINE_NAME = 'Sula Dindori Shiraz';
const MESSAGE = 'Congratulations on the new job! This one’s on me.';

async function findProductId(backend: Backend, as: SignInResult, name: string, areaId = 'chennai') {
  const path = `/search?areaId=${areaId}&q=${encodeURIComponent(name)}`;
  return (await backend.call('GET', path, { as })).items[0].productId as string;
}

test('sending from the Gifts tab', async ({ phone, backend }) => {
  const sender = await backend.createAccount({ balancePaise: 400_000 });
  await phone.launch({ account: sender, url: '/gifts' });
  await expect(phone.getText('No gifts yet')).toBeVisible();
  await phone.capture('gifts/tab-empty');
  await phone.getButton('Send a gift').click();
  await phone.getField('Search drinks').fill('Sula');
  await expect(phone.getText(WINE_NAME).first()).toBeVisible();
  await phone.capture('gifts/step-drink');
  await phone.getText('Change').click();
  await expect(phone.getText('Where is your friend?')).toBeVisible();
  await phone.capture('gifts/step-area');
  await phone.getButton('Close').click();
  await phone.getButton(/Sula Dindori Shiraz.*750 ml/).click();
  await expect(phone.getText('Or suggest a store')).toBeVisible();
  await phone.capture('gifts/step-store');
  await phone.getText('Any store in Chennai').click();
  await expect(phone.getText('Pick from your contacts')).toBeVisible();
  await phone.capture('gifts/step-contacts-permission');
  await phone.getButton('Allow contacts').click();
  await expect(phone.getText('Meera')).toBeVisible();
  await phone.capture('gifts/step-contacts');
  await phone.getText('Arjun').click();
  await expect(phone.getText('Which number?')).toBeVisible();
  await phone.capture('gifts/step-contact-numbers');
  await phone.getButton(/73580/).click();
  await phone.getField('Your name').fill('Meera');
  await phone.getField('Message (optional)').fill(MESSAGE);
  await phone.capture('gifts/step-message');
  await phone.getButton('Review gift').click();
  await phone.capture('gifts/step-review');
  await phone.getButton(/^Pay ₹/).click();
  await expect(phone.getText(/^SMS sent/)).toBeVisible();
  await phone.capture('gifts/sent');
  await phone.getButton('Done').click();
  await phone.page.getByRole('tab', { name: 'Sent' }).click();
  await expect(phone.getText(/To Arjun/)).toBeVisible();
  await phone.capture('gifts/tab-sent');
});

test('sending from a store with a short balance', async ({ phone, backend }) => {
  const sender = await backend.createAccount({ balancePaise: 5_000, name: 'Arjun' });
  const path = '/stores?areaId=chennai&affiliated=true&lat=13.0322&lng=80.2316';
  const [store] = (await backend.call('GET', path, { as: sender })).items;
  const device = { contactsPermission: 'blocked' } as const;
  await phone.launch({ account: sender, url: `/gift/new?storeId=${store.id}`, device });
  await expect(phone.getButton(/750 ml/).first()).toBeVisible();
  await phone.capture('gifts/step-store-drinks');
  await phone
    .getButton(/750 ml/)
    .first()
    .click();
  await phone.page.getByRole('tab', { name: 'Contacts' }).click();
  await phone.capture('gifts/step-contacts-blocked');
  await phone.getButton('Enter a number').click();
  await phone.getField('Friend’s mobile number').fill(createPhoneNumber());
  await phone.getButton('Continue').click();
  await phone.getButton('Review gift').click();
  await expect(phone.getButton(/^Top up ₹/)).toBeVisible();
  await phone.getText(/^Consumption of alcohol/).scrollIntoViewIfNeeded();
  await phone.capture('gifts/step-review-short');
});

test('received gifts', async ({ phone, backend }) => {
  const sender = await backend.createAccount({ balancePaise: 1_000_000 });
  const dob = `${new Date().getFullYear() - 23}-01-01`;
  const recipient = await backend.createAccount({ dob });
  const recipientPhone = recipient.user.phone;
  await sendGift(backend, sender, {
    productId: await findProductId(backend, sender, 'whisky', 'chandigarh'),
    areaId: 'chandigarh',
    recipientPhone,
    senderName: 'Lakshmi Narayanan Venkatasubramanian Tiruchirappalli Iyengar',
    message: `${MESSAGE} We should meet when you are in town next month, so keep an evening free for all of us.`,
  });
  const productId = await findProductId(backend, sender, `${WINE_NAME} 750`);
  await sendGift(backend, sender, { productId, recipientPhone, message: MESSAGE });

  await phone.launch({ account: recipient, url: '/gifts', storedValues: RETURNING_USER_VALUES });
  await expect(phone.getText(/From Arjun/)).toBeVisible();
  await phone.capture('gifts/tab-received');
  await phone.getText(/From Arjun/).click();
  await expect(phone.getText(/^Collect at/)).toBeVisible();
  await phone.capture('gifts/received');
  await phone.getButton('Back').click();
  await phone.getText(/From Lakshmi/).click();
  await expect(phone.getText('The legal age in Chandigarh is 25')).toBeVisible();
  await phone.capture('gifts/received-too-young');
});
