import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '../../ui';

export function MissingTrack(): ReactElement {
  const { t } = useTranslation(['tracks', 'common']);
  const navigation = useNavigation();
  return (
    <Screen title={t('title')}>
      <EmptyState
        icon="map-marker-remove-variant"
        title={t('missing')}
        action={{ label: t('common:close'), onPress: () => navigation.goBack() }}
      />
    </Screen>
  );
}
