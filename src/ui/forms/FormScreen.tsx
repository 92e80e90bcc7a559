import type { PropsWithChildren } from 'react';

import { Button } from '@/ui/components/Button';
import { ErrorNotice } from '@/ui/components/Notice';
import { Screen, ScrollContent } from '@/ui/components/Screen';

export interface FormContainerProps extends PropsWithChildren {
  title: string;
  submitLabel: string;
  onSubmit: () => void;
  isBusy: boolean;
  error: unknown;
}

export function FormScreen({ title, children, ...props }: FormContainerProps) {
  const footer = (
    <>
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
