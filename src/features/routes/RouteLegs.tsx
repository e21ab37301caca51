import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeTravelRate } from '../../i18n/routeText';
import { hasShape, type ResolvedStop, type Route, type RouteMeasurement } from '../../lib/routes';
import { toDisplayDistance } from '../../lib/units';
import { useSetting } from '../../store/StoresContext';
import { spacing } from '../../theme';
import { Text } from '../../ui';
import { useFormatters } from '../units/useFormatters';
import { LegRow, LegTableHeader, type LegTableFormat } from './LegTable';
import { RouteMapCard } from './RouteMapCard';
import { RouteSummary } from './RouteSummary';

type RouteLegsProps = {
  route: Route;
  stops: readonly ResolvedStop[];
  measurement: RouteMeasurement;
  isReadingTerrain: boolean;
};

const MAP_HEIGHT = 280;

/** The scrolling content of the detail screen, for a route with at least one leg. */
export function RouteLegs({ route, stops, measurement, isReadingTerrain }: RouteLegsProps): ReactElement {
  const { t, i18n } = useTranslation('routes');
  const formatters = useFormatters();
  const { legs, coverage } = measurement;
  const total = toDisplayDistance(measurement.distanceM, useSetting('unitSystem'));
  const format: LegTableFormat = {
    speedProfile: route.speedProfile,
    unit: total.unit,
    fractionDigits: total.unit === 'm' || total.unit === 'ft' ? 0 : 2,
    hasTerrain: coverage !== 'none',
    isReadingTerrain,
  };

  return (
    <FlashList
      data={legs}
      renderItem={({ item, index }) => (
        <LegRow leg={item} legNumber={index + 1} isLast={index === legs.length - 1} format={format} />
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          <RouteSummary route={route} measurement={measurement} isReadingTerrain={isReadingTerrain} />
          <LegTableHeader start={legs[0].from} unit={format.unit} />
        </View>
      }
      ListFooterComponent={
        <View style={styles.footer}>
          {legs.some(hasShape) && (
            <Text variant="caption" color="textSecondary">
              {t('table.shapeNote')}
            </Text>
          )}
          <Text variant="caption" color="textSecondary">
            {describeTravelRate(i18n, formatters, route.speedProfile)}
          </Text>
          <RouteMapCard stops={stops} height={MAP_HEIGHT} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  header: { gap: spacing.md },
  footer: { gap: spacing.md, paddingTop: spacing.md },
});
