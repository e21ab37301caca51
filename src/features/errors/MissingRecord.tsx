import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '../../ui';

const CONTENT_BY_KIND = {
  waypoint: { icon: 'map-marker-remove-variant', title: 'waypoints:title', message: 'waypoints:detail.missingTitle' },
  route: { icon: 'map-marker-path', title: 'routes:title', message: 'routes:missingTitle' },
  track: { icon: 'map-marker-remove-variant', title: 'tracks:title', message: 'tracks:missing' },
} as const;

/** The screen of a record that was deleted after the screen was opened. */
export function MissingRecord({ kind }: { kind: keyof typeof CONTENT_BY_KIND }): ReactElement {
  const { t } = useTranslation(['common', 'waypoints', 'routes', 'tracks']);
  const navigation = useNavigation();
  const { icon, title, message } = CONTENT_BY_KIND[kind];
  return (
    <Screen title={t(title)}>
      <EmptyState icon={icon} title={t(message)} action={{ label: t('close'), onPress: () => navigation.goBack() }} />
    </Screen>
  );
}
