import Heart from 'lucide-react-native/icons/heart';

import { useSetSaved, type SavedKind } from '@/hooks/useSaved';
import { browseText } from '@/i18n/browse';
import { getErrorText } from '@/i18n/errors';
import { usePrompts } from '@/providers/PromptsContext';
import { playHaptic } from '@/services/haptics';
import { IconButton } from '@/ui/components/IconButton';

interface SaveButtonProps {
  kind: SavedKind;
  id: string;
  name: string;
  isSaved: boolean;
  variant?: 'floating';
}

/** The heart changes at once, and changes back if the request fails. */
export function SaveButton({ kind, id, name, variant, ...props }: SaveButtonProps) {
  const { showToast } = usePrompts();
  const mutation = useSetSaved(kind, id);
  const isSaved = mutation.isPending ? mutation.variables : props.isSaved;

  function toggleSaved(): void {
    // Two requests in flight could reach the server in either order.
    if (mutation.isPending) return;
    playHaptic('selection');
    mutation.mutate(!isSaved, { onError: (error) => showToast(getErrorText(error)) });
  }

  return (
    <IconButton
      icon={Heart}
      label={isSaved ? browseText.unsave(name) : browseText.save(name)}
      color={isSaved ? 'error' : 'textPrimary'}
      isFilled={isSaved}
      variant={variant}
      onPress={toggleSaved}
    />
  );
}
