import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useAdapters } from '@/providers/ServicesProvider';
import type { PermissionState } from '@/services/adapters';

/** `state` is read again on each return to the foreground, so a change in Settings applies. */
export function usePermission(name: 'location' | 'camera' | 'contacts') {
  const { permission } = useAdapters()[name];
  const queryClient = useQueryClient();
  const queryKey = ['device', 'permission', name];
  const { data: state } = useQuery({
    queryKey,
    queryFn: () => permission.getState(),
    staleTime: 0,
  });

  async function request(): Promise<PermissionState> {
    const newState = await permission.request();
    queryClient.setQueryData(queryKey, newState);
    return newState;
  }

  return { state, request };
}
