import { z } from 'zod';

import { useStoredValue } from '@/hooks/useStoredValue';
import type { StoredValue } from '@/services/storedValues';

const MAX_SEARCH_COUNT = 6;

const RECENT_SEARCHES: StoredValue<string[]> = {
  key: 'account:recent-searches',
  schema: z.array(z.string()),
  initialValue: [],
};

/** Newest first, each once. */
export function useRecentSearches() {
  const [searches, setSearches] = useStoredValue(RECENT_SEARCHES);

  function addSearch(typedText: string): void {
    const text = typedText.trim();
    if (text === '') return;
    const otherSearches = searches.filter((other) => other.toLowerCase() !== text.toLowerCase());
    void setSearches([text, ...otherSearches].slice(0, MAX_SEARCH_COUNT));
  }

  return { searches, addSearch, clearSearches: () => void setSearches([]) };
}
