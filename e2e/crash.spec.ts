import { expect, test } from './support/fixtures';

test('a start-up that fails to read storage offers a restart', async ({ phone }) => {
  await phone.page.addInitScript(() => {
    localStorage.setItem('device:unreadable', '1');
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      if (key !== 'device:unreadable') return getItem.call(this, key);
      Storage.prototype.getItem = getItem;
      throw new Error('Simulated storage failure.');
    };
  });
  await phone.launch();
  await expect(phone.page.getByText('Something went wrong')).toBeVisible();
  await phone.capture('shell/crash');

  await phone.page.getByRole('button', { name: 'Restart Pegwise' }).click();

  await expect(phone.page.getByText('Something went wrong')).toBeHidden();
  await expect(phone.page.getByRole('button', { name: 'Continue' })).toBeVisible();
});
