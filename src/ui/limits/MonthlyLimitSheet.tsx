import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import { formatAmountInput, formatRupees } from '@/core/money';
import { isLimitRaise, MAX_AMOUNT_PAISE } from '@/core/wallet';
import { useSetSpendingLimit } from '@/hooks/useSpendingLimits';
import { limitsText as text } from '@/i18n/limits';
import { usePrompts, type ConfirmationRequest } from '@/providers/PromptsContext';
import { Button } from '@/ui/components/Button';
import { ErrorNotice } from '@/ui/components/Notice';
import { Sheet } from '@/ui/components/Sheet';
import { createAmountSchema } from '@/ui/forms/fieldSchemas';
import { AmountField } from '@/ui/forms/FormField';

const limitSchema = z.object({ limit: createAmountSchema(MAX_AMOUNT_PAISE) });

function describeChange(currentPaise: number | null, newPaise: number | null): ConfirmationRequest {
  if (newPaise === null) return text.confirmRemoval;
  const describeLimit = isLimitRaise(currentPaise, newPaise)
    ? text.confirmRaise
    : text.confirmTightening;
  return describeLimit(formatRupees(newPaise));
}

interface MonthlyLimitSheetProps {
  currentPaise: number | null;
  onClose: () => void;
}

export function MonthlyLimitSheet({ currentPaise, onClose }: MonthlyLimitSheetProps) {
  const { confirmAction } = usePrompts();
  const change = useSetSpendingLimit();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(limitSchema),
    defaultValues: { limit: currentPaise === null ? '' : formatAmountInput(currentPaise) },
  });

  async function changeLimit(newPaise: number | null): Promise<void> {
    Keyboard.dismiss();
    if (await confirmAction(describeChange(currentPaise, newPaise))) {
      change.mutate(newPaise, { onSuccess: onClose });
    }
  }

  return (
    <Sheet
      title={text.limitTitle}
      onClose={onClose}
      isBusy={change.isPending}
      hasUnsavedInput={formState.isDirty}
    >
      <AmountField control={control} name="limit" label={text.limitField} hint={text.limitRule} />
      <ErrorNotice error={change.error} />
      <Button
        label={text.saveLimit}
        onPress={handleSubmit(({ limit }) => changeLimit(limit))}
        isBusy={change.isPending}
      />
      {currentPaise !== null && (
        <Button
          label={text.removeLimit}
          variant="destructive"
          onPress={() => changeLimit(null)}
          isDisabled={change.isPending}
        />
      )}
    </Sheet>
  );
}
