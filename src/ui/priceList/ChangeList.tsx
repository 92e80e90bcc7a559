import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactNode } from 'react';

import type { PriceListChanges, PriceListPreviewRow, RejectedRow } from '@/api/schema';
import { formatRupees } from '@/core/money';
import { joinDetails } from '@/i18n/format';
import { priceListText as text } from '@/i18n/priceList';
import { Badge } from '@/ui/components/Badge';
import { Chip, ChipScroller } from '@/ui/components/Chip';
import { GroupLabel } from '@/ui/components/Headings';
import { IconCircle } from '@/ui/components/Icon';
import { ListRow } from '@/ui/components/ListRow';
import { Notice } from '@/ui/components/Notice';
import { ProductRow } from '@/ui/components/ProductRow';
import { QueryList } from '@/ui/components/QueryList';
import type { QueryState } from '@/ui/components/QueryView';
import { Typography } from '@/ui/components/Typography';

const GROUPS = ['changed', 'new', 'rejected', 'unchanged'] as const;

function RejectedFileRow({ row }: { row: RejectedRow }) {
  return (
    <ListRow
      title={joinDetails(text.line(row.lineNumber), row.name)}
      leading={<IconCircle icon={CircleAlert} color="error" background="errorSurface" />}
    >
      <Typography variant="detail" color="textSecondary">
        {text.rejections[row.reason]}
      </Typography>
    </ListRow>
  );
}

function AcceptedFileRow({ row }: { row: PriceListPreviewRow }) {
  const { pricePaise, previousPricePaise, inStock, previousInStock } = row;
  const hasNewPrice = previousPricePaise !== null && previousPricePaise !== pricePaise;
  const stockDetail = inStock ? previousInStock === false && text.backInStock : text.outOfStock;
  return (
    <ProductRow
      product={row}
      detail={stockDetail}
      isCompact
      trailing={
        <>
          <Typography variant="amount">{formatRupees(pricePaise)}</Typography>
          {hasNewPrice && (
            <Badge
              label={text.previousPrice(formatRupees(previousPricePaise))}
              tone={row.isLargeChange ? 'warning' : 'neutral'}
            />
          )}
        </>
      }
    >
      {row.isLargeChange && (
        <Typography variant="captionStrong" color="warning">
          {text.largeChange}
        </Typography>
      )}
    </ProductRow>
  );
}

interface ChangeListProps {
  query: QueryState<unknown>;
  changes: PriceListChanges;
  header: ReactNode;
}

/** The rows of a previewed file, one kind at a time. */
export function ChangeList({ query, changes, header }: ChangeListProps) {
  const [group, setGroup] = useState(
    () => GROUPS.find((option) => changes[`${option}Count`] > 0) ?? GROUPS[0],
  );
  const rows: (PriceListPreviewRow | RejectedRow)[] = changes[`${group}Rows`];
  const rowCount = changes[`${group}Count`];
  return (
    <QueryList
      query={query}
      getItems={() => rows}
      getKey={({ lineNumber }) => String(lineNumber)}
      renderRow={(row) =>
        'reason' in row ? <RejectedFileRow row={row} /> : <AcceptedFileRow row={row} />
      }
      header={
        <>
          {header}
          {changes.largeChangeCount > 0 && (
            <Notice title={text.largeChanges(changes.largeChangeCount)} />
          )}
          <ChipScroller>
            {GROUPS.map((option) => (
              <Chip
                key={option}
                label={text.groupCount(text.groups[option], changes[`${option}Count`])}
                isSelected={option === group}
                onPress={() => setGroup(option)}
              />
            ))}
          </ChipScroller>
          {rows.length < rowCount && (
            <GroupLabel>{text.truncated(rows.length, rowCount)}</GroupLabel>
          )}
        </>
      }
      empty={<Notice tone="neutral" title={text.emptyGroup} />}
    />
  );
}
