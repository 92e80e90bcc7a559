import { expect, test } from './support/fixtures';

test('the account of an admin with a long name', async ({ phone, backend }) => {
  const name = 'Venkatanarasimha Rajuvaripeta Subramaniam Krishnamurthy Iyer';
  const account = await backend.createAccount({ role: 'admin', name });
  await phone.launch({ account, url: '/account' });
  await expect(phone.getButton('Switch to shopping')).toBeVisible();
  await phone.capture('account/admin');

  await phone.getText(/^Pegwise \d/).scrollIntoViewIfNeeded();
  await phone.capture('account/settings');
});

test('the privacy notice', async ({ phone, backend }) => {
  await phone.launch({ account: await backend.createAccount(), url: '/privacy' });
  await expect(phone.getText('What we know about you')).toBeVisible();
  await phone.capture('account/privacy');
});
