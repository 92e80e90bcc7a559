import { createPhoneNumber } from './support/backend';
import { expect, test } from './support/fixtures';
import { passAgeGate, requestSignInCode } from './support/onboarding';
import { BENGALURU } from './support/testData';

const ACTIVE_AREA_NAMES = [
  ...['Chandigarh', 'Chennai', 'Coimbatore', 'Erode', 'Goa'],
  ...['Mahe', 'Nilgiris', 'Puducherry', 'Tiruppur', 'Vijayawada'],
];

test('Acceptance check 1, age block: a 19-year-old in Chennai is blocked', async ({ phone }) => {
  await phone.launch({ device: { locationPermission: 'undetermined' } });
  await expect(phone.getText('Where are you?')).toBeVisible();
  await phone.capture('onboarding/location');
  await phone.getButton('Use my location').click();
  await expect(phone.getText('When were you born?')).toBeVisible();
  await phone.capture('onboarding/birth-date');

  await passAgeGate(phone, 19);

  await expect(phone.getText('You must be 21 or older to use Pegwise in Chennai.')).toBeVisible();
  await phone.capture('onboarding/age-block');
});

test('Acceptance check 2, inactive area: the ten active areas are listed', async ({ phone }) => {
  await phone.launch({ device: { point: BENGALURU } });

  await expect(phone.getText('We’re expanding soon')).toBeVisible();
  await phone.capture('onboarding/expanding-soon');
  for (const name of ACTIVE_AREA_NAMES) await phone.getText(name).scrollIntoViewIfNeeded();
  await expect(phone.getText('Available in 10 areas')).toBeAttached();
});

test('Acceptance check 3, sign-in: the correct code opens Home', async ({ phone }) => {
  await phone.launch();
  await passAgeGate(phone);
  await expect(phone.getText('What’s your number?')).toBeVisible();
  await phone.capture('onboarding/phone-number');

  await requestSignInCode(phone, createPhoneNumber());

  await expect(phone.page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
});

test('Acceptance check 3, sign-in: three wrong codes say "Try again later"', async ({
  phone,
  backend,
}) => {
  const phoneNumber = createPhoneNumber();
  await phone.launch({ device: { readsSms: false } });
  await passAgeGate(phone);
  await requestSignInCode(phone, phoneNumber);
  const firstDigit = Number((await backend.waitForSms(phoneNumber))[0]);

  for (const [index, message] of [/2 tries left/, /1 try left/, /Try again later/].entries()) {
    await phone.getField('6-digit code').fill(`${(firstDigit + 1) % 10}0000${index}`);
    await expect(phone.getText(message)).toBeVisible();
  }
  await phone.capture('onboarding/code-locked');
});

test('a location request that never returns leads to the area list', async ({ phone }) => {
  await phone.launch({ device: { point: null } });

  await expect(phone.getText(/couldn’t tell where you are/)).toBeVisible();
  await phone.capture('onboarding/areas');
});
