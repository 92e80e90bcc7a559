import Store from 'lucide-react-native/icons/store';

import type { PayeeStore } from '@/api/schema';
import { IconCircle } from '@/ui/components/Icon';
import { ListRow } from '@/ui/components/ListRow';

export function PayeeRow({ store }: { store: PayeeStore }) {
  return (
    <ListRow title={store.name} subtitle={store.address} leading={<IconCircle icon={Store} />} />
  );
}
