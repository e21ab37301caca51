import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CameraHandle } from '../../services/camera';
import { DarkThemeScope, spacing } from '../../theme';
import { Screen, useBackHandler, useSnackbar } from '../../ui';
import { CameraGate } from '../camera/CameraGate';
import { CameraPreview } from '../camera/CameraPreview';
import { ShutterButton } from '../camera/ShutterButton';
import { useCameraAccess } from '../camera/useCameraAccess';
import { useIsCameraActive } from '../camera/useIsCameraActive';
import { useTorch } from '../camera/useTorch';
import { useLocationWatch } from '../location/useLocation';

type PhotoCaptureProps = { onCapture: (temporaryUri: string) => void; onClose: () => void };

/** A whole screen that takes one photo and then closes. */
export function PhotoCapture({ onCapture, onClose }: PhotoCaptureProps): ReactElement {
  const { t } = useTranslation(['waypoints', 'common']);
  const showSnackbar = useSnackbar();
  const access = useCameraAccess();
  const torch = useTorch();
  const cameraRef = useRef<CameraHandle>(null);
  const [isReady, setIsReady] = useState(false);
  if (!useIsCameraActive() && isReady) setIsReady(false);
  useBackHandler(true, onClose);
  // The photo is stored with the position it was taken at.
  useLocationWatch();

  async function takePhoto(): Promise<void> {
    if (!cameraRef.current) return;
    setIsReady(false);
    try {
      onCapture(await cameraRef.current.takePhoto());
      onClose();
    } catch {
      showSnackbar({ message: t('common:actionFailed'), tone: 'error' });
      setIsReady(true);
    }
  }

  return (
    <Screen
      title={t('photo.take')}
      onBack={onClose}
      actions={access.status === 'granted' ? [torch.action] : []}
      isScrollable={false}
      isPadded={false}
    >
      <CameraGate access={access} reason={t('photo.cameraReason')}>
        <DarkThemeScope>
          <CameraPreview ref={cameraRef} access={access} isTorchOn={torch.isOn} onReady={() => setIsReady(true)} />
          <View style={styles.shutter}>
            <ShutterButton icon="camera" label={t('photo.take')} isDisabled={!isReady} onPress={takePhoto} />
          </View>
        </DarkThemeScope>
      </CameraGate>
    </Screen>
  );
}

const styles = StyleSheet.create({ shutter: { position: 'absolute', bottom: spacing.xl, alignSelf: 'center' } });
