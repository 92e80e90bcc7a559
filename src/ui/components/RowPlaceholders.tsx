import { View, type DimensionValue } from 'react-native';

import { useHasElapsed } from '@/hooks/useHasElapsed';
import { commonText } from '@/i18n/common';
import { RowCard } from '@/ui/components/Card';
import { Column, Row } from '@/ui/components/Layout';
import { RADIUS } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';

/** A faster answer shows no placeholder at all. */
const PLACEHOLDER_DELAY_MS = 180;
const TITLE_WIDTHS = ['70%', '55%', '80%', '60%', '72%'] as const;

function PlaceholderBlock({ width, height }: { width: DimensionValue; height: number }) {
  const { colors } = useTheme();
  return (
    <View
      style={{ width, height, borderRadius: RADIUS.control, backgroundColor: colors.surfaceMuted }}
    />
  );
}

/** `leadingSize` is the size of the picture or icon that the real rows start with. */
export function RowPlaceholders({ leadingSize }: { leadingSize?: number }) {
  if (!useHasElapsed(PLACEHOLDER_DELAY_MS)) return null;

  return (
    <View accessible role="progressbar" aria-label={commonText.loading}>
      <RowCard>
        {TITLE_WIDTHS.map((width) => (
          <Row key={width} gap="md" padding="lg">
            {leadingSize ? <PlaceholderBlock width={leadingSize} height={leadingSize} /> : null}
            <Column gap="sm" grow>
              <PlaceholderBlock width={width} height={16} />
              <PlaceholderBlock width="40%" height={12} />
            </Column>
            <PlaceholderBlock width={48} height={16} />
          </Row>
        ))}
      </RowCard>
    </View>
  );
}
