import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { commonText } from '@/i18n/common';
import { CardSegment } from '@/ui/components/Card';
import { GroupLabel } from '@/ui/components/Headings';
import { Column } from '@/ui/components/Layout';
import { Notice } from '@/ui/components/Notice';
import {
  getVisibleData,
  QueryFallback,
  StaleNotice,
  useIsStale,
  type QueryState,
} from '@/ui/components/QueryView';
import { SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';

interface PagedQueryState<Data> extends QueryState<Data> {
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?: () => Promise<unknown>;
}

interface QueryListProps<Data, Item> extends Pick<
  FlashListProps<Item>,
  'renderScrollComponent' | 'onScroll'
> {
  query: PagedQueryState<Data>;
  /** Use `flattenPages` for a paged query. */
  getItems: (data: Data) => Item[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  /** Consecutive items of one group share a card under a label. */
  getGroup?: (item: Item) => string;
  renderGroupHeading?: (group: string) => ReactElement;
  /** Scrolls with the rows and stays in every state. */
  header?: ReactNode;
  /** Edge-to-edge content above the header. */
  banner?: ReactNode;
  empty: ReactElement;
  showsPrices?: boolean;
  placeholderLeadingSize?: number;
}

/** A virtualised, paged list in all five states: loading, failed, empty, data and old data. */
export function QueryList<Data, Item>({ query, getGroup, ...props }: QueryListProps<Data, Item>) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isStale = useIsStale(query);
  const data = getVisibleData(query);
  const items = data === undefined ? [] : props.getItems(data);

  function renderItem({ item, index }: { item: Item; index: number }): ReactElement {
    const group = getGroup?.(item);
    const isInGroup = (other: Item | undefined) =>
      other !== undefined && getGroup?.(other) === group;
    const isFirst = !isInGroup(items[index - 1]);
    return (
      <View style={styles.margin}>
        {isFirst && group !== undefined && (
          <View style={[styles.groupHeading, index > 0 && styles.laterGroupHeading]}>
            {props.renderGroupHeading?.(group) ?? <GroupLabel>{group}</GroupLabel>}
          </View>
        )}
        <CardSegment isFirst={isFirst} isLast={!isInGroup(items[index + 1])}>
          {props.renderRow(item)}
        </CardSegment>
      </View>
    );
  }

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage?.();
  }

  return (
    <FlashList
      data={items}
      keyExtractor={props.getKey}
      renderItem={renderItem}
      ListHeaderComponent={
        <>
          {props.banner}
          <Column gap="md" style={props.header || isStale ? styles.header : styles.spacer}>
            {props.header}
            <StaleNotice query={query} showsPrices={props.showsPrices} />
          </Column>
        </>
      }
      ListEmptyComponent={
        <View style={styles.margin}>
          {data === undefined ? (
            <QueryFallback query={query} placeholderLeadingSize={props.placeholderLeadingSize} />
          ) : (
            props.empty
          )}
        </View>
      }
      ListFooterComponent={
        <Column padding="md">
          {query.isFetchingNextPage && <ActivityIndicator color={colors.primary} />}
          {query.isFetchNextPageError && !query.isFetchingNextPage && (
            <Notice
              title={commonText.loadMoreFailed}
              actionLabel={commonText.retry}
              onPress={loadNextPage}
            />
          )}
        </Column>
      }
      // FlashList reports the end again after each render, which would retry a failure forever.
      onEndReached={query.isFetchNextPageError ? undefined : loadNextPage}
      onEndReachedThreshold={1}
      onRefresh={refreshList}
      refreshing={isRefreshing}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      onScroll={props.onScroll}
      renderScrollComponent={props.renderScrollComponent}
    />
  );
}

const styles = StyleSheet.create({
  margin: { paddingHorizontal: SPACING.lg },
  header: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  spacer: { height: SPACING.sm },
  groupHeading: { paddingBottom: SPACING.sm },
  laterGroupHeading: { paddingTop: SPACING.lg },
});
