import Clock from 'lucide-react-native/icons/clock';

import { searchText } from '@/i18n/browse';
import { Button } from '@/ui/components/Button';
import { Chip, ChipScroller } from '@/ui/components/Chip';
import { GroupLabel } from '@/ui/components/Headings';
import { Column, Row } from '@/ui/components/Layout';
import { SPACING } from '@/ui/theme/tokens';

interface RecentSearchesProps {
  searches: string[];
  onSelect: (text: string) => void;
  onClear: () => void;
}

export function RecentSearches({ searches, onSelect, onClear }: RecentSearchesProps) {
  return (
    <Column style={{ marginTop: -SPACING.md }}>
      <Row justify="space-between" style={{ marginEnd: -SPACING.md }}>
        <GroupLabel>{searchText.recent}</GroupLabel>
        <Button
          variant="text"
          isCompact
          label={searchText.clear}
          accessibilityLabel={searchText.clearRecent}
          onPress={onClear}
        />
      </Row>
      <ChipScroller>
        {searches.map((text) => (
          <Chip key={text} icon={Clock} label={text} onPress={() => onSelect(text)} />
        ))}
      </ChipScroller>
    </Column>
  );
}
