import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import type { WalletView } from '@/api/schema';
import { formatAmountInput, formatRupees, parseRupees } from '@/core/money';
import { listSuggestedTopUps, MAX_AMOUNT_PAISE } from '@/core/wallet';
import { useNow } from '@/hooks/useNow';
import { usePaymentDisabledReason } from '@/hooks/usePayment';
import { topUpText as text } from '@/i18n/wallet';
import { Button } from '@/ui/components/Button';
import { Chip } from '@/ui/components/Chip';
import { Row } from '@/ui/components/Layout';
import { ErrorNotice } from '@/ui/components/Notice';
import { Typography } from '@/ui/components/Typography';
import { createAmountSchema } from '@/ui/forms/fieldSchemas';
import { AmountField } from '@/ui/forms/FormField';
import { PendingTopUpNotices } from '@/ui/payments/PendingTopUpNotices';
import {
  describeAllowance,
  describeExceededCap,
  getTopUpDisabledReason,
} from '@/ui/payments/walletMessages';

function createTopUpSchema(wallet: WalletView) {
  return z.object({
    amount: createAmountSchema(MAX_AMOUNT_PAISE).refine(
      (amountPaise) => amountPaise <= wallet.addablePaise,
      describeExceededCap(wallet),
    ),
  });
}

interface TopUpFormProps {
  wallet: WalletView;
  initialAmountPaise?: number;
  isBusy: boolean;
  error: unknown;
  onSubmit: (amountPaise: number) => void;
  onResume: (topUpId: string) => void;
}

export function TopUpForm({ wallet, initialAmountPaise, isBusy, ...props }: TopUpFormProps) {
  const now = useNow();
  const disabledReason = usePaymentDisabledReason() ?? getTopUpDisabledReason(wallet, now);
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(createTopUpSchema(wallet)),
    defaultValues: { amount: initialAmountPaise ? formatAmountInput(initialAmountPaise) : '' },
  });
  const typedPaise = parseRupees(useWatch({ control, name: 'amount' }));
  const submitForm = handleSubmit(({ amount }) => {
    Keyboard.dismiss();
    props.onSubmit(amount);
  });

  return (
    <>
      {!isBusy && <PendingTopUpNotices topUps={wallet.pendingTopUps} onResume={props.onResume} />}
      <AmountField
        control={control}
        name="amount"
        label={text.amount}
        hint={describeAllowance(wallet)}
      />
      <Row gap="sm" wrap style={{ rowGap: 0 }}>
        {listSuggestedTopUps(wallet.addablePaise).map((amountPaise) => (
          <Chip
            key={amountPaise}
            label={formatRupees(amountPaise)}
            isSelected={amountPaise === typedPaise}
            onPress={() =>
              setValue('amount', formatAmountInput(amountPaise), { shouldValidate: true })
            }
          />
        ))}
      </Row>
      <ErrorNotice error={props.error} isPayment />
      <Button
        label={text.submit(typedPaise ? formatRupees(typedPaise) : undefined)}
        onPress={submitForm}
        isBusy={isBusy}
        disabledReason={disabledReason}
      />
      <Typography variant="caption" color="textSecondary" align="center">
        {text.providerNote}
      </Typography>
    </>
  );
}
