import { z } from 'zod';

import type { StorageAdapter } from '@/services/adapters';
import type { StoredValue, StoredValues } from '@/services/storedValues';

export const CACHE_KEY_PREFIX = 'cache';

// Android's AsyncStorage fails on a row above about 2 MB and holds 6 MB in all.
const MAX_ENTRY_BYTES = 1_500_000;
const MAX_TOTAL_BYTES = 3_500_000;
const MAX_ENTRY_COUNT = 200;

/** The key and size of each entry, least recently used first. */
const CACHE_INDEX: StoredValue<[string, number][]> = {
  key: 'account:cache-index',
  schema: z.array(z.tuple([z.string(), z.number()])),
  initialValue: [],
};

/** Storage for cached queries that evicts the least recently used entries beyond its limits. */
export function createCacheStorage(storage: StorageAdapter, storedValues: StoredValues) {
  const readIndex = () => new Map(storedValues.getValue(CACHE_INDEX));

  async function markAsUsed(key: string, sizeBytes: number): Promise<void> {
    const index = readIndex();
    index.delete(key);
    index.set(key, sizeBytes);
    let totalBytes = [...index.values()].reduce((total, size) => total + size, 0);
    const evictedKeys = [];
    for (const [oldestKey, size] of index) {
      if (totalBytes <= MAX_TOTAL_BYTES && index.size <= MAX_ENTRY_COUNT) break;
      index.delete(oldestKey);
      evictedKeys.push(oldestKey);
      totalBytes -= size;
    }
    await Promise.all([
      storedValues.setValue(CACHE_INDEX, [...index]),
      ...evictedKeys.map((evictedKey) => storage.removeItem(evictedKey)),
    ]);
  }

  async function getItem(key: string): Promise<string | null> {
    const sizeBytes = readIndex().get(key);
    if (sizeBytes === undefined) return null;
    const [value] = await Promise.all([storage.getItem(key), markAsUsed(key, sizeBytes)]);
    return value;
  }

  async function setItem(key: string, value: string): Promise<void> {
    const sizeBytes = new TextEncoder().encode(value).length;
    if (sizeBytes > MAX_ENTRY_BYTES) return storage.removeItem(key);
    await Promise.all([markAsUsed(key, sizeBytes), storage.setItem(key, value)]);
  }

  async function clear(): Promise<void> {
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(CACHE_KEY_PREFIX));
    await Promise.all(keys.map((key) => storage.removeItem(key)));
  }

  return { getItem, setItem, removeItem: (key: string) => storage.removeItem(key), clear };
}
