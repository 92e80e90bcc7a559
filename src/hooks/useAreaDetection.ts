import { useMutation } from '@tanstack/react-query';

import type { AreaResolution } from '@/api/schema';
import { usePermission } from '@/hooks/usePermission';
import { useServices } from '@/providers/ServicesProvider';
import { locateUser } from '@/services/locateUser';

/** Finds the user's area from the device location, asking for it first, or else the network city. */
export function useAreaDetection() {
  const { adapters, api } = useServices();
  const permission = usePermission('location');
  return useMutation({
    async mutationFn(): Promise<AreaResolution> {
      await permission.request();
      const point = await locateUser(adapters.location);
      return api('get', '/areas/resolve', { params: { query: { ...point } } });
    },
  });
}
