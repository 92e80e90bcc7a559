import { act, screen } from '@testing-library/react-native';

import { createTestPhone } from '@/testing/createTestPhone';
import { fillField, pressButton, pressControl } from '@/testing/interactions';
import { launchSignedIn } from '@/testing/renderApp';

import {
  ADMIN_TICKET,
  ADMIN_USER,
  AUDIT_ENTRY,
  STATEMENTS_CSV,
} from '../../../../dev/fake-server/adminFixtures';
import { createProblemResponse } from '../../../../dev/fake-server/FakeServer';
import { ADMIN, createTimestamp } from '../../../../dev/fake-server/fixtures';

const TICKET_URL = `/admin/ticket/${ADMIN_TICKET.id}`;
const USER_URL = `/admin/user/${ADMIN_USER.id}`;

let phone = createTestPhone(ADMIN);
beforeEach(() => {
  phone = createTestPhone(ADMIN);
});

async function recordTransfer(rowName: RegExp) {
  await pressButton(rowName);
  await fillField('Bank reference', 'UTR123');
  await pressButton('Mark as sent');
}

describe('tickets', () => {
  it('says when a status has no tickets', async () => {
    await launchSignedIn(phone, '/admin/tickets');

    await pressControl('tab', 'Closed');

    expect(await screen.findByText('No tickets here')).toBeOnTheScreen();
  });

  it('keeps a reply that fails offline', async () => {
    await launchSignedIn(phone, TICKET_URL);
    await fillField('Reply to the customer', 'We are on it.');
    await act(async () => phone.device.setState({ network: 'offline' }));

    await pressButton('Send reply');

    expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('We are on it.')).toBeOnTheScreen();
  });

  it('warns that closing discards an unsent reply', async () => {
    await launchSignedIn(phone, TICKET_URL);
    await fillField('Reply to the customer', 'We are on it.');

    await pressButton('Close ticket');

    expect(screen.getByText(/Your reply hasn’t been sent/)).toBeOnTheScreen();
  });

  it('records the displayed balance as the payout of a closed wallet', async () => {
    phone.server.handle('get', '/admin/tickets/{ticketId}', () => ({
      ...ADMIN_TICKET,
      kind: 'closed_wallet' as const,
    }));
    await launchSignedIn(phone, TICKET_URL);

    await recordTransfer(/Record return of ₹480/);

    expect(phone.server.getRequests('post', '/admin/tickets/{ticketId}/payout')).toMatchObject([
      { body: { bankReference: 'UTR123', amountPaise: 48_000 } },
    ]);
  });
});

describe('payouts', () => {
  it('moves a statement to Paid with its bank reference', async () => {
    await launchSignedIn(phone, '/admin/payouts');

    await recordTransfer(/Pondy Bazaar Cellars/);
    await screen.findByText('Payout recorded');
    await pressControl('tab', 'Paid');

    expect(await screen.findByText('14 entries · Ref. UTR123')).toBeOnTheScreen();
  });

  it('asks before a typed bank reference is discarded', async () => {
    await launchSignedIn(phone, '/admin/payouts');
    await pressButton(/Pondy Bazaar Cellars/);
    await fillField('Bank reference', 'UTR123');

    await pressButton('Close');

    expect(screen.getByText('Discard what you entered?')).toBeOnTheScreen();
  });

  it('explains a payout that another admin recorded first', async () => {
    const path = '/admin/statements/{statementId}/payout';
    phone.server.refuse('post', path, 409, 'statement_already_paid');
    await launchSignedIn(phone, '/admin/payouts');

    await recordTransfer(/Pondy Bazaar Cellars/);

    expect(await screen.findByText(/payout is already recorded/)).toBeOnTheScreen();
  });

  it('shares the exported file byte for byte', async () => {
    await launchSignedIn(phone, '/admin/payouts');

    await pressButton('Export statements');
    await pressButton('Share CSV file');

    const [{ content }] = phone.adapters.files.shareFile.mock.lastCall;
    expect([...content]).toEqual([...new TextEncoder().encode(STATEMENTS_CSV)]);
  });

  it('removes a refunded late top-up from the queue', async () => {
    await launchSignedIn(phone, '/admin/late-top-ups');

    await recordTransfer(/₹500/);

    await screen.findByText('Refund recorded');
    expect(await screen.findByText('Nothing to refund')).toBeOnTheScreen();
  });
});

describe('people', () => {
  it('says when a number has no account', async () => {
    await launchSignedIn(phone, '/admin/people');

    await fillField('Mobile number', '91609 12345');
    await pressButton('Find account');

    expect(await screen.findByText('No account with this number')).toBeOnTheScreen();
  });

  it('corrects a date of birth', async () => {
    await launchSignedIn(phone, USER_URL);
    await pressButton(/Date of birth/);

    await fillField('Year', '1989');
    await pressButton('Save');

    await screen.findByText('Date of birth corrected');
    expect(await screen.findByText(/^14 August 1989/)).toBeOnTheScreen();
  });

  it('offers no changes to a deleted account', async () => {
    const deletedUser = { ...ADMIN_USER, phone: null, dob: null, deletedAt: createTimestamp() };
    phone.server.handle('get', '/admin/users/{userId}', () => deletedUser);
    await launchSignedIn(phone, USER_URL);

    expect(await screen.findByText('Deleted account')).toBeOnTheScreen();
    expect(screen.queryByText('Date of birth')).toBeNull();
  });
});

describe('feedback and audit log', () => {
  it('lists the requested cities with their counts', async () => {
    await launchSignedIn(phone, '/admin/feedback');

    await pressControl('tab', 'Cities');

    expect(await screen.findByText('Bengaluru')).toBeOnTheScreen();
    expect(screen.getByText('12 requests')).toBeOnTheScreen();
  });

  it('says at the end of a list that its next page failed', async () => {
    phone.server.handle('get', '/admin/audit-entries', ({ query }) =>
      query.has('cursor')
        ? createProblemResponse(500, 'internal_error')
        : { items: [AUDIT_ENTRY], nextCursor: 'second-page' },
    );

    await launchSignedIn(phone, '/admin/audit');

    expect(await screen.findByRole('button', { name: /Couldn’t load the rest/ })).toBeOnTheScreen();
    expect(phone.server.getRequests('get', '/admin/audit-entries')).toHaveLength(2);
  });

  it('loads the audit log on retry', async () => {
    phone.server.refuse('get', '/admin/audit-entries', 500, 'internal_error');
    await launchSignedIn(phone, '/admin/audit');
    await screen.findByText('Couldn’t load this');
    phone.server.handle('get', '/admin/audit-entries', () => ({
      items: [AUDIT_ENTRY],
      nextCursor: null,
    }));

    await pressButton('Try again');

    expect(await screen.findByText(AUDIT_ENTRY.summary)).toBeOnTheScreen();
  });
});
