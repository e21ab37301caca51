import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CameraGate } from '../features/camera/CameraGate';
import { useCameraAccess } from '../features/camera/useCameraAccess';
import { GridViewfinder } from '../features/gridCamera/GridViewfinder';
import { Button, Screen } from '../ui';

export function GridCameraScreen(): ReactElement {
  const { t } = useTranslation('gridCamera');
  const navigation = useNavigation();
  const access = useCameraAccess();
  return (
    <Screen title={t('title')} isScrollable={false} isPadded={false}>
      <CameraGate
        access={access}
        reason={t('cameraReason')}
        fallback={<Button variant="text" label={t('photos')} onPress={() => navigation.navigate('Gallery')} />}
      >
        <GridViewfinder access={access} />
      </CameraGate>
    </Screen>
  );
}
