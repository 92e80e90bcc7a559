import { useIsFocused } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePermission } from '@/hooks/usePermission';
import { commonText } from '@/i18n/common';
import { useAdapters } from '@/providers/ServicesProvider';
import { playHaptic } from '@/services/haptics';
import { Button } from '@/ui/components/Button';
import { IconButton } from '@/ui/components/IconButton';
import { MessageView } from '@/ui/components/MessageView';
import { ScrollContent } from '@/ui/components/Screen';
import { Typography } from '@/ui/components/Typography';
import { RADIUS, SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';

/** The same QR code counts again only after it was out of view for this long. */
const REPEAT_INTERVAL_MS = 2_500;

const text = commonText.camera;

interface QrScanViewProps {
  /** Called once for each QR code that comes into view. */
  onScan: (scannedText: string) => void;
  /** Ignores codes, such as while the last one is being looked up. */
  isPaused?: boolean;
  /** What to point the camera at. */
  instruction: string;
  /** Why the app needs the camera. */
  explanation: string;
  /** The way to continue without the camera. */
  alternative?: ReactNode;
}

/** The QR scanner with its torch, and every state of the camera permission. */
export function QrScanView({ onScan, isPaused, instruction, ...props }: QrScanViewProps) {
  const { camera, links } = useAdapters();
  const { colors } = useTheme();
  const permission = usePermission('camera');
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const lastScanRef = useRef({ scannedText: '', time: 0 });

  function handleScan(scannedText: string): void {
    const lastScan = lastScanRef.current;
    const isRepeat =
      scannedText === lastScan.scannedText && Date.now() - lastScan.time < REPEAT_INTERVAL_MS;
    if (isPaused && !isRepeat) return;
    lastScanRef.current = { scannedText, time: Date.now() };
    if (isRepeat) return;
    playHaptic('selection');
    onScan(scannedText);
  }

  if (permission.state === undefined) return null;

  if (permission.state !== 'granted') {
    const isFirstRequest = permission.state === 'undetermined';
    const canRequest = permission.state !== 'blocked';
    return (
      <ScrollContent>
        <MessageView
          icon={isFirstRequest ? Camera : CameraOff}
          title={isFirstRequest ? text.requestTitle : text.offTitle}
          message={canRequest ? props.explanation : `${props.explanation} ${text.turnOnInSettings}`}
        >
          {canRequest && <Button label={text.allow} onPress={permission.request} />}
          {!isFirstRequest && (
            <Button
              label={commonText.openSettings}
              variant={canRequest ? 'secondary' : 'primary'}
              onPress={links.openSettings}
            />
          )}
          {props.alternative}
        </MessageView>
      </ScrollContent>
    );
  }

  if (hasFailed) {
    return (
      <ScrollContent>
        <MessageView icon={CameraOff} title={text.failedTitle} message={text.failedMessage}>
          <Button label={commonText.retry} onPress={() => setHasFailed(false)} />
          {props.alternative}
        </MessageView>
      </ScrollContent>
    );
  }

  return (
    <View style={styles.viewfinder}>
      {isFocused && (
        <camera.QrCamera
          isTorchOn={isTorchOn}
          onScan={handleScan}
          onError={() => setHasFailed(true)}
        />
      )}
      <View style={styles.overlay}>
        <View style={[styles.instruction, { backgroundColor: colors.scrim }]}>
          <Typography variant="label" color="onFeature" align="center">
            {instruction}
          </Typography>
        </View>
        <View style={[styles.target, { borderColor: colors.accent }]} />
        <IconButton
          variant="floating"
          icon={isTorchOn ? FlashlightOff : Flashlight}
          label={isTorchOn ? text.torchOff : text.torchOn}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flex: 1,
    margin: SPACING.lg,
    marginTop: SPACING.sm,
    borderRadius: RADIUS.sheet,
    overflow: 'hidden',
    backgroundColor: '#000000',
  },
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
    padding: SPACING.xl,
    pointerEvents: 'box-none',
  },
  instruction: {
    borderRadius: RADIUS.card,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  target: {
    width: 220,
    maxWidth: '100%',
    height: 220,
    flexShrink: 1,
    borderWidth: 3,
    borderRadius: RADIUS.sheet,
    pointerEvents: 'none',
  },
});
