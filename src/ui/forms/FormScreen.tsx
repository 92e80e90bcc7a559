import type { PropsWithChildren } from 'react';

import { commonText } from '@/i18n/common';
import { Button } from '@/ui/components/Button';
import { ErrorNotice, Notice } from '@/ui/components/Notice';
import { Screen, ScrollContent } from '@/ui/components/Screen';

export interface FormContainerProps extends PropsWithChildren {
  title: string;
  submitLabel: string;
  onSubmit: () => void;
  isBusy: boolean;
  error: unknown;
}

interface FormScreenProps extends FormContainerProps {
  /** For an invalid field that cannot take the focus, and so may be scrolled out of view. */
  hasInvalidChoice?: boolean;
}

export function FormScreen({ title, children, ...props }: FormScreenProps) {
  const footer = (
    <>
      {props.hasInvalidChoice && <Notice tone="error" title={commonText.fields.checkForm} />}
      <ErrorNotice error={props.error} />
      <Button label={props.submitLabel} isBusy={props.isBusy} onPress={props.onSubmit} />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      <ScrollContent>{children}</ScrollContent>
    </Screen>
  );
}
