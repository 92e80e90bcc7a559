import { Camera, CameraView, type BarcodeSettings } from 'expo-camera';
import { StyleSheet } from 'react-native';

import type { CameraAdapter, QrCameraProps } from '@/services/adapters';
import { createPermissionAdapter } from '@/services/native/permissions';

const SCANNER_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr'] };

function QrCamera({ isTorchOn, onScan, onError }: QrCameraProps) {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onError}
    />
  );
}

export const cameraAdapter: CameraAdapter = {
  permission: createPermissionAdapter(
    Camera.getCameraPermissionsAsync,
    Camera.requestCameraPermissionsAsync,
  ),
  QrCamera,
};
