import { useFormState, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { parseBirthDate } from '@/core/age';
import { onboardingText } from '@/i18n/onboarding';
import { Column, Row } from '@/ui/components/Layout';
import { FieldError } from '@/ui/forms/FieldError';
import { FormField } from '@/ui/forms/FormField';

const text = onboardingText.birthDate;

/** Typed parts to a YYYY-MM-DD date. */
export const birthDateSchema = z
  .object({ day: z.string(), month: z.string(), year: z.string(), date: z.undefined().optional() })
  .transform((parts, context) => {
    const dob = parseBirthDate(parts, Date.now());
    if (dob) return { dob };
    context.addIssue({ code: 'custom', path: ['date'], message: text.invalid });
    return z.NEVER;
  });

export const EMPTY_BIRTH_DATE: z.input<typeof birthDateSchema> = { day: '', month: '', year: '' };

type BirthDateForm = UseFormReturn<z.input<typeof birthDateSchema>, unknown, { dob: string }>;

const PARTS = [
  { name: 'day', placeholder: 'DD', nextName: 'month', autoComplete: 'birthdate-day' },
  { name: 'month', placeholder: 'MM', nextName: 'year', autoComplete: 'birthdate-month' },
  { name: 'year', placeholder: 'YYYY', nextName: null, autoComplete: 'birthdate-year' },
] as const;

/** Day, month and year. A full part moves the focus to the next. */
export function BirthDateFields({ form }: { form: BirthDateForm }) {
  const error = useFormState(form).errors.date?.message;
  return (
    <Column gap="xs">
      <Row gap="sm">
        {PARTS.map(({ name, nextName, ...fieldProps }) => (
          <Column key={name} style={{ flex: fieldProps.placeholder.length + 3 }}>
            <FormField
              {...fieldProps}
              control={form.control}
              name={name}
              label={text[name]}
              variant="heading"
              inputMode="numeric"
              maxLength={fieldProps.placeholder.length}
              onChangeText={(value) => {
                form.setValue(name, value, { shouldDirty: true });
                form.clearErrors();
                if (nextName && value.length === 2) form.setFocus(nextName);
              }}
            />
          </Column>
        ))}
      </Row>
      <FieldError message={error} />
    </Column>
  );
}
