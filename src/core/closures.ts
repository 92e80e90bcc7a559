import { DAY_MS, getIndiaTime } from '@/core/calendar';

const NOTICE_PERIOD_MS = 7 * DAY_MS;

interface Period {
  startsAt: string;
  endsAt: string;
}

/** The first of the sorted `closures` that is running at `now` or starts within a week. */
export function findNextClosure<Closure extends Period>(
  closures: readonly Closure[],
  now: number,
): Closure | undefined {
  return closures.find(
    ({ startsAt, endsAt }) =>
      Date.parse(endsAt) > now && Date.parse(startsAt) <= now + NOTICE_PERIOD_MS,
  );
}

/** True for a period from one midnight in India to the next. */
export function isWholeDay({ startsAt, endsAt }: Period): boolean {
  const startsAtMidnight = getIndiaTime(startsAt).format('HH:mm') === '00:00';
  return startsAtMidnight && Date.parse(endsAt) - Date.parse(startsAt) === DAY_MS;
}
