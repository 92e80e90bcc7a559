import MapIcon from 'lucide-react-native/icons/map';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Point } from '@/core/geography';
import { useConnectivityStatus } from '@/hooks/useConnectivity';
import { commonText } from '@/i18n/common';
import { useAdapters } from '@/providers/ServicesProvider';
import type { MapProps } from '@/services/adapters';
import { Icon } from '@/ui/components/Icon';
import { Column } from '@/ui/components/Layout';
import { Typography } from '@/ui/components/Typography';
import { useTheme } from '@/ui/theme/useTheme';

interface MapPanelProps extends MapProps {
  userPoint?: Point | null;
  /** Gives the panel its size. */
  style: StyleProp<ViewStyle>;
}

/** The map with the user's position, or a plain placeholder without a connection. */
export function MapPanel({ userPoint, markers, style, ...mapProps }: MapPanelProps) {
  const { colors } = useTheme();
  const { Map } = useAdapters().map;
  const isOnline = useConnectivityStatus() === 'online';
  const userMarkers = userPoint ? [{ id: 'user', ...userPoint, element: <UserDot /> }] : [];
  return (
    <View style={[{ backgroundColor: colors.border, overflow: 'hidden' }, style]}>
      {isOnline ? (
        <Map markers={[...userMarkers, ...markers]} {...mapProps} />
      ) : (
        <Column grow gap="xs" align="center" justify="center">
          <Icon icon={MapIcon} size={28} color="textSecondary" />
          <Typography variant="detail" color="textSecondary">
            {commonText.mapUnavailable}
          </Typography>
        </Column>
      )}
    </View>
  );
}

function UserDot() {
  return (
    <View accessible role="img" aria-label={commonText.yourLocation} style={styles.halo}>
      <View style={styles.dot} />
    </View>
  );
}

const styles = StyleSheet.create({
  halo: {
    padding: 11,
    borderRadius: 20,
    backgroundColor: 'rgba(47, 124, 232, 0.2)',
    pointerEvents: 'none',
  },
  dot: {
    width: 18,
    height: 18,
    borderRadius: 9,
    borderWidth: 3,
    borderColor: '#FFFFFF',
    backgroundColor: '#2F7CE8',
  },
});
