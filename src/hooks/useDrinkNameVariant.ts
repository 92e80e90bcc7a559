import { useIsNarrow } from '@/hooks/useIsNarrow';

const MAX_TITLE_LENGTH = 30;
const MAX_NARROW_TITLE_WORD_LENGTH = 9;

/** The text variant for a drink's name beside its bottle, small enough to keep words unbroken. */
export function useDrinkNameVariant(name: string): 'title' | 'heading' {
  const isNarrow = useIsNarrow();
  const hasLongWord = name.split(' ').some((word) => word.length > MAX_NARROW_TITLE_WORD_LENGTH);
  return name.length > MAX_TITLE_LENGTH || (isNarrow && hasLongWord) ? 'heading' : 'title';
}
