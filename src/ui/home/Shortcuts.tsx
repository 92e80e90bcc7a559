import { router, type Href } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { GENRES } from '@/core/genres';
import { savedText } from '@/i18n/browse';
import { commonText } from '@/i18n/common';
import { ProductTile } from '@/ui/components/Bottle';
import { ChipScroller } from '@/ui/components/Chip';
import { Icon } from '@/ui/components/Icon';
import { Column } from '@/ui/components/Layout';
import { PressableSurface } from '@/ui/components/PressableSurface';
import { Typography } from '@/ui/components/Typography';
import { RADIUS, SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';

const TILE_SIZE = 58;

/** Saved, then one tile per genre. */
export function Shortcuts() {
  const { colors } = useTheme();
  return (
    <ChipScroller>
      <Shortcut label={savedText.title} href="/saved">
        <Column
          align="center"
          justify="center"
          style={[styles.tile, { backgroundColor: colors.surface, borderColor: colors.border }]}
        >
          <Icon icon={Heart} size={24} color="error" />
        </Column>
      </Shortcut>
      {GENRES.map((genre) => (
        <Shortcut key={genre} label={commonText.genres[genre]} href={`/search?genre=${genre}`}>
          <ProductTile genre={genre} size={TILE_SIZE} />
        </Shortcut>
      ))}
    </ChipScroller>
  );
}

function Shortcut({ label, href, children }: PropsWithChildren<{ label: string; href: Href }>) {
  return (
    <PressableSurface aria-label={label} onPress={() => router.push(href)} style={styles.shortcut}>
      {children}
      <Typography variant="captionStrong">{label}</Typography>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  shortcut: { alignItems: 'center', gap: SPACING.xs },
  tile: { width: TILE_SIZE, height: TILE_SIZE, borderRadius: RADIUS.control, borderWidth: 1 },
});
