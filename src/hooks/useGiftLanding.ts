import { getLinkingURL } from 'expo-linking';
import { router, useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { z } from 'zod';

import { findLandingGift } from '@/core/gifts';
import { flattenPages } from '@/hooks/pagination';
import { useReceivedGifts } from '@/hooks/useGifts';
import { useStoredValue } from '@/hooks/useStoredValue';
import type { StoredValue } from '@/services/storedValues';

export const HAS_CHECKED_GIFTS: StoredValue<boolean> = {
  key: 'account:has-checked-gifts',
  schema: z.boolean(),
  initialValue: false,
};

/**
 * Opens a waiting gift once after sign-in. It looks in the received list, because a link does not
 * survive an install from an app store. Loading that list also caches the codes for offline use.
 */
export function useGiftLanding(): void {
  const { data } = useReceivedGifts();
  const isFocused = useIsFocused();
  const [hasChecked, setHasChecked] = useStoredValue(HAS_CHECKED_GIFTS);

  useEffect(() => {
    if (hasChecked || !data) return;
    void setHasChecked(true);
    const gift = findLandingGift(flattenPages(data), getLinkingURL(), Date.now());
    if (gift && isFocused) router.push(`/gift/${gift.id}`);
  }, [data, hasChecked, isFocused, setHasChecked]);
}
