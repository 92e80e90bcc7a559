import { router, type Href } from 'expo-router';
import { z } from 'zod';

import type { UserView } from '@/api/schema';
import { useUser } from '@/hooks/useSession';
import { useStoredValue } from '@/hooks/useStoredValue';
import type { StoredValue } from '@/services/storedValues';

const IS_SHOPPING: StoredValue<boolean> = {
  key: 'account:is-shopping',
  schema: z.boolean(),
  initialValue: false,
};

function getWorkRoute({ role, storeId }: UserView): Href | null {
  if (role === 'admin') return '/admin';
  return role === 'staff' ? `/console/${storeId}` : null;
}

/** Staff and admins start in their own tabs and can switch to shopping and back. */
export function useWorkspace() {
  const workRoute = getWorkRoute(useUser());
  const [isShopping, setIsShopping] = useStoredValue(IS_SHOPPING);

  function switchWorkspace(toShopping: boolean): void {
    void setIsShopping(toShopping);
    if (router.canDismiss()) router.dismissAll();
    router.replace(toShopping || !workRoute ? '/' : workRoute);
  }

  return {
    /** Where to go instead of the customer's tabs; null for a customer or while shopping. */
    redirectRoute: isShopping ? null : workRoute,
    switchToShopping: () => switchWorkspace(true),
    switchToWork: () => switchWorkspace(false),
  };
}
