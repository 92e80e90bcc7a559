import type { PermissionResponse } from 'expo';

import type { PermissionAdapter, PermissionState } from '@/services/adapters';

function getPermissionState({ status, canAskAgain }: PermissionResponse): PermissionState {
  return status === 'denied' && !canAskAgain ? 'blocked' : status;
}

export function createPermissionAdapter(
  getPermission: () => Promise<PermissionResponse>,
  requestPermission: () => Promise<PermissionResponse>,
): PermissionAdapter {
  return {
    getState: async () => getPermissionState(await getPermission()),
    request: async () => getPermissionState(await requestPermission()),
  };
}
