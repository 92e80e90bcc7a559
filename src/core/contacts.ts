import { parseMobileNumber } from '@/core/phone';

export interface Contact {
  id: string;
  name: string | null;
  phoneNumbers: string[];
}

export interface IndexedContact extends Contact {
  /** Empty for a contact without a name. */
  searchName: string;
  /** The digits of each number, separated by spaces. */
  searchDigits: string;
}

const NUMBER_QUERY_PATTERN = /^[\d\s()+-]+$/;
/** +91, a trunk zero, or a 91 that ten more digits follow. */
const DIALING_PREFIX_PATTERN = /^(\+91|91(?=\d{10}$))?0*/;

/** Lower case, without Latin accents. */
function normalizeName(name: string): string {
  return name
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim();
}

/** By code point, with unnamed contacts last; `localeCompare` is a native call on Hermes. */
function compareContacts(first: IndexedContact, second: IndexedContact): number {
  if (first.searchName === second.searchName) return 0;
  if (!first.searchName) return 1;
  if (!second.searchName) return -1;
  return first.searchName < second.searchName ? -1 : 1;
}

/** Sorts and normalises once, so that a keystroke costs only substring comparisons. */
export function indexContacts(contacts: Contact[]): IndexedContact[] {
  return contacts
    .map((contact) => ({
      ...contact,
      searchName: normalizeName(contact.name ?? ''),
      searchDigits: contact.phoneNumbers.map((number) => number.replace(/\D/g, '')).join(' '),
    }))
    .filter((contact) => contact.searchName || contact.searchDigits)
    .sort(compareContacts);
}

/** Matches every word of `query` in the name or, if `query` is a number, its digits. */
export function filterContacts(contacts: IndexedContact[], query: string): IndexedContact[] {
  if (NUMBER_QUERY_PATTERN.test(query)) {
    const digits = query
      .replace(/[^\d+]/g, '')
      .replace(DIALING_PREFIX_PATTERN, '')
      .replace(/\+/g, '');
    return contacts.filter((contact) => contact.searchDigits.includes(digits));
  }
  const words = normalizeName(query).split(/\s+/);
  return contacts.filter((contact) => words.every((word) => contact.searchName.includes(word)));
}

/** The contact's distinct Indian mobile numbers in E.164. Parsing is slow: call it per visible row. */
export function listMobileNumbers(contact: Contact): string[] {
  const results = contact.phoneNumbers.map(parseMobileNumber);
  return [...new Set(results.flatMap((result) => ('phone' in result ? [result.phone] : [])))];
}
