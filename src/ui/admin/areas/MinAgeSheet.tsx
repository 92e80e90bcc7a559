import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import type { AdminAreaView } from '@/api/schema';
import { useUpdateArea } from '@/hooks/admin/useAdminAreas';
import { areaText as text } from '@/i18n/admin/areas';
import { commonText } from '@/i18n/common';
import { FormSheet } from '@/ui/admin/shared/FormSheet';
import { createIntegerSchema } from '@/ui/admin/shared/integerSchema';
import { FormField } from '@/ui/forms/FormField';

const AGE_RANGE = [18, 30] as const;
const minAgeSchema = z.object({
  minAge: createIntegerSchema(...AGE_RANGE, text.minAgeInvalid(...AGE_RANGE)),
});

export function MinAgeSheet({ area, onClose }: { area: AdminAreaView; onClose: () => void }) {
  const updateArea = useUpdateArea(area.id);
  const form = useForm({
    resolver: zodResolver(minAgeSchema),
    defaultValues: { minAge: String(area.minAge) },
  });
  return (
    <FormSheet
      title={text.minAge}
      submitLabel={commonText.save}
      onSubmit={form.handleSubmit((change) => updateArea.mutate(change, { onSuccess: onClose }))}
      onClose={onClose}
      hasUnsavedInput={form.formState.isDirty}
      isBusy={updateArea.isPending}
      error={updateArea.error}
    >
      <FormField
        control={form.control}
        name="minAge"
        label={text.minAgeField}
        hint={text.minAgeHint}
        variant="amountLarge"
        inputMode="numeric"
        maxLength={2}
      />
    </FormSheet>
  );
}
