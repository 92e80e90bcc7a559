import { router } from 'expo-router';
import { useState } from 'react';

import { parseHandoverCode } from '@/core/handoverCode';
import { useCodeLookUp, useEntryLockEnd } from '@/hooks/useHandover';
import { handoverText } from '@/i18n/handover';
import { useConsoleStoreId } from '@/providers/ConsoleStoreContext';
import { Button } from '@/ui/components/Button';
import { Notice } from '@/ui/components/Notice';
import { QrScanView } from '@/ui/components/QrScanView';
import { Screen } from '@/ui/components/Screen';
import { CodeEntryNotice } from '@/ui/handover/CodeEntryNotice';
import { HandoverSheet } from '@/ui/handover/HandoverSheet';

const text = handoverText.scanner;

export function HandoverScanScreen() {
  const storeId = useConsoleStoreId();
  const lookUp = useCodeLookUp(storeId);
  const lockEnd = useEntryLockEnd(storeId);
  const [isForeignQr, setIsForeignQr] = useState(false);
  const returnToCodeEntry = () => router.dismissTo(`/console/${storeId}`);

  function lookUpScannedText(scannedText: string): void {
    const code = parseHandoverCode(scannedText);
    setIsForeignQr(code === null);
    if (code) lookUp.mutate(code);
    else lookUp.reset();
  }

  return (
    <Screen
      title={handoverText.scanCode}
      footer={
        <>
          {isForeignQr && <Notice title={text.foreignQr} />}
          <CodeEntryNotice error={lookUp.error} lockEnd={lockEnd} />
          <Button label={text.typeInstead} variant="secondary" onPress={returnToCodeEntry} />
        </>
      }
    >
      <QrScanView
        onScan={lookUpScannedText}
        isPaused={lookUp.isPending || lookUp.isSuccess || lockEnd !== null}
        instruction={lookUp.isPending ? text.checking : text.instruction}
        explanation={text.explanation}
      />
      {lookUp.data && (
        <HandoverSheet storeId={storeId} handover={lookUp.data} onClose={returnToCodeEntry} />
      )}
    </Screen>
  );
}
