import { useState } from 'react';

import type { AdminTicketView } from '@/api/schema';
import { formatRupees } from '@/core/money';
import { useRecordWalletPayout } from '@/hooks/admin/useAdminTickets';
import { payoutText } from '@/i18n/admin/payouts';
import { formatPerson } from '@/i18n/admin/people';
import { adminTicketText as text } from '@/i18n/admin/tickets';
import { BankTransferSheet } from '@/ui/admin/shared/BankTransferSheet';
import { Button } from '@/ui/components/Button';

/** The payout closes the ticket, which unmounts this button and its sheet. */
export function WalletPayoutButton({ ticket }: { ticket: AdminTicketView }) {
  const [isOpen, setIsOpen] = useState(false);
  const recordPayout = useRecordWalletPayout(ticket.id);
  const amountPaise = ticket.customer.balancePaise;
  return (
    <>
      <Button
        label={text.returnBalance(formatRupees(amountPaise))}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BankTransferSheet
          title={payoutText.recordPayout}
          payee={{ title: formatPerson(ticket.customer), subtitle: text.returnDetail }}
          amountPaise={amountPaise}
          mutation={recordPayout}
          onSubmit={(transfer) => recordPayout.mutate({ ...transfer, amountPaise })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
