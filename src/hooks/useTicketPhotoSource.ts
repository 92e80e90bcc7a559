import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';

import { useServices } from '@/providers/ServicesProvider';

/** The image source of an entry of a ticket's `photoUrls`, which needs the bearer token. */
export function useTicketPhotoSource(path: string): ImageSource {
  const { adapters, session } = useServices();
  const uri = adapters.network.apiUrl + path;
  const token = session.getToken();
  return useMemo(() => ({ uri, headers: { Authorization: `Bearer ${token}` } }), [uri, token]);
}
