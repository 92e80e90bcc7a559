import { useIsFocused } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Search from 'lucide-react-native/icons/search';
import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { useAndroidBackButton } from '@/hooks/useAndroidBackButton';
import { storeText } from '@/i18n/browse';
import { GenreChips } from '@/ui/components/Chip';
import { IconButton } from '@/ui/components/IconButton';
import { Column, Row } from '@/ui/components/Layout';
import { SearchField } from '@/ui/components/SearchField';
import { SPACING } from '@/ui/theme/tokens';

interface CatalogueChipsProps extends ComponentProps<typeof GenreChips> {
  onSearch: () => void;
}

export function CatalogueChips({ onSearch, ...chipProps }: CatalogueChipsProps) {
  return (
    <Column style={styles.chips}>
      <GenreChips
        leading={
          <IconButton
            icon={Search}
            size={20}
            variant="outlined"
            label={storeText.search}
            onPress={onSearch}
          />
        }
        {...chipProps}
      />
    </Column>
  );
}

interface CatalogueSearchBarProps {
  text: string;
  onChangeText: (text: string) => void;
  onClose: () => void;
}

/** Replaces the map and the store's details, which leaves the room above the keyboard to results. */
export function CatalogueSearchBar({ text, onChangeText, onClose }: CatalogueSearchBarProps) {
  // A screen on top of this one keeps its own back button.
  const isFocused = useIsFocused();
  return (
    <Row style={styles.searchBar}>
      <IconButton icon={ChevronLeft} label={storeText.closeSearch} onPress={onClose} />
      <Column grow>
        <SearchField label={storeText.search} value={text} onChangeText={onChangeText} autoFocus />
      </Column>
      {isFocused && <AndroidBackButton onBack={onClose} />}
    </Row>
  );
}

function AndroidBackButton({ onBack }: { onBack: () => void }) {
  useAndroidBackButton(onBack);
  return null;
}

const styles = StyleSheet.create({
  chips: { marginTop: -SPACING.xs },
  searchBar: { paddingVertical: SPACING.sm, paddingStart: SPACING.xs, paddingEnd: SPACING.lg },
});
