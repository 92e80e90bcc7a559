import { parseMobileNumber } from '@/core/phone';

it.each(['9876543210', '098765 43210', '+91 0 98765-43210', '919876543210'])(
  'reads %s as E.164',
  (text) => {
    expect(parseMobileNumber(text)).toEqual({ phone: '+919876543210' });
  },
);

it('keeps a number that starts with 91 whole', () => {
  expect(parseMobileNumber('9160912345')).toEqual({ phone: '+919160912345' });
});

it.each([
  ['044 2434 1234', 'phone_landline'],
  ['+44 7911 123456', 'phone_foreign'],
  ['98765', 'phone_invalid'],
])('refuses %s as %s', (text, problem) => {
  expect(parseMobileNumber(text)).toEqual({ problem });
});
