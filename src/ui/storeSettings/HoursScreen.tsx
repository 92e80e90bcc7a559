import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import type { StoreSettings } from '@/api/schema';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { useScheduleChanges, useStoreSettings } from '@/hooks/useStoreSettings';
import { storeSettingsText } from '@/i18n/storeSettings';
import { useConsoleStoreId } from '@/providers/ConsoleStoreContext';
import { usePrompts } from '@/providers/PromptsContext';
import { Notice } from '@/ui/components/Notice';
import { navigateBack } from '@/ui/components/ScreenHeader';
import { ScreenLoader } from '@/ui/components/ScreenLoader';
import { Typography } from '@/ui/components/Typography';
import { FormScreen } from '@/ui/forms/FormScreen';
import { WeeklyHoursField, weeklyHoursSchema } from '@/ui/forms/WeeklyHoursField';

const text = storeSettingsText.hours;
const schema = z.object({ hours: weeklyHoursSchema });

function HoursForm({ settings }: { settings: StoreSettings }) {
  const { confirmAction, showToast } = usePrompts();
  const { saveHours } = useScheduleChanges(settings.id);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { hours: settings.hours },
  });
  const { field, fieldState } = useController({ control, name: 'hours' });
  const markSaved = useDiscardConfirmation(formState.isDirty);

  const submitHours = handleSubmit(async ({ hours }) => {
    if (settings.openOrderCount > 0 && !(await confirmAction(text.confirmation))) return;
    saveHours.mutate(hours, {
      onSuccess({ cancelledOrderCount }) {
        showToast(text.saved(cancelledOrderCount));
        markSaved();
        navigateBack();
      },
    });
  });

  return (
    <FormScreen
      title={text.title}
      submitLabel={text.save}
      onSubmit={submitHours}
      isBusy={saveHours.isPending}
      error={saveHours.error}
    >
      <Typography color="textSecondary">{text.hint}</Typography>
      {settings.openOrderCount > 0 && (
        <Notice {...storeSettingsText.refundWarning(settings.openOrderCount)} />
      )}
      <WeeklyHoursField
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
    </FormScreen>
  );
}

export function HoursScreen() {
  return (
    <ScreenLoader title={text.title} query={useStoreSettings(useConsoleStoreId())}>
      {(settings) => <HoursForm settings={settings} />}
    </ScreenLoader>
  );
}
