import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '../../ui';

export function MissingRoute(): ReactElement {
  const { t } = useTranslation(['routes', 'common']);
  const navigation = useNavigation();
  const action = { label: t('common:close'), onPress: () => navigation.goBack() };
  return (
    <Screen title={t('title')}>
      <EmptyState icon="map-marker-path" title={t('missingTitle')} action={action} />
    </Screen>
  );
}
