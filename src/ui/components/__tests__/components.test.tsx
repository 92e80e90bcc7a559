import { act, render, screen } from '@testing-library/react-native';

import { Button } from '@/ui/components/Button';
import { RowPlaceholders } from '@/ui/components/RowPlaceholders';
import { Timeline } from '@/ui/components/Timeline';
import { LIGHT_COLORS } from '@/ui/theme/tokens';

jest.unmock('@/hooks/useHasElapsed');
jest.useFakeTimers();

it.each([
  [179, 0],
  [180, 1],
])('after %d ms shows %d loading placeholder', (elapsedMs, expectedCount) => {
  render(<RowPlaceholders />);

  act(() => jest.advanceTimersByTime(elapsedMs));

  expect(screen.queryAllByLabelText('Loading')).toHaveLength(expectedCount);
});

it('keeps the time of a timeline step on one line', () => {
  render(<Timeline steps={[{ label: 'Paid', at: '2027-01-11T03:19:00Z' }]} />);

  expect(screen.getByText(/8:49\u00A0am$/, { normalizer: (text) => text })).toBeOnTheScreen();
});

it('keeps the label of a disabled text button readable', () => {
  render(<Button variant="text" label="Resend in 27 s" isDisabled onPress={jest.fn()} />);

  expect(screen.getByRole('button')).not.toHaveStyle({ opacity: 0.4 });
  expect(screen.getByText('Resend in 27 s')).toHaveStyle({ color: LIGHT_COLORS.textSecondary });
});
