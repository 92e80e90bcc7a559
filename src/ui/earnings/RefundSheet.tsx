import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import type { StorePaymentView } from '@/api/schema';
import { formatRupees } from '@/core/money';
import { usePaymentRefund } from '@/hooks/useStorePayments';
import { earningsText } from '@/i18n/earnings';
import { usePrompts } from '@/providers/PromptsContext';
import { Button } from '@/ui/components/Button';
import { RowCard } from '@/ui/components/Card';
import { ErrorNotice } from '@/ui/components/Notice';
import { SegmentedControl } from '@/ui/components/SegmentedControl';
import { Sheet } from '@/ui/components/Sheet';
import { Typography } from '@/ui/components/Typography';
import { StorePaymentRow } from '@/ui/earnings/StorePaymentRow';
import { createAmountSchema } from '@/ui/forms/fieldSchemas';
import { AmountField } from '@/ui/forms/FormField';

const text = earningsText.refund;
const MIN_REFUND_PAISE = 1;

const EXTENTS = [
  { value: 'full', label: text.full },
  { value: 'part', label: text.part },
] as const;

interface RefundSheetProps {
  storeId: string;
  payment: StorePaymentView;
  onClose: () => void;
}

export function RefundSheet({ storeId, payment, onClose }: RefundSheetProps) {
  const { confirmAction, showToast } = usePrompts();
  const refund = usePaymentRefund(storeId, payment.id);
  const [extent, setExtent] = useState<'full' | 'part'>('full');
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(
      z.object({ amount: createAmountSchema(payment.amountPaise, MIN_REFUND_PAISE) }),
    ),
    defaultValues: { amount: '' },
  });

  async function refundAmount(amountPaise: number): Promise<void> {
    const amount = formatRupees(amountPaise);
    if (!(await confirmAction(text.confirmation(amount, payment.reference)))) return;
    refund.mutate(amountPaise, {
      onSuccess() {
        showToast(text.done(amount));
        onClose();
      },
    });
  }

  return (
    <Sheet
      title={text.title}
      onClose={onClose}
      isBusy={refund.isPending}
      hasUnsavedInput={formState.isDirty}
    >
      <RowCard>
        <StorePaymentRow payment={payment} />
      </RowCard>
      <SegmentedControl options={EXTENTS} value={extent} onChange={setExtent} />
      {extent === 'part' && <AmountField control={control} name="amount" label={text.amount} />}
      <Typography variant="detail" color="textSecondary">
        {text.explanation}
      </Typography>
      <ErrorNotice error={refund.error} />
      <Button
        label={text.submit}
        isBusy={refund.isPending}
        onPress={
          extent === 'full'
            ? () => refundAmount(payment.amountPaise)
            : handleSubmit(({ amount }) => refundAmount(amount))
        }
      />
    </Sheet>
  );
}
