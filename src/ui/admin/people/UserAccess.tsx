import { zodResolver } from '@hookform/resolvers/zod';
import Cake from 'lucide-react-native/icons/cake';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import type { AdminUserView } from '@/api/schema';
import { computeAge } from '@/core/age';
import { useCorrectBirthDate, useRevokeSessions } from '@/hooks/admin/useAdminUsers';
import { useNow } from '@/hooks/useNow';
import { formatPerson, peopleText as text } from '@/i18n/admin/people';
import { commonText } from '@/i18n/common';
import { formatLongDate } from '@/i18n/format';
import { usePrompts } from '@/providers/PromptsContext';
import { FormSheet } from '@/ui/admin/shared/FormSheet';
import { IconRow } from '@/ui/admin/shared/IconRow';
import { RowCard } from '@/ui/components/Card';
import { ErrorNotice } from '@/ui/components/Notice';
import { Typography } from '@/ui/components/Typography';
import { BirthDateFields, birthDateSchema } from '@/ui/forms/BirthDateFields';

function BirthDateSheet({ user, onClose }: { user: AdminUserView; onClose: () => void }) {
  const { showToast } = usePrompts();
  const correctBirthDate = useCorrectBirthDate(user.id);
  const [year = '', month = '', day = ''] = user.dob?.split('-') ?? [];
  const form = useForm({
    resolver: zodResolver(birthDateSchema),
    defaultValues: { day, month, year },
  });

  function finishCorrection(): void {
    showToast(text.birthDateSaved);
    onClose();
  }

  return (
    <FormSheet
      title={text.birthDate}
      submitLabel={commonText.save}
      onSubmit={form.handleSubmit((correction) =>
        correctBirthDate.mutate(correction, { onSuccess: finishCorrection }),
      )}
      onClose={onClose}
      hasUnsavedInput={form.formState.isDirty}
      isBusy={correctBirthDate.isPending}
      error={correctBirthDate.error}
    >
      <Typography color="textSecondary">{text.birthDateHint}</Typography>
      <BirthDateFields form={form} />
    </FormSheet>
  );
}

export function UserAccess({ user }: { user: AdminUserView }) {
  const now = useNow();
  const { confirmAction } = usePrompts();
  const revokeSessions = useRevokeSessions(user.id);
  const [isEditingBirthDate, setIsEditingBirthDate] = useState(false);

  async function signOutUser(): Promise<void> {
    if (await confirmAction(text.confirmRevoke(formatPerson(user)))) revokeSessions.mutate();
  }

  return (
    <>
      <ErrorNotice error={revokeSessions.error} />
      <RowCard>
        <IconRow
          icon={Cake}
          title={text.birthDate}
          subtitle={
            user.dob
              ? text.birthDateDetail(formatLongDate(user.dob), computeAge(user.dob, now))
              : text.noBirthDate
          }
          onPress={() => setIsEditingBirthDate(true)}
        />
        {user.sessionCount > 0 ? (
          <IconRow
            icon={LogOut}
            title={text.revokeSessions}
            titleColor="error"
            subtitle={text.sessionCount(user.sessionCount)}
            onPress={signOutUser}
          />
        ) : (
          <IconRow icon={LogOut} title={text.signedOut} titleColor="textSecondary" />
        )}
      </RowCard>
      {isEditingBirthDate && (
        <BirthDateSheet user={user} onClose={() => setIsEditingBirthDate(false)} />
      )}
    </>
  );
}
