import type { ZodType } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { StorageAdapter } from '@/services/adapters';

/** A small value that survives a restart. `account` values are erased at sign-out. */
export interface StoredValue<Value> {
  key: `device:${string}` | `account:${string}`;
  schema: ZodType<Value>;
  initialValue: Value;
}

export type StoredValues = Awaited<ReturnType<typeof loadStoredValues>>;

function decodeValue<Value>(definition: StoredValue<Value>, json: string | undefined): Value {
  try {
    return json === undefined ? definition.initialValue : definition.schema.parse(JSON.parse(json));
  } catch {
    return definition.initialValue;
  }
}

/** Reads every stored value once, so that screens can read them synchronously. */
export async function loadStoredValues(storage: StorageAdapter) {
  const keys = (await storage.getAllKeys()).filter((key) => /^(device|account):/.test(key));
  const entries = await Promise.all(
    keys.map(async (key) => [key, (await storage.getItem(key)) ?? undefined] as const),
  );
  const jsonStore = createStore<Record<string, string | undefined>>(() =>
    Object.fromEntries(entries),
  );
  // Returning the same object for the same JSON keeps React from rendering again.
  const decodedValues = new Map<string, { json: string | undefined; value: unknown }>();

  function getValue<Value>(definition: StoredValue<Value>): Value {
    const json = jsonStore.getState()[definition.key];
    let decoded = decodedValues.get(definition.key);
    if (!decoded || decoded.json !== json) {
      decoded = { json, value: decodeValue(definition, json) };
      decodedValues.set(definition.key, decoded);
    }
    return decoded.value as Value;
  }

  /** Readers see the value at once; the promise resolves when it is on disk. */
  async function setValue<Value>(definition: StoredValue<Value>, value: Value): Promise<void> {
    const json = JSON.stringify(value);
    jsonStore.setState({ [definition.key]: json });
    await storage.setItem(definition.key, json);
  }

  async function clearAccountValues(): Promise<void> {
    const keys = Object.keys(jsonStore.getState()).filter((key) => key.startsWith('account:'));
    jsonStore.setState(Object.fromEntries(keys.map((key) => [key, undefined])));
    await Promise.all(keys.map((key) => storage.removeItem(key)));
  }

  return { getValue, setValue, clearAccountValues, subscribe: jsonStore.subscribe };
}
