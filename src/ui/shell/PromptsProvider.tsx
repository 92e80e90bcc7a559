import { useEffect, useMemo, useState, type PropsWithChildren } from 'react';
import { AccessibilityInfo } from 'react-native';

import {
  PromptsContext,
  type ConfirmationRequest,
  type UserPrompts,
} from '@/providers/PromptsContext';
import { ConfirmationDialog } from '@/ui/components/ConfirmationDialog';
import { Toast } from '@/ui/components/Toast';

const TOAST_DURATION_MS = 3_500;

interface OpenConfirmation {
  request: ConfirmationRequest;
  resolve: (isConfirmed: boolean) => void;
}

export function PromptsProvider({ children }: PropsWithChildren) {
  const [confirmation, setConfirmation] = useState<OpenConfirmation | null>(null);
  const [toast, setToast] = useState<{ message: string } | null>(null);
  const prompts = useMemo<UserPrompts>(
    () => ({
      confirmAction: (request) => new Promise((resolve) => setConfirmation({ request, resolve })),
      showToast: (message) => setToast({ message }),
    }),
    [],
  );

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  function answerConfirmation(isConfirmed: boolean): void {
    confirmation?.resolve(isConfirmed);
    setConfirmation(null);
  }

  return (
    <PromptsContext value={prompts}>
      {children}
      {toast && <Toast message={toast.message} />}
      {confirmation && (
        <ConfirmationDialog request={confirmation.request} onAnswer={answerConfirmation} />
      )}
    </PromptsContext>
  );
}
