export const MAX_PAUSE_DAY_COUNT = 30;

const HOUR_MS = 60 * 60_000;
const QUARTER_HOUR_MS = HOUR_MS / 4;

export type PauseEndProblem = 'past' | 'tooLate';

/** The first quarter of an hour that is at least `hourCount` hours after `now`. */
export function computePauseEnd(now: number, hourCount: number): string {
  const quarterCount = Math.ceil((now + hourCount * HOUR_MS) / QUARTER_HOUR_MS);
  return new Date(quarterCount * QUARTER_HOUR_MS).toISOString();
}

export function findPauseEndProblem(endsAt: string, now: number): PauseEndProblem | null {
  const durationMs = Date.parse(endsAt) - now;
  if (durationMs <= 0) return 'past';
  return durationMs > MAX_PAUSE_DAY_COUNT * 24 * HOUR_MS ? 'tooLate' : null;
}
