import { zodResolver } from '@hookform/resolvers/zod';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';

import type { AddedClosure, AdminAreaView, ClosureRequest } from '@/api/schema';
import { DAY_MS, createIndiaTimestamp, getIndiaTime } from '@/core/calendar';
import { useAddClosure } from '@/hooks/admin/useAdminAreas';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { areaText as text } from '@/i18n/admin/areas';
import { commonText } from '@/i18n/common';
import { usePrompts } from '@/providers/PromptsContext';
import { AreaLoader } from '@/ui/admin/areas/AreaLoader';
import { DetailHeading } from '@/ui/admin/shared/DetailHeading';
import { Button } from '@/ui/components/Button';
import { RowCard } from '@/ui/components/Card';
import { ListRow } from '@/ui/components/ListRow';
import { MessageView } from '@/ui/components/MessageView';
import { Notice } from '@/ui/components/Notice';
import { Screen, ScrollContent } from '@/ui/components/Screen';
import { navigateBack } from '@/ui/components/ScreenHeader';
import { DateTimeField } from '@/ui/forms/DateTimeField';
import { createRequiredTextSchema } from '@/ui/forms/fieldSchemas';
import { FormField } from '@/ui/forms/FormField';
import { FormScreen } from '@/ui/forms/FormScreen';

const closureSchema = z
  .object({ reason: createRequiredTextSchema(80), startsAt: z.string(), endsAt: z.string() })
  .refine(({ startsAt, endsAt }) => Date.parse(endsAt) > Date.parse(startsAt), {
    path: ['endsAt'],
    message: text.endBeforeStart,
  });

/** All of tomorrow, since most closures are one dry day. */
function createDefaultClosure(): ClosureRequest {
  const getMidnight = (dayCount: number) =>
    createIndiaTimestamp(getIndiaTime(Date.now()).add(dayCount, 'day').format('YYYY-MM-DD'));
  return { reason: '', startsAt: getMidnight(1), endsAt: getMidnight(2) };
}

function ClosureResult({ result: { closure, cancelledOrderCount } }: { result: AddedClosure }) {
  return (
    <Screen
      title={text.addClosure}
      footer={<Button label={commonText.done} onPress={navigateBack} />}
    >
      <ScrollContent>
        <MessageView
          icon={CalendarCheck}
          tone="success"
          title={text.closureAdded}
          message={text.refundedOrders(cancelledOrderCount)}
        >
          <RowCard>
            <ListRow title={closure.reason} subtitle={text.period(closure)} />
          </RowCard>
        </MessageView>
      </ScrollContent>
    </Screen>
  );
}

function ClosureForm({ area }: { area: AdminAreaView }) {
  const { confirmAction } = usePrompts();
  const addClosure = useAddClosure(area.id);
  const [defaultValues] = useState(createDefaultClosure);
  const { control, formState, getValues, handleSubmit, setValue } = useForm({
    resolver: zodResolver(closureSchema),
    defaultValues,
  });
  useDiscardConfirmation(formState.isDirty && !addClosure.isSuccess);

  function moveEndAfter(startsAt: string): void {
    const startMs = Date.parse(startsAt);
    if (Date.parse(getValues('endsAt')) > startMs) return;
    setValue('endsAt', new Date(startMs + DAY_MS).toISOString());
  }

  async function submitClosure(closure: ClosureRequest): Promise<void> {
    const request = text.confirmClosure(area.name, text.period(closure));
    if (await confirmAction(request)) addClosure.mutate(closure);
  }

  if (addClosure.isSuccess) return <ClosureResult result={addClosure.data} />;
  return (
    <FormScreen
      title={text.addClosure}
      submitLabel={text.saveClosure}
      onSubmit={handleSubmit(submitClosure)}
      isBusy={addClosure.isPending}
      error={addClosure.error}
    >
      <DetailHeading title={area.name} details={[text.storeCount(area.storeCount)]} />
      <FormField control={control} name="reason" label={text.reason} hint={text.reasonHint} />
      {(['startsAt', 'endsAt'] as const).map((name) => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field, fieldState }) => (
            <DateTimeField
              label={text[name]}
              value={field.value}
              onChange={(timestamp) => {
                field.onChange(timestamp);
                if (name === 'startsAt') moveEndAfter(timestamp);
              }}
              error={fieldState.error?.message}
            />
          )}
        />
      ))}
      <Notice title={text.closureEffect} />
    </FormScreen>
  );
}

export function NewClosureScreen({ areaId }: { areaId: string }) {
  return (
    <AreaLoader areaId={areaId} title={text.addClosure}>
      {(area) => <ClosureForm area={area} />}
    </AreaLoader>
  );
}
