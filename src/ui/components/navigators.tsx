import { Tabs } from 'expo-router/js-tabs';
import { useReducedMotion } from 'react-native-reanimated';

import { TabBar, type TabBarItem } from '@/ui/components/TabBar';

/** Screens draw their own headers. */
export function useStackOptions() {
  return { headerShown: false, animation: useReducedMotion() ? 'none' : 'default' } as const;
}

/** The first item is the initial tab. */
export function TabNavigator({ items }: { items: TabBarItem[] }) {
  return (
    <Tabs
      tabBar={(props) => <TabBar items={items} {...props} />}
      screenOptions={{ headerShown: false }}
    >
      {items.flatMap((item) =>
        'routeName' in item ? [<Tabs.Screen key={item.routeName} name={item.routeName} />] : [],
      )}
    </Tabs>
  );
}
