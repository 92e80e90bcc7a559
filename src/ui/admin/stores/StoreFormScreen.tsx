import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useState } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';

import { hasErrorCode } from '@/api/ApiError';
import type { AdminAreaView, AdminStoreView, NewStore } from '@/api/schema';
import { parseCoordinates } from '@/core/coordinates';
import { useAdminAreas } from '@/hooks/admin/useAdminAreas';
import { useAdminStore, useSaveStore } from '@/hooks/admin/useAdminStores';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { adminStoreText as text } from '@/i18n/admin/stores';
import { getErrorText } from '@/i18n/errors';
import { usePrompts } from '@/providers/PromptsContext';
import { PinPreview } from '@/ui/admin/stores/PinPreview';
import { createStoreFormValues, storeSchema } from '@/ui/admin/stores/storeSchema';
import { RowCard } from '@/ui/components/Card';
import { SectionHeading } from '@/ui/components/Headings';
import { Notice } from '@/ui/components/Notice';
import { navigateBack } from '@/ui/components/ScreenHeader';
import { ScreenLoader } from '@/ui/components/ScreenLoader';
import { SwitchRow } from '@/ui/components/SwitchRow';
import { ChipGroup } from '@/ui/forms/ChipGroup';
import { FormField } from '@/ui/forms/FormField';
import { FormScreen } from '@/ui/forms/FormScreen';
import { WeeklyHoursField } from '@/ui/forms/WeeklyHoursField';

function getRefusedField(error: unknown) {
  if (hasErrorCode(error, 'pin_outside_area')) return 'coordinates';
  return hasErrorCode(error, 'licence_number_taken') ? 'licenceNumber' : null;
}

/** Adds a store to one of `areas`, or edits `store`, whose area cannot change. */
function StoreForm({ areas, store }: { areas?: AdminAreaView[]; store?: AdminStoreView }) {
  const { showToast } = usePrompts();
  const saveStore = useSaveStore(store?.id);
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(storeSchema),
    defaultValues: createStoreFormValues(store),
  });
  const point = parseCoordinates(useWatch({ control, name: 'coordinates' }));
  const markSaved = useDiscardConfirmation(formState.isDirty);

  function submitStore(values: NewStore): void {
    saveStore.mutate(values, {
      onSuccess({ id }) {
        markSaved();
        showToast(text.saved);
        if (store) navigateBack();
        else router.replace(`/admin/store/${id}`);
      },
      onError(error) {
        const field = getRefusedField(error);
        if (field) setError(field, { message: getErrorText(error) }, { shouldFocus: true });
      },
    });
  }

  return (
    <FormScreen
      title={store ? text.edit : text.add}
      submitLabel={text.save}
      onSubmit={handleSubmit(submitStore)}
      isBusy={saveStore.isPending}
      hasInvalidChoice={Boolean(formState.errors.areaId ?? formState.errors.hours)}
      error={getRefusedField(saveStore.error) ? null : saveStore.error}
    >
      <FormField control={control} name="name" label={text.name} autoCapitalize="words" />
      <FormField control={control} name="address" label={text.address} autoCapitalize="words" />
      <FormField
        control={control}
        name="licenceNumber"
        label={text.licenceNumber}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {areas && (
        <Controller
          control={control}
          name="areaId"
          render={({ field, fieldState }) => (
            <ChipGroup
              label={text.area}
              options={areas.map(({ id, name }) => ({ value: id, label: name }))}
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
      )}
      <FormField
        control={control}
        name="coordinates"
        label={text.coordinates}
        placeholder={text.coordinatesExample}
        hint={text.coordinatesHint}
        autoCorrect={false}
        maxLength={80}
      />
      {point && <PinPreview point={point} />}
      {!store && (
        <Controller
          control={control}
          name="affiliated"
          render={({ field }) => (
            <RowCard>
              <SwitchRow
                title={text.affiliated}
                subtitle={field.value ? text.affiliatedDetail : text.notAffiliatedDetail}
                value={field.value}
                onChange={field.onChange}
              />
            </RowCard>
          )}
        />
      )}
      <SectionHeading title={text.hours} />
      {store && store.openOrderCount > 0 && <Notice title={text.hoursEffect} />}
      <Controller
        control={control}
        name="hours"
        render={({ field, fieldState }) => (
          <WeeklyHoursField
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
    </FormScreen>
  );
}

export function NewStoreScreen() {
  return (
    <ScreenLoader title={text.add} query={useAdminAreas()}>
      {(areas) => <StoreForm areas={areas} />}
    </ScreenLoader>
  );
}

export function EditStoreScreen({ storeId }: { storeId: string }) {
  const storeQuery = useAdminStore(storeId);
  const [mountedAt] = useState(Date.now);
  // Saving a form that started from the cache would undo hours that staff have changed since.
  const isCurrent = storeQuery.dataUpdatedAt >= mountedAt;
  return (
    <ScreenLoader
      title={text.edit}
      query={{ ...storeQuery, data: isCurrent ? storeQuery.data : undefined }}
    >
      {(store) => <StoreForm store={store} />}
    </ScreenLoader>
  );
}
