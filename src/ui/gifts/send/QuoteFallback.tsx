import PackageX from 'lucide-react-native/icons/package-x';

import { hasErrorCode, isRefusal } from '@/api/ApiError';
import { getErrorText } from '@/i18n/errors';
import { sendGiftText as text } from '@/i18n/gifts';
import { Button } from '@/ui/components/Button';
import { MessageView } from '@/ui/components/MessageView';
import { QueryFallback, type QueryState } from '@/ui/components/QueryView';
import type { StepProps } from '@/ui/gifts/send/StepLayout';

/** What a step shows without a quote: loading, a failure, or the refusal with a way on. */
export function QuoteFallback({ quote, draft, steps }: StepProps & { quote: QueryState<unknown> }) {
  const { error } = quote;
  if (!isRefusal(error) || hasErrorCode(error, 'rate_limited')) {
    return <QueryFallback query={quote} placeholderLeadingSize={40} />;
  }

  function chooseAnotherDrink(): void {
    draft.update({ productId: undefined, storeId: undefined });
    steps.restart();
  }

  const isNotStocked = hasErrorCode(error, 'gift_not_stocked') && !draft.storeId;
  return (
    <MessageView
      icon={PackageX}
      title={text.store.unavailableTitle}
      message={isNotStocked ? text.store.unavailableMessage : getErrorText(error)}
    >
      <Button label={text.chooseAnotherDrink} onPress={chooseAnotherDrink} />
    </MessageView>
  );
}
