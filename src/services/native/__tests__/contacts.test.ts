import { Contact, requestPermissionsAsync } from 'expo-contacts';

import { contactsAdapter } from '@/services/native/contacts';

jest.mock('expo-contacts', () => ({
  Contact: { getAllDetails: jest.fn() },
  ContactField: { FULL_NAME: 'fullName', PHONES: 'phones' },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));

const getAllDetails = jest.mocked(Contact.getAllDetails);

it('lists each number of a contact as it is saved', async () => {
  const phones = [{ number: '098765 43210' }, { number: '044 2434 1234' }];
  getAllDetails.mockResolvedValue([{ id: '1', fullName: 'Meera Iyer', phones }]);

  expect(await contactsAdapter.listContacts()).toEqual([
    { id: '1', name: 'Meera Iyer', phoneNumbers: ['098765 43210', '044 2434 1234'] },
  ]);
});

it.each([
  { fullName: null, phones: [] },
  { fullName: '', phones: [{ id: '7', label: 'home' }] },
  {},
])('accepts a contact without a name or number: %j', async (details) => {
  getAllDetails.mockResolvedValue([{ id: '1', ...details }]);

  expect(await contactsAdapter.listContacts()).toEqual([{ id: '1', name: null, phoneNumbers: [] }]);
});

it('reads only names and numbers', async () => {
  getAllDetails.mockResolvedValue([]);

  await contactsAdapter.listContacts();

  expect(getAllDetails).toHaveBeenLastCalledWith(['fullName', 'phones']);
});

it('rejects when the permission was withdrawn', async () => {
  getAllDetails.mockRejectedValue(new Error('Missing android.permission.READ_CONTACTS permission'));

  await expect(contactsAdapter.listContacts()).rejects.toThrow('READ_CONTACTS');
});

it('reports a refusal that can be asked again as denied', async () => {
  jest.mocked(requestPermissionsAsync).mockResolvedValue({ status: 'denied', canAskAgain: true });

  expect(await contactsAdapter.permission.request()).toBe('denied');
});
