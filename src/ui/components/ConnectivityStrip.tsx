import WifiOff from 'lucide-react-native/icons/wifi-off';

import { useConnectivityStatus } from '@/hooks/useConnectivity';
import { commonText } from '@/i18n/common';
import { Icon } from '@/ui/components/Icon';
import { Row } from '@/ui/components/Layout';
import { Typography } from '@/ui/components/Typography';
import { SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';

export function ConnectivityStrip() {
  const { colors } = useTheme();
  const status = useConnectivityStatus();
  if (status === 'online') return null;
  return (
    <Row
      gap="sm"
      padding="xs"
      justify="center"
      aria-live="polite"
      style={{ backgroundColor: colors.textPrimary, paddingHorizontal: SPACING.lg }}
    >
      <Icon icon={WifiOff} size={14} color="background" />
      <Typography variant="captionStrong" color="background">
        {commonText.connectivity[status]}
      </Typography>
    </Row>
  );
}
