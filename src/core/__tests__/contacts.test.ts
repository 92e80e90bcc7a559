import { filterContacts, indexContacts, listMobileNumbers } from '@/core/contacts';

function createContact(name: string | null, ...phoneNumbers: string[]) {
  return { id: `${name}`, name, phoneNumbers };
}

const CONTACTS = indexContacts([
  createContact(null, '9884055667'),
  createContact('Zoë D’Souza', '099620-77889'),
  createContact('arjun Rao', '+91 98410 22334', '73580 44556'),
  createContact('கார்த்திக்', '919791066778'),
]);

function findNames(query: string) {
  return filterContacts(CONTACTS, query).map((contact) => contact.name);
}

describe('indexContacts', () => {
  it('sorts by name regardless of case, with unnamed contacts last', () => {
    expect(findNames('')).toEqual(['arjun Rao', 'Zoë D’Souza', 'கார்த்திக்', null]);
  });

  it('drops a contact that has neither a name nor a number', () => {
    expect(indexContacts([createContact(' ')])).toEqual([]);
  });
});

describe('filterContacts', () => {
  it.each([
    ['ZOE', 'Zoë D’Souza'],
    ['rao arj', 'arjun Rao'],
    ['கார்', 'கார்த்திக்'],
  ])('finds the name query %s', (query, expectedName) => {
    expect(findNames(query)).toEqual([expectedName]);
  });

  it.each(['73580 4', '+91 73580', '07358044556', '917358044556', '445-56'])(
    'finds a second number by the query %s',
    (query) => {
      expect(findNames(query)).toEqual(['arjun Rao']);
    },
  );

  it('does not match digits across two numbers', () => {
    expect(findNames('3347358')).toEqual([]);
  });
});

describe('listMobileNumbers', () => {
  it('leaves out landlines and foreign numbers', () => {
    const contact = createContact('Farah', '044 2434 1234', '+44 7700 900123', '98400 11223');
    expect(listMobileNumbers(contact)).toEqual(['+919840011223']);
  });

  it('counts two spellings of a number once', () => {
    const contact = createContact('Meera', '098400 11223', '+919840011223');
    expect(listMobileNumbers(contact)).toEqual(['+919840011223']);
  });
});
