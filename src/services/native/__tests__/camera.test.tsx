import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';

import { cameraAdapter } from '@/services/native/camera';

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
  CameraView: 'CameraView',
}));

function renderCamera(isTorchOn = false) {
  const handlers = { onScan: jest.fn(), onError: jest.fn() };
  render(<cameraAdapter.QrCamera isTorchOn={isTorchOn} {...handlers} />);
  return { ...handlers, view: screen.UNSAFE_getByType(CameraView) };
}

it('reports the text of a QR code', () => {
  const { view, onScan } = renderCamera();

  fireEvent(view, 'barcodeScanned', { type: 'qr', data: 'K7M2QX' });

  expect(onScan).toHaveBeenCalledWith('K7M2QX');
});

it('ignores the barcodes on bottles', () => {
  expect(renderCamera().view.props.barcodeScannerSettings).toEqual({ barcodeTypes: ['qr'] });
});

it('switches the torch on', () => {
  expect(renderCamera(true).view.props.enableTorch).toBe(true);
});

it('reports a camera that cannot start', () => {
  const { view, onError } = renderCamera();

  fireEvent(view, 'mountError', { message: 'Camera component could not be rendered' });

  expect(onError).toHaveBeenCalled();
});

it('reports a permanent refusal as blocked', async () => {
  const refusal = { status: 'denied', canAskAgain: false };
  jest.mocked(Camera.requestCameraPermissionsAsync).mockResolvedValue(refusal);

  expect(await cameraAdapter.permission.request()).toBe('blocked');
});
