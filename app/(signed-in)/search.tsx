import { useLocalSearchParams } from 'expo-router';

import { GENRES } from '@/core/genres';
import { SearchScreen } from '@/ui/search/SearchScreen';

export default function SearchRoute() {
  const { genre, q } = useLocalSearchParams<{ genre?: string; q?: string }>();
  return (
    <SearchScreen initialGenre={GENRES.find((name) => name === genre) ?? null} initialText={q} />
  );
}
