import { useEffect } from 'react';
import { z } from 'zod';

import { useStoredValue } from '@/hooks/useStoredValue';
import { useAdapters } from '@/providers/ServicesProvider';
import type { StoredValue } from '@/services/storedValues';

export const IS_MAP_TELEMETRY_ENABLED: StoredValue<boolean> = {
  key: 'device:is-map-telemetry-enabled',
  schema: z.boolean(),
  initialValue: false,
};

/** Applies the stored choice at start and on each change; the map SDK's own default is on. */
export function useMapTelemetrySync(): void {
  const { map } = useAdapters();
  const [isEnabled] = useStoredValue(IS_MAP_TELEMETRY_ENABLED);
  useEffect(() => {
    map.setTelemetryEnabled(isEnabled);
  }, [isEnabled, map]);
}
