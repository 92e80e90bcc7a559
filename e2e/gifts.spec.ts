import { createPhoneNumber, type Backend } from './support/backend';
import { expect, test } from './support/fixtures';
import { RETURNING_USER_VALUES, sendGift } from './support/gifts';
import { handOverByCode } from './support/handover';
import { passAgeGate, requestSignInCode } from './support/onboarding';
import { Phone } from './support/Phone';
import { BENGALURU, createUniqueName } from './support/testData';
import { answerPaymentPage, getBalancePaise } from './support/wallet';

const PRICE_PAISE = 164_000;
const BALANCE_PAISE = 500_000;

async function setUpSender(backend: Backend, balancePaise = BALANCE_PAISE) {
  const name = `Shiraz ${createUniqueName()}`;
  const drink = { name, genre: 'wine', volumeMl: 750, pricePaise: PRICE_PAISE } as const;
  const store = await backend.createStore({ items: [drink] });
  const sender = await backend.createAccount({ balancePaise });
  const productId = store.productIds[0] ?? '';
  const recipientStepUrl = `/gift/new?productId=${productId}&storeId=${store.id}`;
  return { drink, store, sender, productId, recipientStepUrl };
}

async function setUpGift(backend: Backend) {
  const { sender, productId } = await setUpSender(backend);
  const recipient = await backend.createAccount();
  const gift = await sendGift(backend, sender, { productId, recipientPhone: recipient.user.phone });
  return { sender, recipient, gift, url: `/gift/${gift.id}` };
}

async function enterRecipient(phone: Phone, phoneNumber: string): Promise<void> {
  await phone.getField('Friend’s mobile number').fill(phoneNumber);
  await phone.getButton('Continue').click();
}

async function openReview(phone: Phone): Promise<void> {
  await phone.getField('Your name').fill('Arjun');
  await phone.getButton('Review gift').click();
}

test('Acceptance check 8, gift round trip: a new number signs up, redeems, and the sender sees it', async ({
  phone,
  secondPhone,
  browser,
  backend,
}) => {
  const { drink, store, sender } = await setUpSender(backend);
  const recipientPhone = createPhoneNumber();
  const contacts = [{ id: '1', name: 'Meera', phoneNumbers: [recipientPhone] }];
  await phone.launch({ account: sender, url: '/gifts', device: { contacts } });
  await phone.getButton('Send a gift').click();
  await phone.getField('Search drinks').fill(drink.name);
  await phone.getText(drink.name).click();
  await phone.getText('Any store in Chennai').click();
  await phone.getButton('Allow contacts').click();
  await phone.getText('Meera').click();
  await phone.getField('Message (optional)').fill('Happy birthday, Meera!');
  await openReview(phone);
  await phone.getButton('Pay ₹1,640 and send').click();
  await expect(phone.getText('Gift sent')).toBeVisible();
  await expect(phone.getText(/^SMS sent to/)).toBeVisible();

  const smsText = await backend.waitForSms(recipientPhone);
  expect(smsText).toContain('Arjun sent you a Pegwise gift');
  const giftId = smsText.split('/g/')[1];
  await secondPhone.launch({ url: `/gift/${giftId}`, device: { point: BENGALURU } });
  await expect(secondPhone.getText('We’re expanding soon')).toBeVisible();
  await secondPhone.getText('Chennai').click();
  await passAgeGate(secondPhone);
  await requestSignInCode(secondPhone, recipientPhone);
  await expect(secondPhone.getText('“Happy birthday, Meera!”')).toBeVisible();
  const code = await secondPhone.page.getByTestId('code-plate').innerText();

  const staffPhone = new Phone(await browser.newPage());
  const staff = await backend.createAccount({ role: 'staff', storeId: store.id });
  await staffPhone.launch({ account: staff });
  await handOverByCode(staffPhone, code);
  await staffPhone.page.close();

  await expect(secondPhone.getText('You collected this gift')).toBeVisible();
  await expect(phone.getText('Gift redeemed')).toBeVisible();
  await phone.capture('gifts/sent-redeemed');
  await secondPhone.capture('gifts/received-redeemed');
});

test('a recipient who installs without the link lands on the gift', async ({ phone, backend }) => {
  const { sender, productId } = await setUpSender(backend);
  const recipientPhone = createPhoneNumber();
  await sendGift(backend, sender, { productId, recipientPhone });

  await phone.launch();
  await passAgeGate(phone);
  await requestSignInCode(phone, recipientPhone);

  await expect(phone.getText('Arjun sent you')).toBeVisible();
});

test('refusing contacts leads to typing the number', async ({ phone, backend }) => {
  const { sender, recipientStepUrl } = await setUpSender(backend);
  await phone.launch({
    account: sender,
    url: recipientStepUrl,
    device: { promptAnswer: 'denied' },
  });

  await phone.getButton('Allow contacts').click();
  await expect(phone.getText('Contacts access is off, so type their number.')).toBeVisible();
  await phone.capture('gifts/contacts-refused');
  await enterRecipient(phone, createPhoneNumber());
  await openReview(phone);
  await phone.getButton('Pay ₹1,640 and send').click();

  await expect(phone.getText('Gift sent')).toBeVisible();
});

test('the sender’s own number is refused', async ({ phone, backend }) => {
  const { sender, recipientStepUrl } = await setUpSender(backend);
  await phone.launch({ account: sender, url: recipientStepUrl });
  await phone.getButton('Enter a number').click();

  await enterRecipient(phone, sender.user.phone.replace('+91', '0'));

  await expect(phone.getText('That’s your own number. Choose someone else.')).toBeVisible();
  await phone.capture('gifts/own-number');
});

test('a short balance is topped up and the gift is then sent', async ({ phone, backend }) => {
  const { sender, recipientStepUrl } = await setUpSender(backend, 100_000);
  await phone.launch({ account: sender, url: recipientStepUrl });
  await phone.getButton('Enter a number').click();
  await enterRecipient(phone, createPhoneNumber());
  await openReview(phone);

  await phone.getButton('Top up ₹640 and continue').click();
  await phone.getButton('Add ₹640').click();
  await answerPaymentPage(phone, 'Succeed');
  await phone.getButton('Done').click();
  await phone.getButton('Pay ₹1,640 and send').click();

  await expect(phone.getText('Gift sent')).toBeVisible();
});

test('a changed price is shown before any money moves', async ({ phone, backend }) => {
  const { drink, sender, recipientStepUrl } = await setUpSender(backend);
  await phone.launch({ account: sender, url: recipientStepUrl });
  await phone.getButton('Enter a number').click();
  await enterRecipient(phone, createPhoneNumber());
  await openReview(phone);
  await expect(phone.getButton('Pay ₹1,640 and send')).toBeEnabled();
  await backend.createStore({ items: [{ ...drink, pricePaise: 170_000 }] });

  await phone.getButton('Pay ₹1,640 and send').click();

  await expect(phone.getText('The price is now ₹1,700. No money was taken.')).toBeVisible();
  await expect(phone.getButton('Pay ₹1,700 and send')).toBeEnabled();
  await phone.capture('gifts/price-changed');
});

test('a lost payment response ends on the sent gift after one debit', async ({
  phone,
  backend,
}) => {
  const { sender, recipientStepUrl } = await setUpSender(backend);
  await phone.launch({ account: sender, url: recipientStepUrl });
  await phone.getButton('Enter a number').click();
  await enterRecipient(phone, createPhoneNumber());
  await openReview(phone);
  await expect(phone.getButton('Pay ₹1,640 and send')).toBeEnabled();

  await phone.setDevice({ network: 'responses-lost' });
  await phone.getButton('Pay ₹1,640 and send').click();
  await expect(phone.getText(/^Checking whether your last payment/)).toBeVisible();
  await phone.setDevice({ network: 'online' });

  await expect(phone.getText('Gift sent')).toBeVisible();
  expect(await getBalancePaise(backend, sender)).toBe(BALANCE_PAISE - PRICE_PAISE);
});

test('declining a gift refunds the sender', async ({ phone, secondPhone, backend }) => {
  const { sender, recipient, url } = await setUpGift(backend);
  await secondPhone.launch({ account: sender, url });
  await phone.launch({ account: recipient, url });

  await phone.getButton('Decline gift').click();
  await phone.getButton('Decline').click();

  await expect(phone.getText('You declined this gift')).toBeVisible();
  await expect(secondPhone.getText('₹1,640 is back in your wallet.')).toBeVisible();
  await phone.capture('gifts/received-declined');
  await secondPhone.capture('gifts/sent-declined');
});

test('a gift expires after 30 days and is refunded', async ({ phone, secondPhone, backend }) => {
  const { sender, recipient, gift, url } = await setUpGift(backend);
  await secondPhone.launch({ account: sender, url });
  await phone.launch({ account: recipient, url });
  await expect(phone.getText('Gift code')).toBeVisible();

  await backend.call('POST', `/dev/gifts/${gift.id}/backdate`, { data: { hours: 30 * 24 + 1 } });

  await expect(phone.getText('This gift has expired')).toBeVisible();
  await expect(secondPhone.getText('₹1,640 is back in your wallet.')).toBeVisible();
  await phone.capture('gifts/received-expired');
  await secondPhone.capture('gifts/sent-expired');
});

test('the code is readable offline after a restart, though only the list was seen', async ({
  phone,
  backend,
}) => {
  const { recipient, url } = await setUpGift(backend);
  const { code } = await backend.call('GET', url.replace('gift', 'gifts'), { as: recipient });
  await phone.launch({ account: recipient, url: '/gifts', storedValues: RETURNING_USER_VALUES });
  await expect(phone.getText(/From Arjun/)).toBeVisible();

  await phone.setDevice({ network: 'offline' });
  await phone.restart('/gifts');
  await phone.getText(/From Arjun/).click();

  await expect(phone.getText(`${code.slice(0, 4)} ${code.slice(4)}`)).toBeVisible();
  await phone.capture('gifts/received-offline');
});
