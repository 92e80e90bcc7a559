import { getOpenStatus } from '@/core/openStatus';

const MONDAY = { opensAt: '2027-01-11T12:00:00+05:30', closesAt: '2027-01-11T22:00:00+05:30' };
const TUESDAY = { opensAt: '2027-01-12T12:00:00+05:30', closesAt: '2027-01-12T22:00:00+05:30' };

function getStatusAt(time: string) {
  return getOpenStatus([MONDAY, TUESDAY], Date.parse(time));
}

it('is open from the opening time', () => {
  expect(getStatusAt(TUESDAY.opensAt)).toEqual({ isOpen: true, closesAt: TUESDAY.closesAt });
});

it('names the next opening from the closing time', () => {
  expect(getStatusAt(MONDAY.closesAt)).toEqual({ isOpen: false, opensAt: TUESDAY.opensAt });
});

it('knows no opening after the last interval', () => {
  expect(getStatusAt(TUESDAY.closesAt)).toEqual({ isOpen: false, opensAt: null });
});
