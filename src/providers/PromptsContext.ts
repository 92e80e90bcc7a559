import { createContext, use } from 'react';

export interface ConfirmationRequest {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface UserPrompts {
  /** Opens a dialog and resolves to whether the user confirmed. */
  confirmAction(request: ConfirmationRequest): Promise<boolean>;
  showToast(message: string): void;
}

export const PromptsContext = createContext<UserPrompts | null>(null);

export function usePrompts(): UserPrompts {
  const prompts = use(PromptsContext);
  if (!prompts) throw new Error('usePrompts was called outside PromptsProvider.');
  return prompts;
}
