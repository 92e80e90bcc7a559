import Clock from 'lucide-react-native/icons/clock';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactNode } from 'react';

import { hasErrorCode, isRefusal } from '@/api/ApiError';
import { useConnectivityStatus } from '@/hooks/useConnectivity';
import { commonText } from '@/i18n/common';
import { getErrorText } from '@/i18n/errors';
import { formatNearbyTime } from '@/i18n/format';
import { Button } from '@/ui/components/Button';
import { MessageView } from '@/ui/components/MessageView';
import { Notice } from '@/ui/components/Notice';
import { RowPlaceholders } from '@/ui/components/RowPlaceholders';

/** The part of a react-query result that the views need. */
export interface QueryState<Data> {
  data: Data | undefined;
  dataUpdatedAt: number;
  error: Error | null;
  isFetching: boolean;
  refetch(): Promise<unknown>;
}

/** Old data survives a failed refresh, but not the server's refusal to show it. */
export function getVisibleData<Data>(query: QueryState<Data>): Data | undefined {
  return isRefusal(query.error) && !hasErrorCode(query.error, 'rate_limited')
    ? undefined
    : query.data;
}

interface QueryFallbackProps {
  query: QueryState<unknown>;
  /** The size of the picture or icon in the placeholder rows. */
  placeholderLeadingSize?: number;
}

/** What a query without data shows: placeholders, or the failure with a retry. */
export function QueryFallback({ query, placeholderLeadingSize }: QueryFallbackProps) {
  if (!query.error) return <RowPlaceholders leadingSize={placeholderLeadingSize} />;
  return (
    <MessageView
      icon={CloudAlert}
      title={commonText.loadFailed}
      message={getErrorText(query.error)}
    >
      <Button
        label={commonText.retry}
        variant="secondary"
        isBusy={query.isFetching}
        onPress={query.refetch}
      />
    </MessageView>
  );
}

interface StaleNoticeProps {
  query: QueryState<unknown>;
  /** Words the notice as "Prices as of …". */
  showsPrices?: boolean;
}

export function useIsStale(query: QueryState<unknown>): boolean {
  const isOnline = useConnectivityStatus() === 'online';
  // Placeholder data from the previous query key has no update time.
  const hasOwnData = getVisibleData(query) !== undefined && query.dataUpdatedAt > 0;
  return hasOwnData && (query.error !== null || !isOnline);
}

/** Says how old the data is while it cannot be refreshed; otherwise renders nothing. */
export function StaleNotice({ query, showsPrices }: StaleNoticeProps) {
  if (!useIsStale(query)) return null;
  const formatTitle = showsPrices ? commonText.pricesAsOf : commonText.updatedAt;
  return (
    <Notice
      icon={Clock}
      title={formatTitle(formatNearbyTime(query.dataUpdatedAt))}
      actionLabel={commonText.retry}
      onPress={query.refetch}
    />
  );
}

interface QueryViewProps<Data> extends QueryFallbackProps, StaleNoticeProps {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

/** Loading, failed, data, or old data under a notice. */
export function QueryView<Data>({ children, ...props }: QueryViewProps<Data>) {
  const data = getVisibleData(props.query);
  if (data === undefined) return <QueryFallback {...props} />;
  return (
    <>
      <StaleNotice {...props} />
      {children(data)}
    </>
  );
}
