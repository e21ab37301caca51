import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CameraHandle } from '../../services/camera';
import { DarkThemeScope, spacing } from '../../theme';
import { Banner, IconButton, Row, StatusPill } from '../../ui';
import { CameraPreview } from '../camera/CameraPreview';
import { ShutterButton } from '../camera/ShutterButton';
import type { CameraAccess } from '../camera/useCameraAccess';
import { useIsCameraActive } from '../camera/useIsCameraActive';
import { useTorch } from '../camera/useTorch';
import { LocationNotice } from '../location/LocationNotice';
import { PhotoTile } from './PhotoTile';
import { StampPreview } from './StampPreview';
import { useGalleryPhotos } from './useGalleryPhotos';
import { useGridCamera } from './useGridCamera';

const SIDE_CONTROL_SIZE = 56;

export function GridViewfinder({ access }: { access: CameraAccess }): ReactElement {
  const { t } = useTranslation(['gridCamera', 'common']);
  const navigation = useNavigation();
  const torch = useTorch();
  const [latestPhoto] = useGalleryPhotos();
  const cameraRef = useRef<CameraHandle>(null);
  const { isSaving, hasUnsavedPhoto, takePhoto, retrySave, discardPhoto } = useGridCamera(cameraRef);
  const [isReady, setIsReady] = useState(false);
  if (!useIsCameraActive() && isReady) setIsReady(false);

  return (
    <>
      <View style={styles.picture}>
        <CameraPreview ref={cameraRef} access={access} isTorchOn={torch.isOn} onReady={() => setIsReady(true)} />
        <View style={styles.notices}>
          {hasUnsavedPhoto ? (
            <Banner tone="error" message={t('saveFailed')} action={{ label: t('common:retry'), onPress: retrySave }} />
          ) : (
            <LocationNotice />
          )}
          <Row style={styles.progress}>{isSaving && <StatusPill isFloating tone="primary" label={t('saving')} />}</Row>
        </View>
        <DarkThemeScope>
          <StampPreview />
        </DarkThemeScope>
      </View>
      <Row style={styles.controls}>
        <PhotoTile
          photo={latestPhoto}
          label={t('photos')}
          onPress={() => navigation.navigate('Gallery')}
          style={styles.sideControl}
        />
        <ShutterButton
          icon="camera"
          label={t('take')}
          isDisabled={!isReady || isSaving || hasUnsavedPhoto}
          onPress={takePhoto}
        />
        <View style={styles.sideControl}>
          {hasUnsavedPhoto ? (
            <IconButton variant="tonal" icon="delete-outline" label={t('common:discard')} onPress={discardPhoto} />
          ) : (
            <IconButton variant="tonal" {...torch.action} />
          )}
        </View>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  picture: { flex: 1, justifyContent: 'space-between', overflow: 'hidden' },
  notices: { flexShrink: 1, gap: spacing.sm, padding: spacing.md },
  progress: { justifyContent: 'center' },
  controls: { justifyContent: 'space-between', paddingHorizontal: spacing.xxl, paddingVertical: spacing.lg },
  sideControl: { width: SIDE_CONTROL_SIZE, height: SIDE_CONTROL_SIZE, alignItems: 'center', justifyContent: 'center' },
});
