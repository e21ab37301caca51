import { type ReactElement, useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { clamp } from '../../lib/math/clamp';
import type { CameraHandle } from '../../services/camera';
import { createStyles, spacing } from '../../theme';
import { getCameraBarColor } from '../../theme/scanColors';
import { IconButton, Row, StatusPill } from '../../ui';
import { AimingCorners } from '../camera/AimingCorners';
import { CameraPreview } from '../camera/CameraPreview';
import { ShutterButton } from '../camera/ShutterButton';
import type { CameraAccess } from '../camera/useCameraAccess';
import { useIsCameraActive } from '../camera/useIsCameraActive';

type ViewfinderProps = {
  access: CameraAccess;
  headerHeight: number;
  isTorchOn: boolean;
  /** False while the photos are being taken. */
  hasControls: boolean;
  onCapture: (takePhoto: () => Promise<string>) => void;
};

const ZOOM_STEP = 0.25;
/** A pinch by this factor covers the whole zoom range. */
const PINCH_RANGE = 4;

export function Viewfinder({ access, headerHeight, isTorchOn, hasControls, onCapture }: ViewfinderProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation(['scan', 'camera']);
  const insets = useSafeAreaInsets();
  const cameraRef = useRef<CameraHandle>(null);
  const [zoom, setZoom] = useState(0);
  const [isReady, setIsReady] = useState(false);
  const handleReady = useCallback(() => setIsReady(true), []);
  if (!useIsCameraActive() && isReady) setIsReady(false);

  const changeZoom = (change: number): void => setZoom((current) => clamp(current + change, 0, 1));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => changeZoom(Math.log(scaleChange) / Math.log(PINCH_RANGE)));

  async function takePhoto(): Promise<string> {
    if (!cameraRef.current) throw new Error('takePhoto was called while the camera is off');
    return cameraRef.current.takePhoto();
  }

  return (
    <View style={StyleSheet.absoluteFill}>
      <CameraPreview ref={cameraRef} access={access} zoom={zoom} isTorchOn={isTorchOn} onReady={handleReady} />
      {hasControls && (
        <>
          <GestureDetector gesture={pinch}>
            <View style={[styles.aimingArea, { marginTop: headerHeight }]}>
              <AimingCorners style={styles.guide} />
              <StatusPill isFloating icon="line-scan" label={t('aimHint')} />
            </View>
          </GestureDetector>
          <Row style={[styles.controls, { paddingBottom: insets.bottom + spacing.xl }]}>
            <IconButton
              icon="magnify-minus-outline"

              label={t('camera:zoomOut')}
              isDisabled={zoom === 0}
              onPress={() => changeZoom(-ZOOM_STEP)}
            />
            <ShutterButton
              icon="line-scan"
              label={t('shutter')}
              isDisabled={!isReady}
              onPress={() => onCapture(takePhoto)}
            />
            <IconButton
              icon="magnify-plus-outline"

              label={t('camera:zoomIn')}
              isDisabled={zoom === 1}
              onPress={() => changeZoom(ZOOM_STEP)}
            />
          </Row>
        </>
      )}
    </View>
  );
}

const useStyles = createStyles((theme) => ({
  aimingArea: { flex: 1, alignItems: 'center', gap: spacing.lg, padding: spacing.lg },
  guide: { flex: 1, alignSelf: 'stretch' },
  controls: { justifyContent: 'space-evenly', paddingTop: spacing.xl, backgroundColor: getCameraBarColor(theme) },
}));
