import type { Phone } from './Phone';

export async function passAgeGate(phone: Phone, age = 30): Promise<void> {
  await phone.getField('Day').fill('01');
  await phone.getField('Month').fill('01');
  await phone.getField('Year').fill(String(new Date().getFullYear() - age));
  await phone.getButton('Continue').click();
  await phone.getButton('Yes, that’s right').click();
}

export async function requestSignInCode(phone: Phone, phoneNumber: string): Promise<void> {
  await phone.getField('Mobile number').fill(phoneNumber.replace('+91', ''));
  await phone.getButton('Send code').click();
}
