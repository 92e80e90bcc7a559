import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { commonText } from '@/i18n/common';
import { usePrompts } from '@/providers/PromptsContext';

/**
 * Asks before the user leaves a form with unsaved input. Call the returned function after a save,
 * before navigating away.
 */
export function useDiscardConfirmation(hasUnsavedInput: boolean): () => void {
  const navigation = useNavigation();
  const { confirmAction } = usePrompts();
  const isSavedRef = useRef(false);
  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (isSavedRef.current || (await confirmAction(commonText.discardChanges))) {
      navigation.dispatch(data.action);
    }
  });
  return () => {
    isSavedRef.current = true;
  };
}
