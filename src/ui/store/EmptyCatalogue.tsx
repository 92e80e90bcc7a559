import { router } from 'expo-router';
import PackageOpen from 'lucide-react-native/icons/package-open';
import SearchX from 'lucide-react-native/icons/search-x';

import { storeText } from '@/i18n/browse';
import { Button } from '@/ui/components/Button';
import { MessageView } from '@/ui/components/MessageView';

export function EmptyCatalogue({ searchText }: { searchText: string }) {
  const message = searchText
    ? { icon: SearchX, title: storeText.noMatchTitle, message: storeText.noMatchMessage }
    : { icon: PackageOpen, title: storeText.emptyTitle, message: storeText.emptyMessage };
  return (
    <MessageView {...message}>
      <Button
        variant="secondary"
        label={storeText.searchOtherStores}
        onPress={() => router.push({ pathname: '/search', params: { q: searchText } })}
      />
    </MessageView>
  );
}
