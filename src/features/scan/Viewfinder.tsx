import { type ReactElement, useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { CameraHandle } from '../../services/camera';
import { createStyles, leftToRight, radii, spacing } from '../../theme';
import { getCameraBarColor, getScanBoxColor } from '../../theme/scanColors';
import { IconButton, Row, StatusPill } from '../../ui';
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
const CORNER_SIZE = 36;
const CORNER_ROTATIONS_DEG = [0, 90, 180, 270];

export function Viewfinder({ access, headerHeight, isTorchOn, hasControls, onCapture }: ViewfinderProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation(['scan', 'camera']);
  const insets = useSafeAreaInsets();
  const cameraRef = useRef<CameraHandle>(null);
  const [zoom, setZoom] = useState(0);
  const [isReady, setIsReady] = useState(false);
  const handleReady = useCallback(() => setIsReady(true), []);
  if (!useIsCameraActive() && isReady) setIsReady(false);

  const changeZoom = (change: number): void => setZoom((current) => Math.min(1, Math.max(0, current + change)));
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
              <View style={styles.guide}>
                {CORNER_ROTATIONS_DEG.map((rotationDeg, index) => (
                  <View
                    key={rotationDeg}
                    style={[styles.corner, CORNER_POSITIONS[index], { transform: [{ rotate: `${rotationDeg}deg` }] }]}
                  />
                ))}
              </View>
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

const CORNER_POSITIONS = [
  { top: 0, left: 0 },
  { top: 0, right: 0 },
  { bottom: 0, right: 0 },
  { bottom: 0, left: 0 },
];

const useStyles = createStyles((theme) => ({
  aimingArea: { flex: 1, alignItems: 'center', gap: spacing.lg, padding: spacing.lg },
  guide: { ...leftToRight, flex: 1, alignSelf: 'stretch' },
  corner: {
    position: 'absolute',
    width: CORNER_SIZE,
    height: CORNER_SIZE,
    borderColor: getScanBoxColor('primary', theme),
    borderTopWidth: spacing.xs,
    borderLeftWidth: spacing.xs,
    borderTopLeftRadius: radii.card,
  },
  controls: { justifyContent: 'space-evenly', paddingTop: spacing.xl, backgroundColor: getCameraBarColor(theme) },
}));
