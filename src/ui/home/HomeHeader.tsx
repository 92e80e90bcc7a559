import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Search from 'lucide-react-native/icons/search';
import User from 'lucide-react-native/icons/user';
import Wallet from 'lucide-react-native/icons/wallet';
import { StyleSheet } from 'react-native';

import { formatRupees } from '@/core/money';
import { useArea } from '@/hooks/useAreas';
import { useWallet } from '@/hooks/useWallet';
import { browseText, homeText } from '@/i18n/browse';
import { Icon } from '@/ui/components/Icon';
import { IconButton } from '@/ui/components/IconButton';
import { Column, Row } from '@/ui/components/Layout';
import { PressableSurface } from '@/ui/components/PressableSurface';
import { Typography } from '@/ui/components/Typography';
import { RADIUS, SPACING } from '@/ui/theme/tokens';
import { useIsLargeText, useTheme } from '@/ui/theme/useTheme';

/** The header is pinned, so its text grows less than the text that scrolls. */
const PINNED_TEXT = { numberOfLines: 1, maxFontSizeMultiplier: 1.3 };

interface HomeHeaderProps {
  isNearStores?: boolean;
  hidesSearch?: boolean;
}

export function HomeHeader({ isNearStores, hidesSearch }: HomeHeaderProps) {
  const area = useArea();
  return (
    <Column gap="sm" style={styles.header}>
      <Row gap="sm">
        <PressableSurface
          aria-label={homeText.changeAreaFrom(area.name)}
          onPress={() => router.push('/areas')}
          style={styles.areaSwitch}
        >
          <Typography variant="caption" color="textSecondary" {...PINNED_TEXT}>
            {isNearStores ? homeText.storesNear : homeText.storesIn}
          </Typography>
          <Row gap="xs">
            <Typography variant="heading" {...PINNED_TEXT}>
              {area.name}
            </Typography>
            <Icon icon={ChevronDown} size={18} />
          </Row>
        </PressableSurface>
        <BalancePill />
        <IconButton
          icon={User}
          variant="outlined"
          label={homeText.account}
          onPress={() => router.push('/account')}
        />
      </Row>
      {!hidesSearch && <SearchBar />}
    </Column>
  );
}

/** With large text only the icon shows, which leaves the area's name its room. */
function BalancePill() {
  const isLargeText = useIsLargeText();
  const { colors } = useTheme();
  const wallet = useWallet().data;
  const balance = wallet && formatRupees(wallet.balancePaise);
  return (
    <PressableSurface
      aria-label={balance ? homeText.walletBalance(balance) : homeText.wallet}
      onPress={() => router.navigate('/wallet')}
      style={[styles.pill, { backgroundColor: colors.surface, borderColor: colors.border }]}
    >
      <Icon icon={Wallet} size={18} />
      {balance && !isLargeText ? (
        <Typography variant="amount" {...PINNED_TEXT}>
          {balance}
        </Typography>
      ) : null}
    </PressableSurface>
  );
}

function SearchBar() {
  const { colors } = useTheme();
  return (
    <PressableSurface
      aria-label={browseText.searchDrinks}
      onPress={() => router.push('/search')}
      style={[styles.search, { backgroundColor: colors.surface, borderColor: colors.borderStrong }]}
    >
      <Row gap="sm">
        <Icon icon={Search} size={20} color="textSecondary" />
        <Typography color="textSecondary" {...PINNED_TEXT}>
          {browseText.searchPlaceholder}
        </Typography>
      </Row>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  areaSwitch: { flex: 1 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs + 2,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
  search: {
    minHeight: 52,
    paddingHorizontal: SPACING.md + 2,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
});
