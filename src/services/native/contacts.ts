import { Contact, ContactField, getPermissionsAsync, requestPermissionsAsync } from 'expo-contacts';

import type { ContactsAdapter } from '@/services/adapters';
import { createPermissionAdapter } from '@/services/native/permissions';

export const contactsAdapter: ContactsAdapter = {
  permission: createPermissionAdapter(getPermissionsAsync, requestPermissionsAsync),
  async listContacts() {
    const contacts = await Contact.getAllDetails([ContactField.FULL_NAME, ContactField.PHONES]);
    return contacts.map(({ id, fullName, phones }) => ({
      id,
      name: fullName || null,
      phoneNumbers: (phones ?? []).flatMap(({ number }) => number || []),
    }));
  },
};
