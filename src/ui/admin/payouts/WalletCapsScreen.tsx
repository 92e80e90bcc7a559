import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import type { WalletCapAmounts } from '@/api/schema';
import { formatAmountInput, formatRupees } from '@/core/money';
import { useSaveWalletCaps, useWalletCaps } from '@/hooks/admin/useWalletCaps';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { walletCapText as text } from '@/i18n/admin/payouts';
import { usePrompts } from '@/providers/PromptsContext';
import { Notice } from '@/ui/components/Notice';
import { navigateBack } from '@/ui/components/ScreenHeader';
import { ScreenLoader } from '@/ui/components/ScreenLoader';
import { createAmountSchema } from '@/ui/forms/fieldSchemas';
import { AmountField } from '@/ui/forms/FormField';
import { FormScreen } from '@/ui/forms/FormScreen';

const MAX_CAP_PAISE = 1_000_000_000;

const capsSchema = z.object({
  balanceCapPaise: createAmountSchema(MAX_CAP_PAISE),
  monthlyLoadCapPaise: createAmountSchema(MAX_CAP_PAISE),
});

function WalletCapsForm({ caps }: { caps: WalletCapAmounts }) {
  const { confirmAction, showToast } = usePrompts();
  const saveCaps = useSaveWalletCaps();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(capsSchema),
    defaultValues: {
      balanceCapPaise: formatAmountInput(caps.balanceCapPaise),
      monthlyLoadCapPaise: formatAmountInput(caps.monthlyLoadCapPaise),
    },
  });
  const markSaved = useDiscardConfirmation(formState.isDirty);

  async function submitCaps(values: WalletCapAmounts): Promise<void> {
    const request = text.confirm(
      formatRupees(values.balanceCapPaise),
      formatRupees(values.monthlyLoadCapPaise),
    );
    if (!(await confirmAction(request))) return;
    saveCaps.mutate(values, {
      onSuccess() {
        markSaved();
        showToast(text.saved);
        navigateBack();
      },
    });
  }

  return (
    <FormScreen
      title={text.title}
      submitLabel={text.save}
      onSubmit={handleSubmit(submitCaps)}
      isBusy={saveCaps.isPending}
      error={saveCaps.error}
    >
      <AmountField
        control={control}
        name="balanceCapPaise"
        label={text.balanceCap}
        hint={text.balanceCapHint}
      />
      <AmountField
        control={control}
        name="monthlyLoadCapPaise"
        label={text.monthlyLoadCap}
        hint={text.monthlyLoadCapHint}
      />
      <Notice title={text.warning} />
    </FormScreen>
  );
}

export function WalletCapsScreen() {
  return (
    <ScreenLoader title={text.title} query={useWalletCaps()}>
      {(caps) => <WalletCapsForm caps={caps} />}
    </ScreenLoader>
  );
}
