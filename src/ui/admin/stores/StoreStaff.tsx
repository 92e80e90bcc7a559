import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import User from 'lucide-react-native/icons/user';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import type { AdminStoreView, StaffMember } from '@/api/schema';
import { formatPhone } from '@/core/phone';
import { useAddStaff, useRemoveStaff } from '@/hooks/admin/useAdminStores';
import { formatPerson, peopleText } from '@/i18n/admin/people';
import { adminStoreText as text } from '@/i18n/admin/stores';
import { joinDetails } from '@/i18n/format';
import { usePrompts } from '@/providers/PromptsContext';
import { FormSheet } from '@/ui/admin/shared/FormSheet';
import { IconRow } from '@/ui/admin/shared/IconRow';
import { RowCard } from '@/ui/components/Card';
import { SectionHeading } from '@/ui/components/Headings';
import { IconButton } from '@/ui/components/IconButton';
import { ErrorNotice } from '@/ui/components/Notice';
import { phoneSchema } from '@/ui/forms/fieldSchemas';
import { PhoneField } from '@/ui/forms/FormField';

const staffSchema = z.object({ phone: phoneSchema });

function AddStaffSheet({ storeId, onClose }: { storeId: string; onClose: () => void }) {
  const addStaff = useAddStaff(storeId);
  const form = useForm({ resolver: zodResolver(staffSchema), defaultValues: { phone: '' } });
  return (
    <FormSheet
      title={text.addStaff}
      submitLabel={text.assignStaff}
      onSubmit={form.handleSubmit((values) => addStaff.mutate(values, { onSuccess: onClose }))}
      onClose={onClose}
      hasUnsavedInput={form.formState.isDirty}
      isBusy={addStaff.isPending}
      error={addStaff.error}
    >
      <PhoneField
        control={form.control}
        name="phone"
        label={peopleText.phone}
        hint={text.addStaffHint}
      />
    </FormSheet>
  );
}

export function StoreStaff({ store }: { store: AdminStoreView }) {
  const { confirmAction } = usePrompts();
  const removeStaff = useRemoveStaff(store.id);
  const [isAdding, setIsAdding] = useState(false);

  async function removeMember(member: StaffMember): Promise<void> {
    const isConfirmed = await confirmAction(text.confirmRemoveStaff(formatPerson(member)));
    if (isConfirmed) removeStaff.mutate(member.id);
  }

  return (
    <>
      <SectionHeading title={text.staff} />
      <ErrorNotice error={removeStaff.error} />
      <RowCard>
        {store.staff.map((member) => (
          <IconRow
            key={member.id}
            icon={User}
            title={formatPerson(member)}
            subtitle={joinDetails(
              member.name && formatPhone(member.phone),
              !member.hasSignedIn && text.notSignedIn,
            )}
            onPress={() => router.push(`/admin/user/${member.id}`)}
            action={
              <IconButton
                icon={UserMinus}
                color="error"
                label={text.removeStaff(formatPerson(member))}
                isDisabled={removeStaff.isPending}
                onPress={() => removeMember(member)}
              />
            }
          />
        ))}
        <IconRow
          icon={UserPlus}
          title={text.addStaff}
          titleColor="primary"
          subtitle={store.staff.length === 0 ? text.noStaff : null}
          onPress={() => setIsAdding(true)}
        />
      </RowCard>
      {isAdding && <AddStaffSheet storeId={store.id} onClose={() => setIsAdding(false)} />}
    </>
  );
}
