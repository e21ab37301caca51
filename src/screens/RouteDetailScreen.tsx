import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingRecord } from '../features/errors/MissingRecord';
import { RouteButtons } from '../features/routes/RouteButtons';
import { RouteLegs } from '../features/routes/RouteLegs';
import { useFlatMeasurement, useResolvedStops, useTerrainMeasurement } from '../features/routes/useRoute';
import { useRouteActions } from '../features/routes/useRouteActions';
import { MIN_STOP_COUNT, type Route } from '../lib/routes';
import { useRouteParams } from '../navigation/useRouteParams';
import { useAppStore } from '../store/StoresContext';
import { ActionSheet, EmptyState, Screen } from '../ui';

export function RouteDetailScreen(): ReactElement {
  const { routeId } = useRouteParams<'RouteDetail'>();
  const route = useAppStore('routes', (state) => state.routes.find(({ id }) => id === routeId));
  return route ? <RouteDetail route={route} /> : <MissingRecord kind="route" />;
}

function RouteDetail({ route }: { route: Route }): ReactElement {
  const { t } = useTranslation(['routes', 'common']);
  const navigation = useNavigation();
  const stops = useResolvedStops(route);
  const flatMeasurement = useFlatMeasurement(stops);
  const measurement = useTerrainMeasurement(flatMeasurement);
  const { actions, actionSheets } = useRouteActions(route, stops);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const hasLegs = stops.length >= MIN_STOP_COUNT;
  const openEditor = (): void => navigation.navigate('RouteEditor', { routeId: route.id });

  return (
    <Screen
      title={route.name}
      isScrollable={!hasLegs}
      isPadded={!hasLegs}
      actions={[
        { icon: 'pencil-outline', label: t('common:edit'), onPress: openEditor },
        { icon: 'dots-vertical', label: t('common:moreActions'), onPress: () => setIsMenuVisible(true) },
      ]}
      footer={hasLegs && <RouteButtons route={route} measurement={measurement} />}
    >
      {hasLegs ? (
        <RouteLegs
          route={route}
          stops={stops}
          measurement={measurement ?? flatMeasurement}
          isReadingTerrain={measurement === null}
        />
      ) : (
        <EmptyState
          icon="map-marker-question-outline"
          title={t('tooShortTitle')}
          message={t('tooShortMessage')}
          action={{ icon: 'plus', label: t('addWaypoints'), onPress: openEditor }}
        />
      )}
      <ActionSheet
        isVisible={isMenuVisible}
        title={route.name}
        actions={actions}
        onClose={() => setIsMenuVisible(false)}
      />
      {actionSheets}
    </Screen>
  );
}
