import { Button } from '@/ui/components/Button';
import { ErrorNotice } from '@/ui/components/Notice';
import { Sheet } from '@/ui/components/Sheet';
import type { FormContainerProps } from '@/ui/forms/FormScreen';

interface FormSheetProps extends FormContainerProps {
  onClose: () => void;
  hasUnsavedInput?: boolean;
}

export function FormSheet({ children, ...props }: FormSheetProps) {
  return (
    <Sheet
      title={props.title}
      onClose={props.onClose}
      hasUnsavedInput={props.hasUnsavedInput}
      isBusy={props.isBusy}
    >
      {children}
      <ErrorNotice error={props.error} />
      <Button label={props.submitLabel} isBusy={props.isBusy} onPress={props.onSubmit} />
    </Sheet>
  );
}
