import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import type { BankTransferRecord } from '@/api/schema';
import { formatRupees } from '@/core/money';
import { payoutText as text } from '@/i18n/admin/payouts';
import { FormSheet } from '@/ui/admin/shared/FormSheet';
import { RowCard } from '@/ui/components/Card';
import { ListRow, type ListRowProps } from '@/ui/components/ListRow';
import { Typography } from '@/ui/components/Typography';
import { createRequiredTextSchema } from '@/ui/forms/fieldSchemas';
import { FormField } from '@/ui/forms/FormField';

const transferSchema = z.object({ bankReference: createRequiredTextSchema(64) });

interface BankTransferSheetProps {
  title: string;
  payee: Pick<ListRowProps, 'title' | 'subtitle' | 'children'>;
  amountPaise: number;
  mutation: { isPending: boolean; error: unknown };
  onSubmit: (transfer: BankTransferRecord) => void;
  onClose: () => void;
}

/** Records a transfer that an admin has made at the bank. */
export function BankTransferSheet({ mutation, onSubmit, ...props }: BankTransferSheetProps) {
  const form = useForm({
    resolver: zodResolver(transferSchema),
    defaultValues: { bankReference: '' },
  });
  const amount = <Typography variant="amountLarge">{formatRupees(props.amountPaise)}</Typography>;
  return (
    <FormSheet
      title={props.title}
      submitLabel={text.markAsSent}
      onSubmit={form.handleSubmit((transfer) => onSubmit(transfer))}
      onClose={props.onClose}
      hasUnsavedInput={form.formState.isDirty}
      isBusy={mutation.isPending}
      error={mutation.error}
    >
      <RowCard>
        <ListRow {...props.payee} trailing={amount} />
      </RowCard>
      <FormField
        control={form.control}
        name="bankReference"
        label={text.bankReference}
        hint={text.bankReferenceHint}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </FormSheet>
  );
}
