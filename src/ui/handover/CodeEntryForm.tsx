import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { parseHandoverCode } from '@/core/handoverCode';
import { useCodeLookUp, useEntryLockEnd } from '@/hooks/useHandover';
import { handoverText as text } from '@/i18n/handover';
import { Button } from '@/ui/components/Button';
import { Column, Row } from '@/ui/components/Layout';
import { FormField } from '@/ui/forms/FormField';
import { CodeEntryNotice } from '@/ui/handover/CodeEntryNotice';
import { HandoverSheet } from '@/ui/handover/HandoverSheet';
import { useIsLargeText } from '@/ui/theme/useTheme';

const schema = z.object({
  code: z.string().transform(parseHandoverCode).pipe(z.string(text.codeMalformed)),
});

/** The one input for pickup and gift codes. Its button scans while the input is empty. */
export function CodeEntryForm({ storeId }: { storeId: string }) {
  const lookUp = useCodeLookUp(storeId);
  const lockEnd = useEntryLockEnd(storeId);
  const isLargeText = useIsLargeText();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { code: '' },
    reValidateMode: 'onSubmit',
  });
  const hasInput = useWatch({ control, name: 'code' }) !== '';
  const isDisabled = lockEnd !== null;

  const submitCode = handleSubmit(({ code }) => {
    if (!lookUp.isPending) lookUp.mutate(code);
  });

  function closeSheet(): void {
    lookUp.reset();
    reset();
  }

  const Layout = isLargeText ? Column : Row;
  return (
    <>
      <Layout gap="sm" align={isLargeText ? 'stretch' : 'flex-start'}>
        <Column grow={!isLargeText}>
          <FormField
            control={control}
            name="code"
            label={text.codeLabel}
            placeholder={text.codeLabel}
            isLabelHidden
            editable={!isDisabled}
            autoCapitalize="characters"
            autoCorrect={false}
            autoComplete="off"
            enterKeyHint="go"
            maxLength={20}
            onChange={() => lookUp.isError && lookUp.reset()}
            onSubmitEditing={() => submitCode()}
          />
        </Column>
        {hasInput ? (
          <Button
            label={text.lookUp}
            isBusy={lookUp.isPending}
            isDisabled={isDisabled}
            onPress={submitCode}
          />
        ) : (
          <Button
            label={text.scan}
            accessibilityLabel={text.scanCode}
            icon={ScanLine}
            isDisabled={isDisabled}
            onPress={() => router.push(`/console/${storeId}/scan`)}
          />
        )}
      </Layout>
      <CodeEntryNotice error={lookUp.error} lockEnd={lockEnd} />
      {lookUp.data && (
        <HandoverSheet storeId={storeId} handover={lookUp.data} onClose={closeSheet} />
      )}
    </>
  );
}
