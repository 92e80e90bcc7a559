import { View } from 'react-native';
import QRCodeSvg from 'react-native-qrcode-svg';

import { RADIUS } from '@/ui/theme/tokens';

interface QrCodeProps {
  value: string;
  size: number;
  label: string;
}

/** Black on white in both themes, with the quiet zone that scanners need. */
export function QrCode({ label, ...qrProps }: QrCodeProps) {
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ borderRadius: RADIUS.control, overflow: 'hidden' }}
    >
      <QRCodeSvg {...qrProps} quietZone={qrProps.size / 10} />
    </View>
  );
}
