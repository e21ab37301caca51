import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { createStyles } from '../../theme';
import { EmptyState } from '../../ui';
import { useSystemSettingsAction } from '../settings/useSystemSettingsAction';
import type { CameraAccess } from './useCameraAccess';

type CameraGateProps = {
  access: CameraAccess;
  /** One sentence on what the camera is needed for. */
  reason: string;
  /** Ways to go on without the camera, shown below the explanation. */
  fallback?: ReactNode;
  children?: ReactNode;
};

/** Shows `children` once the camera can be used, and until then what stands in the way. */
export function CameraGate({ access, reason, fallback, children }: CameraGateProps): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation(['camera', 'common']);
  const settingsAction = useSystemSettingsAction();

  if (access.status === 'checking') return null;
  if (access.status === 'granted') return <>{children}</>;

  const stateProps = {
    askable: {
      icon: 'camera-outline',
      title: t('askTitle'),
      message: reason,
      action: { label: t('allow'), onPress: access.requestPermission },
    },
    denied: {
      kind: 'denied',
      icon: 'camera-off-outline',
      title: t('deniedTitle'),
      message: t('deniedMessage'),
      action: settingsAction,
    },
    unavailable: {
      kind: 'error',
      icon: 'camera-off-outline',
      title: t('unavailableTitle'),
      message: t('unavailableMessage'),
      action: { label: t('common:retry'), onPress: access.retry },
    },
  } as const;

  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.content}>
      <EmptyState {...stateProps[access.status]}>{fallback}</EmptyState>
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  page: { backgroundColor: colors.background },
  content: { flexGrow: 1 },
}));
