import Pencil from 'lucide-react-native/icons/pencil';

import type { StockEntry } from '@/api/schema';
import { formatRupees } from '@/core/money';
import { useStockEdit } from '@/hooks/useStock';
import { getErrorText } from '@/i18n/errors';
import { formatVolume } from '@/i18n/format';
import { stockText as text } from '@/i18n/stock';
import { usePrompts } from '@/providers/PromptsContext';
import { playHaptic } from '@/services/haptics';
import { Icon } from '@/ui/components/Icon';
import { Row } from '@/ui/components/Layout';
import { ProductRow } from '@/ui/components/ProductRow';
import { Toggle } from '@/ui/components/SwitchRow';
import { Typography } from '@/ui/components/Typography';

interface StockRowProps {
  storeId: string;
  entry: StockEntry;
  onPress: () => void;
}

export function StockRow({ storeId, entry, onPress }: StockRowProps) {
  const { showToast } = usePrompts();
  const edit = useStockEdit(storeId, entry);
  const isInStock = edit.isPending ? edit.variables.inStock : entry.inStock;
  const color = isInStock ? 'textPrimary' : 'textSecondary';

  async function saveInStock(inStock: boolean): Promise<void> {
    if (edit.isPending) return;
    playHaptic('selection');
    try {
      const { pricePaise, version: expectedVersion } = entry;
      const { isSaved, entry: current } = await edit.mutateAsync({
        pricePaise,
        inStock,
        expectedVersion,
      });
      if (isSaved) return;
      showToast(text.staleSwitch(formatRupees(current.pricePaise), current.inStock));
    } catch (error) {
      showToast(text.switchFailed(entry.name, getErrorText(error)));
    }
  }

  return (
    <ProductRow
      product={entry}
      detail={!isInStock && text.outOfStock}
      titleColor={color}
      isCompact
      onPress={onPress}
      action={
        <Toggle
          label={text.inStockSwitch(`${entry.name} ${formatVolume(entry.volumeMl)}`)}
          value={isInStock}
          onChange={saveInStock}
        />
      }
    >
      <Row gap="sm">
        <Typography variant="amount" color={color}>
          {formatRupees(entry.pricePaise)}
        </Typography>
        <Icon icon={Pencil} size={14} color="textSecondary" />
      </Row>
    </ProductRow>
  );
}
