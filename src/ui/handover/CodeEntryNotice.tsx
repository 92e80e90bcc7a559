import Lock from 'lucide-react-native/icons/lock';

import { ApiError, hasErrorCode } from '@/api/ApiError';
import { formatNearbyTime } from '@/i18n/format';
import { handoverText as text } from '@/i18n/handover';
import { ErrorNotice, Notice } from '@/ui/components/Notice';

const MAX_ATTEMPTS_FOR_WARNING = 2;

interface CodeEntryNoticeProps {
  error: Error | null;
  lockEnd: string | null;
}

/** The store's lock, or why the last code was refused and how near the lock is. */
export function CodeEntryNotice({ error, lockEnd }: CodeEntryNoticeProps) {
  if (lockEnd)
    return <Notice tone="error" icon={Lock} {...text.locked(formatNearbyTime(lockEnd))} />;
  // The lock that this error reported has ended.
  if (hasErrorCode(error, 'handover_locked')) return null;
  const attemptCount = error instanceof ApiError ? error.problem?.remainingAttempts : null;
  return (
    <>
      <ErrorNotice error={error} />
      {attemptCount && attemptCount <= MAX_ATTEMPTS_FOR_WARNING ? (
        <Notice icon={Lock} title={text.remainingAttempts(attemptCount)} />
      ) : null}
    </>
  );
}
