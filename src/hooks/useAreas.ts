import { useQuery } from '@tanstack/react-query';
import { z } from 'zod';

import type { AreaView } from '@/api/schema';
import { useStoredValue } from '@/hooks/useStoredValue';
import { useApi } from '@/providers/ServicesProvider';
import type { StoredValue } from '@/services/storedValues';

export type SelectedArea = Pick<AreaView, 'id' | 'name' | 'minAge' | 'lat' | 'lng'>;

export const SELECTED_AREA: StoredValue<SelectedArea | null> = {
  key: 'device:area',
  schema: z
    .object({
      id: z.string(),
      name: z.string(),
      minAge: z.number(),
      lat: z.number(),
      lng: z.number(),
    })
    .nullable(),
  initialValue: null,
};

export function useAreas() {
  const api = useApi();
  return useQuery({
    queryKey: ['areas'],
    queryFn: async () => (await api('get', '/areas')).items,
    meta: { persist: true },
  });
}

/** The area that the user browses. The gate sets it before sign-in. */
export function useArea(): SelectedArea {
  const [area] = useStoredValue(SELECTED_AREA);
  if (!area) throw new Error('useArea was called before an area was selected.');
  return area;
}
