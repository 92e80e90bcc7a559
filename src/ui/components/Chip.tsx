import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { GENRES, type Genre } from '@/core/genres';
import { commonText } from '@/i18n/common';
import { Icon, type IconComponent } from '@/ui/components/Icon';
import { Row } from '@/ui/components/Layout';
import { PressableSurface } from '@/ui/components/PressableSurface';
import { Typography } from '@/ui/components/Typography';
import { RADIUS, SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Leave it out for a chip that is an action and not a choice. */
  isSelected?: boolean;
  icon?: IconComponent;
}

export function Chip({ label, onPress, isSelected, icon }: ChipProps) {
  const { colors } = useTheme();
  const color = isSelected ? 'onPrimary' : 'textPrimary';
  return (
    <PressableSurface
      onPress={() => onPress()}
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
    >
      <Row
        gap="xs"
        style={[
          styles.chip,
          {
            backgroundColor: isSelected ? colors.primary : colors.surface,
            borderColor: isSelected ? colors.primary : colors.borderStrong,
          },
        ]}
      >
        {icon && <Icon icon={icon} size={16} color={color} />}
        <Typography variant="detailStrong" color={color} numberOfLines={1}>
          {label}
        </Typography>
      </Row>
    </PressableSurface>
  );
}

/** Scrolls sideways from edge to edge, inside content that has the screen margin. */
export function ChipScroller({ children }: PropsWithChildren) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

interface GenreChipsProps {
  /** Null is "All". */
  value: Genre | null;
  onChange: (genre: Genre | null) => void;
  genres?: readonly Genre[];
  /** A control that scrolls in front of the chips. */
  leading?: ReactNode;
}

export function GenreChips({ value, onChange, genres = GENRES, leading }: GenreChipsProps) {
  return (
    <ChipScroller>
      {leading}
      {[null, ...genres].map((genre) => (
        <Chip
          key={genre ?? 'all'}
          label={genre ? commonText.genres[genre] : commonText.all}
          isSelected={genre === value}
          onPress={() => onChange(genre)}
        />
      ))}
    </ChipScroller>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 38,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md + 2,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
  scroller: { marginHorizontal: -SPACING.lg, flexGrow: 0, flexShrink: 0 },
  scrollerContent: { paddingHorizontal: SPACING.lg, gap: SPACING.sm },
});
