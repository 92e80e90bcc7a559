export interface OpenInterval {
  opensAt: string;
  closesAt: string;
}

export type OpenStatus =
  | { isOpen: true; closesAt: string }
  /** `opensAt` is null when no opening is known. */
  | { isOpen: false; opensAt: string | null };

/** Compares the server's sorted intervals with the clock, so it stays right offline. */
export function getOpenStatus(intervals: readonly OpenInterval[], now: number): OpenStatus {
  const interval = intervals.find(({ closesAt }) => Date.parse(closesAt) > now);
  if (interval && Date.parse(interval.opensAt) <= now) {
    return { isOpen: true, closesAt: interval.closesAt };
  }
  return { isOpen: false, opensAt: interval?.opensAt ?? null };
}
