import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { StyleSheet } from 'react-native';

import type { WalletView } from '@/api/schema';
import { formatRupees } from '@/core/money';
import { useNow } from '@/hooks/useNow';
import { usePaymentDisabledReason } from '@/hooks/usePayment';
import { tabText } from '@/i18n/navigation';
import { walletText as text } from '@/i18n/wallet';
import { Button } from '@/ui/components/Button';
import { GradientSurface } from '@/ui/components/GradientSurface';
import { Column, Row } from '@/ui/components/Layout';
import { Typography } from '@/ui/components/Typography';
import { UsageBar } from '@/ui/components/UsageBar';
import { describeAllowance, getTopUpDisabledReason } from '@/ui/payments/walletMessages';
import { SPACING } from '@/ui/theme/tokens';

interface BalanceCardProps {
  /** Undefined until it has loaded. */
  wallet: WalletView | undefined;
  onTopUp: () => void;
}

export function BalanceCard({ wallet, onTopUp }: BalanceCardProps) {
  const now = useNow();
  const connectionReason = usePaymentDisabledReason();
  const disabledReason = connectionReason ?? (wallet && getTopUpDisabledReason(wallet, now));
  const capPaise = wallet?.monthlyLoadCapPaise ?? 1;

  return (
    <GradientSurface gradient="brand" style={styles.card}>
      <Column>
        <Typography variant="detail" color="onFeatureSecondary">
          {text.balance}
        </Typography>
        <Typography variant="amountDisplay" color="onFeature" maxFontSizeMultiplier={1.2}>
          {wallet ? formatRupees(wallet.balancePaise) : text.unknownBalance}
        </Typography>
      </Column>
      <Column gap="sm">
        <UsageBar
          value={wallet ? capPaise - wallet.addablePaise : 0}
          maxValue={capPaise}
          color="accent"
          trackColor="featureControl"
        />
        <Typography variant="detail" color="onFeatureSecondary" aria-live="polite">
          {disabledReason ?? (wallet ? describeAllowance(wallet) : ' ')}
        </Typography>
      </Column>
      <Row gap="sm" wrap>
        <Button
          label={text.topUp}
          icon={Plus}
          variant="featurePrimary"
          onPress={onTopUp}
          isDisabled={!wallet || disabledReason !== undefined}
          style={styles.action}
        />
        <Button
          label={tabText.scanPay}
          icon={ScanLine}
          variant="featureSecondary"
          onPress={() => router.push('/scan')}
          style={styles.action}
        />
      </Row>
    </GradientSurface>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  action: { flexGrow: 1 },
});
