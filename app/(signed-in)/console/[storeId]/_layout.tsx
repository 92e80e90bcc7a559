import { useLocalSearchParams } from 'expo-router';

import { ConsoleNavigator } from '@/ui/shell/ConsoleNavigator';

export const unstable_settings = { anchor: '(tabs)' };

export default function ConsoleLayout() {
  const { storeId } = useLocalSearchParams<{ storeId: string }>();
  return <ConsoleNavigator storeId={storeId} />;
}
