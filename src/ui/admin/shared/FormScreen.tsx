import type { PropsWithChildren, ReactNode } from 'react';

import { Button } from '@/ui/components/Button';
import { ErrorNotice } from '@/ui/components/Notice';
import { getVisibleData, QueryFallback, type QueryState } from '@/ui/components/QueryView';
import { Screen, ScrollContent } from '@/ui/components/Screen';

export interface FormContainerProps extends PropsWithChildren {
  title: string;
  submitLabel: string;
  onSubmit: () => void;
  isBusy: boolean;
  error: unknown;
}

export function FormScreen({ title, children, ...props }: FormContainerProps) {
  const footer = (
    <>
      <ErrorNotice error={props.error} />
      <Button label={props.submitLabel} isBusy={props.isBusy} onPress={props.onSubmit} />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      <ScrollContent>{children}</ScrollContent>
    </Screen>
  );
}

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
