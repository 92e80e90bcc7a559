import { act, screen } from '@testing-library/react-native';

import { createTestPhone } from '@/testing/createTestPhone';
import { pressButton } from '@/testing/interactions';
import { launchApp } from '@/testing/renderApp';

afterEach(() => jest.useRealTimers());

it('offers a retry when a request takes over 10 s', async () => {
  jest.useFakeTimers();
  const phone = createTestPhone();
  const slowFetch = jest
    .spyOn(phone.adapters.network, 'fetch')
    .mockImplementation(
      ({ signal }) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
    );
  await launchApp(phone, '/areas');

  await act(() => jest.advanceTimersByTimeAsync(9_900));
  expect(screen.queryByText(/taking too long/)).toBeNull();
  await act(() => jest.advanceTimersByTimeAsync(200));
  expect(screen.getByText(/taking too long/)).toBeOnTheScreen();

  slowFetch.mockRestore();
  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: /Chennai/ })).toBeOnTheScreen();
});
