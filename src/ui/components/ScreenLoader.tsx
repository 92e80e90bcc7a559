import type { ReactNode } from 'react';

import { getVisibleData, QueryFallback, type QueryState } from '@/ui/components/QueryView';
import { Screen, ScrollContent } from '@/ui/components/Screen';

interface ScreenLoaderProps<Data> {
  title: string;
  query: QueryState<Data>;
  /** Renders a whole screen. */
  children: (data: Data) => ReactNode;
}

/** The loading and failed states of a screen whose frame depends on its data. */
export function ScreenLoader<Data>({ title, query, children }: ScreenLoaderProps<Data>) {
  const data = getVisibleData(query);
  if (data !== undefined) return children(data);
  return (
    <Screen title={title}>
      <ScrollContent>
        <QueryFallback query={query} />
      </ScrollContent>
    </Screen>
  );
}
