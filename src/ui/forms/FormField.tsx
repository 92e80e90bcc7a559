import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from '@/ui/components/TextField';

interface FormFieldProps<Input extends FieldValues, Output> extends TextFieldProps {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
}

/** A TextField bound to react-hook-form. */
export function FormField<Input extends FieldValues, Output>({
  control,
  name,
  error,
  ...props
}: FormFieldProps<Input, Output>) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message ?? error}
      {...props}
    />
  );
}

/** Pairs with `createAmountSchema`. */
export function AmountField<Input extends FieldValues, Output>(
  props: FormFieldProps<Input, Output>,
) {
  return (
    <FormField leading="₹" variant="amountLarge" inputMode="decimal" maxLength={16} {...props} />
  );
}

/** Pairs with `phoneSchema`. */
export function PhoneField<Input extends FieldValues, Output>(
  props: FormFieldProps<Input, Output>,
) {
  return <FormField leading="+91" variant="label" inputMode="tel" maxLength={24} {...props} />;
}
