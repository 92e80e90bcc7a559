import type { Problem } from '@/api/schema';

/** Failures that the app detects itself. */
export type ClientErrorCode =
  'unreachable' | 'timeout' | 'payment_not_made' | 'payment_unconfirmed';

export type ErrorCode = Problem['code'] | ClientErrorCode;

export class ApiError extends Error {
  override name = 'ApiError';

  constructor(
    readonly code: ErrorCode,
    /** The server's problem document; absent when there was no response. */
    readonly problem?: Problem,
  ) {
    super(`API request failed with code ${code}.`);
  }
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** True when the server decided against the request, so it certainly had no effect. */
export function isRefusal(error: unknown): boolean {
  const hasProblem = error instanceof ApiError && error.problem !== undefined;
  return hasProblem && !hasErrorCode(error, 'internal_error', 'service_unavailable');
}
