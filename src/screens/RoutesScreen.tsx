import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RouteListItem } from '../features/routes/RouteListItem';
import { sortByName } from '../lib/waypoints/sorting';
import { useAppStore } from '../store/StoresContext';
import { spacing } from '../theme';
import { EmptyState, FLOATING_BUTTON_CLEARANCE, FloatingButton, RowGroupItem, Screen } from '../ui';

export function RoutesScreen(): ReactElement {
  const { t } = useTranslation('routes');
  const navigation = useNavigation();
  const routes = useAppStore('routes', (state) => state.routes);
  const sortedRoutes = useMemo(() => sortByName(routes), [routes]);
  const newAction = {
    icon: 'plus',
    label: t('newRoute'),
    onPress: () => navigation.navigate('RouteEditor', {}),
  } as const;

  if (routes.length === 0) {
    return (
      <Screen title={t('title')}>
        <EmptyState icon="map-marker-path" title={t('emptyTitle')} message={t('emptyMessage')} action={newAction} />
      </Screen>
    );
  }
  return (
    <Screen title={t('title')} isScrollable={false} isPadded={false} floatingAction={<FloatingButton {...newAction} />}>
      <FlashList
        data={sortedRoutes}
        keyExtractor={(route) => route.id}
        renderItem={({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === routes.length - 1}>
            <RouteListItem route={item} />
          </RowGroupItem>
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
