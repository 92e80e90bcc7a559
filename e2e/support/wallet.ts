import type { SignInResult } from '@/api/schema';

import type { Backend } from './backend';
import type { Phone } from './Phone';

/** Answers on the fake provider's page, which then closes. */
export async function answerPaymentPage(
  phone: Phone,
  answer: 'Succeed' | 'Stay pending' | 'Fail',
): Promise<void> {
  const frame = phone.page.getByTitle('Payment page');
  await frame.contentFrame().getByRole('button', { name: answer }).click();
  await frame.waitFor({ state: 'detached' });
}

export async function getBalancePaise(backend: Backend, account: SignInResult): Promise<number> {
  return (await backend.call('GET', '/wallet', { as: account })).balancePaise;
}

export function createPayeeStore(backend: Backend, affiliated = true) {
  return backend.createStore({ name: 'Panagal Park Wines', affiliated, items: [] });
}

/** Goes from any tab to the amount form of the store with `qrText`, and types `amount`. */
export async function enterScanAmount(phone: Phone, qrText: string, amount: string): Promise<void> {
  await phone.getButton('Scan & Pay').last().click();
  await phone.setDevice({ qrText });
  await phone.getField('Amount').fill(amount);
  await phone.setDevice({ qrText: null });
}

export async function confirmScanPayment(phone: Phone): Promise<void> {
  await phone.getButton(/^Pay ₹/).click();
  await phone.getButton('Confirm and pay').click();
}

/** A customer on the Wallet tab who has allowed the camera. */
export async function launchWallet(phone: Phone, backend: Backend, balancePaise: number) {
  const account = await backend.createAccount({ balancePaise });
  await phone.launch({ account, url: '/wallet', device: { cameraPermission: 'granted' } });
  return account;
}
