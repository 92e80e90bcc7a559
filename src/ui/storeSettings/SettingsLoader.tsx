import type { ComponentType } from 'react';

import type { StoreSettings } from '@/api/schema';
import { useStoreSettings } from '@/hooks/useStoreSettings';
import { useConsoleStoreId } from '@/providers/ConsoleStoreContext';
import { QueryFallback } from '@/ui/components/QueryView';
import { Screen, ScrollContent } from '@/ui/components/Screen';

interface SettingsLoaderProps {
  title: string;
  form: ComponentType<{ settings: StoreSettings }>;
}

/** Renders `form` once the settings that it starts from have loaded. */
export function SettingsLoader({ title, form: Form }: SettingsLoaderProps) {
  const query = useStoreSettings(useConsoleStoreId());
  if (query.data) return <Form settings={query.data} />;
  return (
    <Screen title={title}>
      <ScrollContent>
        <QueryFallback query={query} />
      </ScrollContent>
    </Screen>
  );
}
