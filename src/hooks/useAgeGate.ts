import { z } from 'zod';

import { useNow } from '@/hooks/useNow';
import { useStoredValue } from '@/hooks/useStoredValue';
import type { StoredValue } from '@/services/storedValues';

export const AGE_BLOCK_DURATION_MS = 24 * 60 * 60_000;

export interface AgeBlock {
  minAge: number;
  areaName: string;
  endsAt: number;
}

const AGE_BLOCK: StoredValue<AgeBlock | null> = {
  key: 'device:age-block',
  schema: z.object({ minAge: z.number(), areaName: z.string(), endsAt: z.number() }).nullable(),
  initialValue: null,
};

/** The running 24-hour block of this device, if any. */
export function useAgeBlock() {
  const [block, setBlock] = useStoredValue(AGE_BLOCK);
  const now = useNow();
  return [block && block.endsAt > now ? block : null, setBlock] as const;
}
