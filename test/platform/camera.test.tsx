import { render, screen } from '@testing-library/react-native';
import { Camera, CameraView, type PermissionResponse } from 'expo-camera';

import { createCameraService } from '../../src/platform/camera';

jest.mock('expo-camera', () => ({ Camera: { getCameraPermissionsAsync: jest.fn() }, CameraView: () => null }));

describe('camera service', () => {
  it.each([
    [{ granted: true, canAskAgain: true }, 'granted'],
    [{ granted: false, canAskAgain: true }, 'askable'],
    [{ granted: false, canAskAgain: false }, 'denied'],
  ])('translates the permission %j to %s', async (response, expectedPermission) => {
    jest.mocked(Camera.getCameraPermissionsAsync).mockResolvedValue(response as PermissionResponse);
    expect(await createCameraService().getPermission()).toBe(expectedPermission);
  });

  it('leaves QR detection off without a listener', () => {
    const { View } = createCameraService();
    render(<View onUnavailable={jest.fn()} />);
    expect(screen.UNSAFE_getByType(CameraView).props.onBarcodeScanned).toBeUndefined();
  });

  it.each([
    ['Android, where data is a shortened display value', { data: 'R1', raw: 'R1:full' }],
    ['iOS', { data: 'R1:full' }],
  ])('reports the full text of a QR code on %s', (_platform, result) => {
    const { View } = createCameraService();
    const onQrCode = jest.fn();
    render(<View onUnavailable={jest.fn()} onQrCode={onQrCode} />);
    screen.UNSAFE_getByType(CameraView).props.onBarcodeScanned(result);
    expect(onQrCode).toHaveBeenCalledWith('R1:full');
  });
});
