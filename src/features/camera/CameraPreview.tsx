import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CameraViewProps } from '../../services/camera';
import { useServices } from '../../services/ServicesContext';
import { createStyles, useAppTheme, withOpacity } from '../../theme';
import { NightTint } from '../../ui';
import type { CameraAccess } from './useCameraAccess';
import { useIsCameraActive } from './useIsCameraActive';

type CameraPreviewProps = Omit<CameraViewProps, 'onUnavailable'> & { access: CameraAccess };

/** Fills its parent. The camera is released while the screen is covered or the app is in the background. */
export function CameraPreview({ access, ...viewProps }: CameraPreviewProps): ReactElement {
  const styles = useStyles();
  const { camera } = useServices();
  const { isNight } = useAppTheme();
  const view = useIsCameraActive() && <camera.View {...viewProps} onUnavailable={access.reportUnavailable} />;

  return (
    <View style={[StyleSheet.absoluteFill, styles.ground]}>
      {camera.supportsBlending ? <NightTint style={[StyleSheet.absoluteFill, styles.ground]}>{view}</NightTint> : view}
      {!camera.supportsBlending && isNight && <View style={[StyleSheet.absoluteFill, styles.translucentTint]} />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  ground: { backgroundColor: colors.camera },
  translucentTint: { backgroundColor: withOpacity(colors.outline, 0.85), pointerEvents: 'none' },
}));
