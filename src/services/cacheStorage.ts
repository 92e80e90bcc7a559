import { z } from 'zod';

import type { StorageAdapter } from '@/services/adapters';
import type { StoredValue, StoredValues } from '@/services/storedValues';

export const CACHE_KEY_PREFIX = 'cache';

/** Android's AsyncStorage fails on a row above about 2 MB. */
const MAX_ENTRY_BYTES = 1_500_000;

interface Partition {
  maxBytes: number;
  maxEntryCount: number;
}

// An entry evicts only others of its partition, so browsing never costs a pickup or gift code.
// Together the partitions stay well below the 6 MB that Android's AsyncStorage holds.
const CATALOGUES: Partition = { maxBytes: 2_200_000, maxEntryCount: 50 };
const CODES: Partition = { maxBytes: 600_000, maxEntryCount: 200 };
const HOME: Partition = { maxBytes: 1_000_000, maxEntryCount: 30 };
const SEARCHES: Partition = { maxBytes: 200_000, maxEntryCount: 30 };
const OTHER_QUERIES: Partition = { maxBytes: 500_000, maxEntryCount: 150 };

/** By the first element of a query key. */
const PARTITIONS: Record<string, Partition> = {
  catalogue: CATALOGUES,
  orders: CODES,
  gifts: CODES,
  search: SEARCHES,
  areas: HOME,
  stores: HOME,
  'store-pins': HOME,
};

/** The key and size of each entry, least recently used first. */
const CACHE_INDEX: StoredValue<[string, number][]> = {
  key: 'account:cache-index',
  schema: z.array(z.tuple([z.string(), z.number()])),
  initialValue: [],
};

/** `key` is the prefix and a query key as JSON, such as `cache-["orders","open"]`. */
function getPartition(key: string): Partition {
  const [, resourceName = ''] = key.split('"');
  return PARTITIONS[resourceName] ?? OTHER_QUERIES;
}

/** The least recently used keys of `partition` that exceed its limits. */
function findExcessKeys(index: Map<string, number>, partition: Partition): string[] {
  const newestFirst = [...index].filter(([key]) => getPartition(key) === partition).reverse();
  const excessKeys = [];
  let totalBytes = 0;
  for (const [recencyRank, [key, sizeBytes]] of newestFirst.entries()) {
    totalBytes += sizeBytes;
    if (totalBytes > partition.maxBytes || recencyRank >= partition.maxEntryCount)
      excessKeys.push(key);
  }
  return excessKeys;
}

export async function clearCacheStorage(storage: StorageAdapter): Promise<void> {
  await removeEntriesExcept(storage, new Map());
}

async function removeEntriesExcept(storage: StorageAdapter, index: Map<string, number>) {
  const keys = (await storage.getAllKeys()).filter(
    (key) => key.startsWith(CACHE_KEY_PREFIX) && !index.has(key),
  );
  await Promise.all(keys.map((key) => storage.removeItem(key)));
}

/** Storage for cached queries that evicts the least recently used entries beyond its limits. */
export async function loadCacheStorage(storage: StorageAdapter, storedValues: StoredValues) {
  const readIndex = () => new Map(storedValues.getValue(CACHE_INDEX));

  async function saveIndex(index: Map<string, number>, removedKeys: string[]): Promise<void> {
    removedKeys.forEach((key) => index.delete(key));
    await Promise.all([
      storedValues.setValue(CACHE_INDEX, [...index]),
      ...removedKeys.map((key) => storage.removeItem(key)),
    ]);
  }

  function markAsUsed(key: string, sizeBytes: number): Promise<void> {
    const index = readIndex();
    index.delete(key);
    index.set(key, sizeBytes);
    return saveIndex(index, findExcessKeys(index, getPartition(key)));
  }

  function removeItem(key: string): Promise<void> {
    return saveIndex(readIndex(), [key]);
  }

  async function getItem(key: string): Promise<string | null> {
    const sizeBytes = readIndex().get(key);
    if (sizeBytes === undefined) return null;
    // A full disk fails the write of the index, which must not make the entry unreadable.
    markAsUsed(key, sizeBytes).catch(() => undefined);
    return storage.getItem(key);
  }

  async function setItem(key: string, value: string): Promise<void> {
    const sizeBytes = new TextEncoder().encode(value).length;
    if (sizeBytes > Math.min(MAX_ENTRY_BYTES, getPartition(key).maxBytes)) return removeItem(key);
    await Promise.all([markAsUsed(key, sizeBytes), storage.setItem(key, value)]);
  }

  // A corrupt index or an interrupted write leaves entries that nothing would evict.
  await removeEntriesExcept(storage, readIndex());

  return { getItem, setItem, removeItem };
}
