import type { Point } from '@/core/geography';
import type { LocationAdapter } from '@/services/adapters';

const LOCATION_TIMEOUT_MS = 8_000;

/** The current point, else the last known one; null without permission or a position. */
export async function locateUser(location: LocationAdapter): Promise<Point | null> {
  if ((await location.permission.getState()) !== 'granted') return null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<null>((resolve) => {
    timer = setTimeout(() => resolve(null), LOCATION_TIMEOUT_MS);
  });
  const point = await Promise.race([location.getCurrentPoint().catch(() => null), timeout]);
  clearTimeout(timer);
  return point ?? location.getLastKnownPoint().catch(() => null);
}
