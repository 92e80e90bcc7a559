import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import type { StoreSettings } from '@/api/schema';
import { computePauseEnd, findPauseEndProblem, MAX_PAUSE_DAY_COUNT } from '@/core/pause';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { useScheduleChanges, useStoreSettings } from '@/hooks/useStoreSettings';
import { formatNearbyTime } from '@/i18n/format';
import { storeSettingsText } from '@/i18n/storeSettings';
import { useConsoleStoreId } from '@/providers/ConsoleStoreContext';
import { usePrompts } from '@/providers/PromptsContext';
import { Button } from '@/ui/components/Button';
import { Chip } from '@/ui/components/Chip';
import { Row } from '@/ui/components/Layout';
import { ErrorNotice, Notice } from '@/ui/components/Notice';
import { Screen, ScrollContent } from '@/ui/components/Screen';
import { navigateBack } from '@/ui/components/ScreenHeader';
import { ScreenLoader } from '@/ui/components/ScreenLoader';
import { Typography } from '@/ui/components/Typography';
import { DateTimeField } from '@/ui/forms/DateTimeField';
import { createRequiredTextSchema } from '@/ui/forms/fieldSchemas';
import { FormField } from '@/ui/forms/FormField';

const text = storeSettingsText.pause;
const PRESET_HOUR_COUNTS = [1, 3, 24, 72];

const schema = z.object({
  endsAt: z.string().superRefine((endsAt, context) => {
    const problem = findPauseEndProblem(endsAt, Date.now());
    if (problem) context.addIssue(text.endProblems[problem]);
  }),
  reason: createRequiredTextSchema(80),
});

function PauseForm({ settings }: { settings: StoreSettings }) {
  const { confirmAction, showToast } = usePrompts();
  const { pauseStore, resumeStore } = useScheduleChanges(settings.id);
  const [openedAt] = useState(Date.now);
  const { pause, openOrderCount } = settings;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      endsAt: pause?.endsAt ?? computePauseEnd(openedAt, 1),
      reason: pause?.reason ?? '',
    },
  });
  const { field: endField, fieldState: endState } = useController({ control, name: 'endsAt' });
  const markSaved = useDiscardConfirmation(formState.isDirty);

  function leaveWithMessage(message: string): void {
    showToast(message);
    markSaved();
    navigateBack();
  }

  const submitPause = handleSubmit(async (request) => {
    const confirmation = text.confirmation(formatNearbyTime(request.endsAt));
    if (openOrderCount > 0 && !(await confirmAction(confirmation))) return;
    pauseStore.mutate(request, {
      onSuccess: ({ cancelledOrderCount }) => leaveWithMessage(text.paused(cancelledOrderCount)),
    });
  });

  const footer = (
    <>
      <ErrorNotice error={pauseStore.error ?? resumeStore.error} />
      <Button
        label={pause ? text.update : text.submit}
        isBusy={pauseStore.isPending}
        onPress={submitPause}
      />
      {pause && (
        <Button
          label={text.resume}
          variant="secondary"
          isBusy={resumeStore.isPending}
          onPress={() =>
            resumeStore.mutate(undefined, { onSuccess: () => leaveWithMessage(text.resumed) })
          }
        />
      )}
    </>
  );

  return (
    <Screen title={text.title} footer={footer}>
      <ScrollContent>
        <Typography color="textSecondary">{text.explanation}</Typography>
        <Row gap="sm" wrap style={{ rowGap: 0 }}>
          {PRESET_HOUR_COUNTS.map((hourCount) => (
            <Chip
              key={hourCount}
              label={text.duration(hourCount)}
              isSelected={endField.value === computePauseEnd(openedAt, hourCount)}
              onPress={() => endField.onChange(computePauseEnd(openedAt, hourCount))}
            />
          ))}
        </Row>
        <DateTimeField
          label={text.endsAt}
          value={endField.value}
          onChange={endField.onChange}
          maxDayCount={MAX_PAUSE_DAY_COUNT}
          error={endState.error?.message}
        />
        <FormField
          control={control}
          name="reason"
          label={text.reason}
          hint={text.reasonHint}
          placeholder={text.reasonPlaceholder}
        />
        <Notice
          tone={openOrderCount > 0 ? 'warning' : 'neutral'}
          {...storeSettingsText.refundWarning(openOrderCount)}
        />
      </ScrollContent>
    </Screen>
  );
}

export function PauseScreen() {
  return (
    <ScreenLoader title={text.title} query={useStoreSettings(useConsoleStoreId())}>
      {(settings) => <PauseForm settings={settings} />}
    </ScreenLoader>
  );
}
