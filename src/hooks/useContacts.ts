import { useQuery } from '@tanstack/react-query';

import { indexContacts } from '@/core/contacts';
import { useAdapters } from '@/providers/ServicesProvider';

/** The address book, indexed for search. It needs the permission and stays in memory only. */
export function useContacts() {
  const { contacts } = useAdapters();
  return useQuery({
    queryKey: ['device', 'contacts'],
    queryFn: async () => indexContacts(await contacts.listContacts()),
    structuralSharing: false,
  });
}
