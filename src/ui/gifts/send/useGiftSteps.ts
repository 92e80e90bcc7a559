import { useIsMutating } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import { Keyboard } from 'react-native';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

type GiftStep = 'drink' | 'store' | 'recipient' | 'message' | 'review';

export type GiftSteps = ReturnType<typeof useGiftSteps>;

/** The steps within the one route. The header's, Android's and iOS's Back all go one step back. */
export function useGiftSteps(hasProduct: boolean, hasStore: boolean) {
  const navigation = useNavigation();
  const isSubmitting = useIsMutating() > 0;
  const [skipped, setSkipped] = useState({ drink: hasProduct, store: hasStore });
  const [index, setIndex] = useState(0);
  const steps: GiftStep[] = [
    ...(['drink', 'store'] as const).filter((step) => !skipped[step]),
    'recipient',
    'message',
    'review',
  ];

  function showStep(newIndex: number): void {
    Keyboard.dismiss();
    setIndex(newIndex);
  }

  usePreventRemove(index > 0, ({ data: { action } }) => {
    if (!BACK_ACTION_TYPES.includes(action.type)) navigation.dispatch(action);
    else if (!isSubmitting) showStep(index - 1);
  });

  return {
    current: steps[index] ?? 'review',
    index,
    count: steps.length,
    isStoreFixed: skipped.store,
    goNext: () => showStep(index + 1),
    goTo: (step: GiftStep) => showStep(steps.indexOf(step)),
    /** Returns to the choice of a drink, with no step skipped. */
    restart(): void {
      setSkipped({ drink: false, store: false });
      showStep(0);
    },
  };
}
