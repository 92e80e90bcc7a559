import type { Drink } from '@/core/genres';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { formatVolume, joinDetails } from '@/i18n/format';
import { ProductTile } from '@/ui/components/Bottle';
import { ListRow, type ListRowProps } from '@/ui/components/ListRow';

const SMALL_TILE_SIZE = 44;

interface ProductRowProps extends Omit<ListRowProps, 'title' | 'subtitle' | 'leading'> {
  product: Drink;
  /** Follows the volume. */
  detail?: string | false;
  isCompact?: boolean;
}

export function ProductRow({ product, detail, isCompact, ...rowProps }: ProductRowProps) {
  const isNarrow = useIsNarrow();
  const size = isCompact || isNarrow ? SMALL_TILE_SIZE : undefined;
  return (
    <ListRow
      title={product.name}
      subtitle={joinDetails(formatVolume(product.volumeMl), detail)}
      leading={<ProductTile genre={product.genre} name={product.name} size={size} />}
      {...rowProps}
    />
  );
}
