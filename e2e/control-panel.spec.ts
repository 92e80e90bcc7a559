import { expect, test } from './support/fixtures';

test('the control panel takes the app beside it offline', async ({ phone, page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await phone.launch();
  const app = page.frameLocator('iframe');
  await expect(app.getByText('When were you born?')).toBeVisible();

  await page.getByLabel('Network').selectOption('Offline');

  await expect(app.getByText('You’re offline')).toBeVisible();
});
