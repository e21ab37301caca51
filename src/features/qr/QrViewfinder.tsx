import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, radii, spacing } from '../../theme';
import { StatusPill } from '../../ui';
import { AimingCorners } from '../camera/AimingCorners';
import { CameraPreview } from '../camera/CameraPreview';
import type { CameraAccess } from '../camera/useCameraAccess';

type QrViewfinderProps = { access: CameraAccess; isTorchOn: boolean; onQrCode: (text: string) => void };

export function QrViewfinder(cameraProps: QrViewfinderProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('qr');
  return (
    <View style={styles.viewfinder}>
      <CameraPreview {...cameraProps} />
      <AimingCorners style={styles.guide} />
      <StatusPill isFloating icon="qrcode-scan" label={t('aimHint')} />
    </View>
  );
}

const useStyles = createStyles(() => ({
  viewfinder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.xxl,
    overflow: 'hidden',
    borderTopStartRadius: radii.sheet,
    borderTopEndRadius: radii.sheet,
  },
  guide: { width: '100%', maxWidth: 360, aspectRatio: 1 },
}));
