import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';

import { MAX_LINE_QUANTITY } from '@/core/cart';
import { commonText } from '@/i18n/common';
import { Button } from '@/ui/components/Button';
import { IconButton } from '@/ui/components/IconButton';
import { Row } from '@/ui/components/Layout';
import { Typography } from '@/ui/components/Typography';
import { RADIUS } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';

interface QuantityControlProps {
  /** Names the product for screen readers. */
  name: string;
  quantity: number;
  onChange: (quantity: number) => void;
}

/** "Add" at zero, then a stepper. */
export function QuantityControl({ name, quantity, onChange }: QuantityControlProps) {
  const { colors } = useTheme();
  if (quantity === 0) {
    return (
      <Button
        variant="secondary"
        isCompact
        label={commonText.add}
        accessibilityLabel={commonText.addProduct(name)}
        onPress={() => onChange(1)}
      />
    );
  }
  return (
    <Row style={{ backgroundColor: colors.primary, borderRadius: RADIUS.control }}>
      <IconButton
        icon={Minus}
        size={18}
        color="onPrimary"
        label={commonText.decreaseQuantity(name)}
        onPress={() => onChange(quantity - 1)}
      />
      <Typography
        variant="amount"
        color="onPrimary"
        align="center"
        aria-live="polite"
        style={{ minWidth: 22, marginHorizontal: -9, pointerEvents: 'none' }}
      >
        {quantity}
      </Typography>
      <IconButton
        icon={Plus}
        size={18}
        color="onPrimary"
        label={commonText.increaseQuantity(name)}
        isDisabled={quantity >= MAX_LINE_QUANTITY}
        onPress={() => onChange(quantity + 1)}
      />
    </Row>
  );
}
