import { act, renderHook, waitFor } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';

import { usePaymentDisabledReason, usePaymentRecovery } from '@/hooks/usePayment';
import { usePayStore } from '@/hooks/useScanPay';
import { ServicesProvider } from '@/providers/ServicesProvider';
import { createServices } from '@/services/createServices';
import { createTestPhone, type TestPhone } from '@/testing/createTestPhone';

import { RECEIPT, STORE_QR_TEXT } from '../../../dev/fake-server/routes/wallet';

const REQUEST = { qrText: STORE_QR_TEXT, amountPaise: 32_000 };

async function renderPayment(phone: TestPhone) {
  const services = await createServices(phone.adapters);
  services.queryClient.setDefaultOptions({
    queries: { retry: false, gcTime: Infinity },
    mutations: { gcTime: Infinity },
  });
  const wrapper = ({ children }: PropsWithChildren) => (
    <ServicesProvider services={services}>{children}</ServicesProvider>
  );
  const { result, unmount } = renderHook(
    () => ({ payment: usePayStore(), disabledReason: usePaymentDisabledReason() }),
    { wrapper },
  );
  return {
    services,
    result,
    unmount,
    /** Resolves to the payment's id or its error code. */
    async sendPayment() {
      let outcome;
      await act(async () => {
        outcome = await result.current.payment.mutateAsync(REQUEST).catch((error) => error.code);
      });
      return outcome;
    },
    async recoverOutcome() {
      const onSettled = jest.fn();
      renderHook(() => usePaymentRecovery(onSettled), { wrapper });
      await waitFor(() => expect(onSettled).toHaveBeenCalledTimes(1));
      return onSettled.mock.calls[0];
    },
  };
}

function createPhoneThatSettlesTo(resourceId: string | null) {
  const phone = createTestPhone();
  phone.server.handle('post', '/payment-attempts/settle', () => ({ resourceId }));
  return phone;
}

const listPayments = (phone: TestPhone) => phone.server.getRequests('post', '/scanpay');

it('resolves to the id of the payment', async () => {
  const { sendPayment } = await renderPayment(createTestPhone());

  expect(await sendPayment()).toBe(RECEIPT.id);
});

it('has the idempotency key on disk when the request arrives', async () => {
  const phone = createTestPhone();
  let storedAttempt;
  phone.server.handle('post', '/scanpay', async () => {
    storedAttempt = await phone.adapters.storage.getItem('account:payment-attempt');
    return RECEIPT;
  });

  await (await renderPayment(phone)).sendPayment();

  expect(storedAttempt).toContain(listPayments(phone)[0]?.headers.get('Idempotency-Key'));
});

it('allows another payment after a refusal', async () => {
  const phone = createTestPhone();
  phone.server.refuse('post', '/scanpay', 409, 'insufficient_balance');
  const { sendPayment } = await renderPayment(phone);
  expect(await sendPayment()).toBe('insufficient_balance');

  phone.server.handle('post', '/scanpay', () => RECEIPT);

  expect(await sendPayment()).toBe(RECEIPT.id);
});

it.each([
  [RECEIPT.id, RECEIPT.id],
  [null, 'payment_not_made'],
])('after a server error, a settlement of %s gives %s', async (resourceId, expected) => {
  const phone = createPhoneThatSettlesTo(resourceId);
  phone.server.refuse('post', '/scanpay', 500, 'internal_error');

  expect(await (await renderPayment(phone)).sendPayment()).toBe(expected);
});

it('reports one payment to a double press', async () => {
  const phone = createTestPhone();
  const { result } = await renderPayment(phone);
  const onSuccess = jest.fn();

  await act(async () => {
    result.current.payment.mutate(REQUEST, { onSuccess });
    result.current.payment.mutate(REQUEST, { onSuccess });
  });

  await waitFor(() => expect(result.current.payment.data).toBe(RECEIPT.id));
  expect([listPayments(phone).length, onSuccess.mock.calls.length]).toEqual([1, 1]);
});

it('sends nothing without a network', async () => {
  const phone = createTestPhone();
  const { sendPayment, services } = await renderPayment(phone);
  act(() => services.connectivity.setState({ hasNetwork: false }));

  expect(await sendPayment()).toBe('payment_not_made');
  expect(phone.server.requests).toEqual([]);
});

it('sends nothing if the key cannot be stored', async () => {
  const phone = createTestPhone();
  const { sendPayment } = await renderPayment(phone);
  jest.spyOn(phone.adapters.storage, 'setItem').mockRejectedValue(new Error('Disk full.'));

  await sendPayment();

  expect(listPayments(phone)).toEqual([]);
});

it('succeeds although the key cannot be erased', async () => {
  const phone = createTestPhone();
  phone.server.handle('post', '/scanpay', () => {
    jest.spyOn(phone.adapters.storage, 'setItem').mockRejectedValue(new Error('Disk full.'));
    return RECEIPT;
  });

  expect(await (await renderPayment(phone)).sendPayment()).toBe(RECEIPT.id);
});

it('leaves the outcome to the recovery if the screen closes while paying', async () => {
  const phone = createPhoneThatSettlesTo(RECEIPT.id);
  const { unmount, recoverOutcome, result } = await renderPayment(phone);
  let respond = (_receipt: typeof RECEIPT) => {};
  phone.server.handle('post', '/scanpay', () => new Promise((resolve) => (respond = resolve)));
  act(() => result.current.payment.mutate(REQUEST));
  await waitFor(() => expect(listPayments(phone)).toHaveLength(1));

  unmount();
  respond(RECEIPT);

  expect(await recoverOutcome()).toEqual(['scanpay', RECEIPT.id]);
});

describe('when every response is lost', () => {
  async function loseResponses(resourceId: string | null) {
    const phone = createPhoneThatSettlesTo(resourceId);
    const app = await renderPayment(phone);
    phone.device.setState({ network: 'responses-lost' });
    expect(await app.sendPayment()).toBe('payment_unconfirmed');
    phone.device.setState({ network: 'online' });
    return { phone, ...app };
  }

  it('gives the reason why paying is disabled', async () => {
    const { result } = await loseResponses(RECEIPT.id);

    await waitFor(() => expect(result.current.disabledReason).toMatch(/^Checking whether/));
  });

  it('sends no second payment', async () => {
    const { phone, sendPayment } = await loseResponses(RECEIPT.id);

    await sendPayment();

    expect(listPayments(phone)).toHaveLength(1);
  });

  it('recovers the outcome after a restart', async () => {
    const { phone, unmount } = await loseResponses(RECEIPT.id);
    unmount();

    const { recoverOutcome } = await renderPayment(phone);

    expect(await recoverOutcome()).toEqual(['scanpay', RECEIPT.id]);
  });

  it('clears the error once it is known that no money moved', async () => {
    const { result, recoverOutcome } = await loseResponses(null);

    await recoverOutcome();

    await waitFor(() => expect(result.current.payment.error).toBeNull());
  });
});
