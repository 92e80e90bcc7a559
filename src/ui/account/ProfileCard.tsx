import { zodResolver } from '@hookform/resolvers/zod';
import Pencil from 'lucide-react-native/icons/pencil';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { formatPhone } from '@/core/phone';
import { useUpdateName } from '@/hooks/useAccount';
import { useUser } from '@/hooks/useSession';
import { accountText as text } from '@/i18n/account';
import { commonText } from '@/i18n/common';
import { usePrompts } from '@/providers/PromptsContext';
import { Button } from '@/ui/components/Button';
import { Card } from '@/ui/components/Card';
import { Icon, IconCircle } from '@/ui/components/Icon';
import { Column, Row } from '@/ui/components/Layout';
import { ErrorNotice } from '@/ui/components/Notice';
import { PressableSurface } from '@/ui/components/PressableSurface';
import { Sheet } from '@/ui/components/Sheet';
import { Typography } from '@/ui/components/Typography';
import { createRequiredTextSchema } from '@/ui/forms/fieldSchemas';
import { FormField } from '@/ui/forms/FormField';
import { useIsLargeText } from '@/ui/theme/useTheme';

const MAX_NAME_LENGTH = 60;
const nameSchema = z.object({ name: createRequiredTextSchema(MAX_NAME_LENGTH) });

function NameSheet({ initialName, onClose }: { initialName: string; onClose: () => void }) {
  const { showToast } = usePrompts();
  const updateName = useUpdateName();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(nameSchema),
    defaultValues: { name: initialName },
  });
  const saveName = handleSubmit(({ name }) =>
    updateName.mutate(name, {
      onSuccess() {
        showToast(text.nameSaved);
        onClose();
      },
    }),
  );
  return (
    <Sheet
      title={text.nameTitle}
      onClose={onClose}
      isBusy={updateName.isPending}
      hasUnsavedInput={formState.isDirty}
    >
      <FormField
        control={control}
        name="name"
        label={text.name}
        isLabelHidden
        hint={text.nameHint}
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="done"
        onSubmitEditing={() => saveName()}
      />
      <ErrorNotice error={updateName.error} />
      <Button label={commonText.save} isBusy={updateName.isPending} onPress={saveName} />
    </Sheet>
  );
}

export function ProfileCard() {
  const { name, phone } = useUser();
  const isLargeText = useIsLargeText();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <PressableSurface accessibilityHint={text.editName} onPress={() => setIsEditing(true)}>
        <Card>
          <Row gap={isLargeText ? 'sm' : 'md'}>
            {!isLargeText && (
              <IconCircle icon={UserRound} size={48} color="onPrimary" background="primary" />
            )}
            <Column grow>
              <Typography variant="label">{name ?? text.addName}</Typography>
              <Typography variant="amountLight" color="textSecondary">
                {formatPhone(phone)}
              </Typography>
            </Column>
            <Icon icon={Pencil} size={18} color="textSecondary" />
          </Row>
        </Card>
      </PressableSurface>
      {isEditing && <NameSheet initialName={name ?? ''} onClose={() => setIsEditing(false)} />}
    </>
  );
}
