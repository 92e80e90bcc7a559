import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useForm, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import { hasErrorCode } from '@/api/ApiError';
import type { PayeeStore } from '@/api/schema';
import { formatRupees, parseRupees } from '@/core/money';
import { MAX_AMOUNT_PAISE } from '@/core/wallet';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { usePayee, usePayStore } from '@/hooks/useScanPay';
import { tabText } from '@/i18n/navigation';
import { scanPayText as text } from '@/i18n/scanPay';
import { usePrompts } from '@/providers/PromptsContext';
import { Button } from '@/ui/components/Button';
import { RowCard } from '@/ui/components/Card';
import { GroupLabel } from '@/ui/components/Headings';
import { Column } from '@/ui/components/Layout';
import { ErrorNotice } from '@/ui/components/Notice';
import { QueryFallback } from '@/ui/components/QueryView';
import { Screen, ScrollContent } from '@/ui/components/Screen';
import { createAmountSchema } from '@/ui/forms/fieldSchemas';
import { AmountField } from '@/ui/forms/FormField';
import { PayButton } from '@/ui/payments/PayButton';
import { PaymentSummary } from '@/ui/payments/PaymentSummary';
import { PayeeRow } from '@/ui/scanPay/PayeeRow';

const paymentSchema = z.object({ amount: createAmountSchema(MAX_AMOUNT_PAISE) });

function ScanAgainButton() {
  return <Button label={text.scanAgain} variant="text" onPress={() => router.replace('/scan')} />;
}

function PaymentForm({ qrText, store }: { qrText: string; store: PayeeStore }) {
  const { confirmAction } = usePrompts();
  const payment = usePayStore();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(paymentSchema),
    defaultValues: { amount: '' },
  });
  const typedPaise = parseRupees(useWatch({ control, name: 'amount' })) ?? 0;
  // An amount that was sent cannot be discarded any more.
  const isSent = payment.isPending || hasErrorCode(payment.error, 'payment_unconfirmed');
  const markSaved = useDiscardConfirmation(formState.isDirty && !isSent);

  const submitForm = handleSubmit(async ({ amount: amountPaise }) => {
    Keyboard.dismiss();
    const request = text.confirmPayment(formatRupees(amountPaise), store.name);
    if (!(await confirmAction(request))) return;
    payment.mutate(
      { qrText, amountPaise },
      {
        onSuccess(paymentId) {
          markSaved();
          router.replace(`/payment/${paymentId}`);
        },
      },
    );
  });

  const footer = (
    <>
      <ErrorNotice error={payment.error} isPayment />
      {hasErrorCode(payment.error, 'qr_unknown') && <ScanAgainButton />}
      <PayButton
        amountPaise={typedPaise}
        label={text.pay(typedPaise ? formatRupees(typedPaise) : undefined)}
        onPay={submitForm}
        onTopUp={payment.reset}
        isBusy={payment.isPending || payment.isSuccess}
      />
    </>
  );

  return (
    <Screen title={tabText.scanPay} footer={footer}>
      <ScrollContent>
        <Column gap="xs">
          <GroupLabel>{text.paying}</GroupLabel>
          <RowCard>
            <PayeeRow store={store} />
          </RowCard>
        </Column>
        <AmountField
          control={control}
          name="amount"
          label={text.amount}
          hint={text.amountHint}
          variant="amountDisplay"
          maxFontSizeMultiplier={1.2}
          placeholder="0"
          readOnly={isSent}
          autoFocus
        />
        <PaymentSummary totalPaise={typedPaise} />
      </ScrollContent>
    </Screen>
  );
}

export function PayStoreScreen({ qrText }: { qrText: string }) {
  const payee = usePayee(qrText);
  // A failed refresh keeps the form: the server checks the QR again when it takes the payment.
  if (payee.data) return <PaymentForm qrText={qrText} store={payee.data} />;
  return (
    <Screen title={tabText.scanPay}>
      <ScrollContent>
        <QueryFallback query={payee} placeholderLeadingSize={40} />
        {payee.isError && <ScanAgainButton />}
      </ScrollContent>
    </Screen>
  );
}
