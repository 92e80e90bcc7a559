import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { QrCameraProps } from '@/services/adapters';
import { QrCode } from '@/ui/components/QrCode';

import type { Device } from './device';

const FRAME_INTERVAL_MS = 100;

/** Like a real camera, it reports the code in view on every frame. */
export function createQrCameraStandIn(device: Device) {
  return function QrCameraStandIn({ isTorchOn, onScan }: QrCameraProps) {
    const qrText = useStore(device, (state) => state.qrText);
    const reportScan = useEffectEvent(onScan);

    useEffect(() => {
      if (qrText === null) return;
      const timer = setInterval(() => reportScan(qrText), FRAME_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [qrText]);

    const backgroundColor = isTorchOn ? '#4A4F4B' : '#1E2320';
    return (
      <View style={{ flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor }}>
        {qrText ? <QrCode value={qrText} size={160} label="Code in view" /> : null}
      </View>
    );
  };
}
