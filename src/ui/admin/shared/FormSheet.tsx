import type { FormContainerProps } from '@/ui/admin/shared/FormScreen';
import { Button } from '@/ui/components/Button';
import { ErrorNotice } from '@/ui/components/Notice';
import { Sheet } from '@/ui/components/Sheet';

export function FormSheet({ children, ...props }: FormContainerProps & { onClose: () => void }) {
  return (
    <Sheet title={props.title} onClose={props.onClose} isBusy={props.isBusy}>
      {children}
      <ErrorNotice error={props.error} />
      <Button label={props.submitLabel} isBusy={props.isBusy} onPress={props.onSubmit} />
    </Sheet>
  );
}
