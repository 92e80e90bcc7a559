import { skipToken, useIsMutating, useMutation, useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useRef } from 'react';
import { z } from 'zod';

import { ApiError, hasErrorCode, isRefusal } from '@/api/ApiError';
import type { ApiRequest } from '@/api/client';
import type { PaymentAttempt, PaymentKind } from '@/api/schema';
import { useConnectivityStatus } from '@/hooks/useConnectivity';
import { useStoredValue } from '@/hooks/useStoredValue';
import { commonText } from '@/i18n/common';
import { useServices } from '@/providers/ServicesProvider';
import { playHaptic } from '@/services/haptics';
import type { StoredValue, StoredValues } from '@/services/storedValues';

const PAYMENT_MUTATION_KEY = ['payment'];
const SETTLE_INTERVAL_MS = 3_000;

/** A payment that was sent and whose outcome the app does not know yet. */
const PENDING_ATTEMPT: StoredValue<PaymentAttempt | null> = {
  key: 'account:payment-attempt',
  schema: z
    .object({ kind: z.enum(['order', 'gift', 'scanpay', 'topup']), key: z.string() })
    .nullable(),
  initialValue: null,
};

/** The id of what the attempt created, or null if no money moved. Both are final. */
async function settleAttempt(api: ApiRequest, attempt: PaymentAttempt): Promise<string | null> {
  return (await api('post', '/payment-attempts/settle', { body: attempt })).resourceId;
}

/**
 * A failed write must not turn a known outcome into an error. The value in memory is cleared
 * anyway, and the one left on disk settles to the same outcome after a restart.
 */
function clearAttempt(storedValues: StoredValues): Promise<void> {
  return storedValues.setValue(PENDING_ATTEMPT, null).catch(() => undefined);
}

/**
 * A payment that happens at most once. Its result is the id of the order, gift, payment or
 * top-up. If the response is lost, it asks the server what happened; if that fails too, it throws
 * `payment_unconfirmed` and `usePaymentRecovery` takes over. The recovery also reports the outcome
 * if the calling component unmounts before the response arrives.
 */
export function usePayment<Input>(
  kind: PaymentKind,
  sendPayment: (input: Input, header: { 'Idempotency-Key': string }) => Promise<{ id: string }>,
) {
  const { api, connectivity, queryClient, storedValues } = useServices();
  const [storedAttempt] = useStoredValue(PENDING_ATTEMPT);
  const runningPaymentRef = useRef<Promise<string> | null>(null);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  async function sendAttempt(input: Input): Promise<string> {
    if (storedValues.getValue(PENDING_ATTEMPT)) throw new ApiError('payment_unconfirmed');
    if (!connectivity.getState().hasNetwork) throw new ApiError('payment_not_made');
    const attempt = { kind, key: randomUUID() };
    await storedValues.setValue(PENDING_ATTEMPT, attempt);
    let resourceId: string | null;
    try {
      resourceId = (await sendPayment(input, { 'Idempotency-Key': attempt.key })).id;
    } catch (error) {
      if (isRefusal(error)) {
        if (isMountedRef.current) await clearAttempt(storedValues);
        throw error;
      }
      resourceId = await settleAttempt(api, attempt).catch(() => {
        throw new ApiError('payment_unconfirmed');
      });
    }
    if (isMountedRef.current) await clearAttempt(storedValues);
    if (resourceId === null) throw new ApiError('payment_not_made');
    return resourceId;
  }

  /** The mutation reports only its latest call, so a double press shares the first one's result. */
  function payOnce(input: Input): Promise<string> {
    runningPaymentRef.current ??= sendAttempt(input).finally(() => {
      runningPaymentRef.current = null;
    });
    return runningPaymentRef.current;
  }

  const mutation = useMutation({
    mutationKey: PAYMENT_MUTATION_KEY,
    mutationFn: payOnce,
    onSuccess: () => playHaptic('success'),
    onError: () => playHaptic('error'),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: ['wallet'] }),
  });

  // "Don't pay again" is no longer true once `usePaymentRecovery` has reported the outcome.
  const { error, reset } = mutation;
  useEffect(() => {
    if (storedAttempt === null && hasErrorCode(error, 'payment_unconfirmed')) reset();
  }, [error, reset, storedAttempt]);

  return mutation;
}

/** The stored attempt, unless its request is still running. */
function useUnconfirmedAttempt(): PaymentAttempt | null {
  const [attempt] = useStoredValue(PENDING_ATTEMPT);
  return useIsMutating({ mutationKey: PAYMENT_MUTATION_KEY }) > 0 ? null : attempt;
}

/** Why paying, gifting and topping up are disabled right now, if they are. */
export function usePaymentDisabledReason(): string | undefined {
  const status = useConnectivityStatus();
  const attempt = useUnconfirmedAttempt();
  if (attempt) return commonText.checkingPayment;
  return status === 'online' ? undefined : commonText.paymentNeedsConnection[status];
}

/** Finds out what became of a payment whose response was lost, also after a restart. */
export function usePaymentRecovery(
  onSettled: (kind: PaymentKind, resourceId: string | null) => void,
): void {
  const { api, queryClient, storedValues } = useServices();
  const attempt = useUnconfirmedAttempt();
  const { data: outcome } = useQuery({
    queryKey: ['payment-attempt', attempt?.key],
    queryFn: attempt
      ? async () => ({ kind: attempt.kind, resourceId: await settleAttempt(api, attempt) })
      : skipToken,
    refetchInterval: SETTLE_INTERVAL_MS,
  });
  const reportOutcome = useEffectEvent(onSettled);

  useEffect(() => {
    if (!outcome) return;
    reportOutcome(outcome.kind, outcome.resourceId);
    void clearAttempt(storedValues);
    void queryClient.invalidateQueries();
  }, [outcome, queryClient, storedValues]);
}
