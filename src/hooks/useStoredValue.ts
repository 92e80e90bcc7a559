import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from '@/providers/ServicesProvider';
import type { StoredValue } from '@/services/storedValues';

/** Like useState, for a value that is shared by all screens and survives a restart. */
export function useStoredValue<Value>(definition: StoredValue<Value>) {
  const { storedValues } = useServices();
  const value = useSyncExternalStore(storedValues.subscribe, () =>
    storedValues.getValue(definition),
  );
  const setValue = useCallback(
    (newValue: Value) => storedValues.setValue(definition, newValue),
    [storedValues, definition],
  );
  return [value, setValue] as const;
}
