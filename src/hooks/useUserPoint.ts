import { useQuery, useQueryClient, type Query } from '@tanstack/react-query';
import { useEffect } from 'react';
import { z } from 'zod';

import type { Point } from '@/core/geography';
import { usePermission } from '@/hooks/usePermission';
import { useStoredValue } from '@/hooks/useStoredValue';
import { useAdapters } from '@/providers/ServicesProvider';
import { locateUser } from '@/services/locateUser';
import type { StoredValue } from '@/services/storedValues';

/** About 50 m. A smaller move is GPS noise and refetches nothing. */
const MIN_MOVE_DEGREES = 0.0005;

export const USER_POINT: StoredValue<Point | null> = {
  key: 'account:point',
  schema: z.object({ lat: z.number(), lng: z.number() }).nullable(),
  initialValue: null,
};

/** Where the user last was; null without a location, and then no distances are shown. */
export function useUserPoint(): Point | null {
  return useStoredValue(USER_POINT)[0];
}

function hasMoved(from: Point | null, to: Point | null): boolean {
  if (!from || !to) return from !== to;
  return Math.hypot(from.lat - to.lat, from.lng - to.lng) >= MIN_MOVE_DEGREES;
}

/** Locates the user at start and on each return to the foreground. */
export function useUserPointRefresh(): void {
  const { location } = useAdapters();
  const queryClient = useQueryClient();
  const permission = usePermission('location');
  const [point, setPoint] = useStoredValue(USER_POINT);
  const { data: locatedPoint } = useQuery({
    queryKey: ['device', 'point', permission.state],
    queryFn: () => locateUser(location),
    enabled: permission.state !== undefined,
  });

  useEffect(() => {
    if (locatedPoint !== undefined && hasMoved(point, locatedPoint)) void setPoint(locatedPoint);
  }, [locatedPoint, point, setPoint]);

  useEffect(() => {
    // Without the cancellation, a first fetch that is in flight would keep the previous point.
    const filters = { predicate: (query: Query) => query.meta?.usesPoint === true };
    void queryClient.cancelQueries(filters).then(() => queryClient.invalidateQueries(filters));
  }, [point, queryClient]);
}
