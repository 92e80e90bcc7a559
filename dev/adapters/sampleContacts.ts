import type { PhoneContact } from '@/services/adapters';

/** Fictional contacts in the shapes that real address books have. */
export const SAMPLE_CONTACTS: PhoneContact[] = [
  { id: '1', name: 'Meera', phoneNumbers: ['098400 11223'] },
  { id: '2', name: 'Arjun', phoneNumbers: ['+91 98410 22334', '+91 73580 44556'] },
  { id: '3', name: 'Dentist', phoneNumbers: ['044 2434 1234'] },
  { id: '4', name: null, phoneNumbers: ['9884055667'] },
  { id: '5', name: 'Farah (London)', phoneNumbers: ['+44 7700 900123'] },
  { id: '6', name: 'கார்த்திக்', phoneNumbers: ['919791066778'] },
  { id: '7', name: 'Rohan', phoneNumbers: [] },
  { id: '8', name: 'Zoya', phoneNumbers: ['99620-77889'] },
];
