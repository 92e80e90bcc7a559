import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import type { StoreSettings } from '@/api/schema';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { useScheduleChanges } from '@/hooks/useStoreSettings';
import { storeSettingsText } from '@/i18n/storeSettings';
import { usePrompts } from '@/providers/PromptsContext';
import { Button } from '@/ui/components/Button';
import { ErrorNotice, Notice } from '@/ui/components/Notice';
import { Screen, ScrollContent } from '@/ui/components/Screen';
import { navigateBack } from '@/ui/components/ScreenHeader';
import { Typography } from '@/ui/components/Typography';
import { WeeklyHoursField, weeklyHoursSchema } from '@/ui/forms/WeeklyHoursField';
import { SettingsLoader } from '@/ui/storeSettings/SettingsLoader';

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
  const allowLeaving = useDiscardConfirmation(formState.isDirty);

  const submitHours = handleSubmit(async ({ hours }) => {
    if (settings.openOrderCount > 0 && !(await confirmAction(text.confirmation))) return;
    saveHours.mutate(hours, {
      onSuccess({ cancelledOrderCount }) {
        showToast(text.saved(cancelledOrderCount));
        allowLeaving();
        navigateBack();
      },
    });
  });

  return (
    <Screen
      title={text.title}
      footer={
        <>
          <ErrorNotice error={saveHours.error} />
          <Button label={text.save} isBusy={saveHours.isPending} onPress={submitHours} />
        </>
      }
    >
      <ScrollContent>
        <Typography color="textSecondary">{text.hint}</Typography>
        {settings.openOrderCount > 0 && (
          <Notice {...storeSettingsText.refundWarning(settings.openOrderCount)} />
        )}
        <WeeklyHoursField
          value={field.value}
          onChange={field.onChange}
          error={fieldState.error?.message}
        />
      </ScrollContent>
    </Screen>
  );
}

export function HoursScreen() {
  return <SettingsLoader title={text.title} form={HoursForm} />;
}
