import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { joinCaption } from '../../i18n/coordinateNames';
import { resolveFormatOptions } from '../../lib/coordinates';
import type { Estimate, Reckoning } from '../../lib/deadReckoning/reckoning';
import { limitPrecision } from '../../lib/waypoints';
import { spacing } from '../../theme';
import { Card, Divider, Text, Touchable } from '../../ui';
import { GridText, useCoordinateNames, useFormatOptions } from '../coordinates';
import { LineOverlay } from '../map/LineOverlay';
import { MarkerOverlay } from '../map/MarkerOverlay';
import { TopoMap } from '../map/TopoMap';
import { useTextActions } from '../textActions/useTextActions';
import { useFormatters } from '../units/useFormatters';

type EstimateProps = { reckoning: Reckoning; estimate: Estimate };

function EstimateMap({ reckoning: { target }, estimate }: EstimateProps): ReactElement {
  const { t } = useTranslation('deadReckoning');
  const overlays = useMemo(() => {
    const { positions, position, distanceM } = estimate;
    const markers = [
      { position: positions[0], label: t('start') },
      ...(distanceM > 0 ? [{ position, label: t('estimateMarker') }] : []),
      ...(target ? [{ position: target.position, label: target.name }] : []),
    ];
    return {
      markers,
      walkedLines: [positions],
      targetLines: target ? [[position, target.position]] : [],
      fitPositions: target ? [...positions, target.position] : positions,
    };
  }, [estimate, target, t]);

  return (
    <TopoMap isInteractive={false} fitPositions={overlays.fitPositions} style={styles.map}>
      <LineOverlay id="reckoning-target" variant="dashed" lines={overlays.targetLines} />
      <LineOverlay id="reckoning-legs" lines={overlays.walkedLines} />
      <MarkerOverlay id="reckoning-points" markers={overlays.markers} />
    </TopoMap>
  );
}

/** The estimate is never shown finer than its start was given. A tap copies it. */
export function EstimateCard({ reckoning, estimate }: EstimateProps): ReactElement {
  const { t } = useTranslation(['deadReckoning', 'common']);
  const { formatDistance, formatAccuracy } = useFormatters();
  const { describeDatum, formatWithDatum } = useCoordinateNames();
  const { copyText } = useTextActions();
  const { position, distanceM, expectedErrorM } = estimate;
  const options = limitPrecision(useFormatOptions(), reckoning.start);
  const errorText = t('error', {
    distance: formatDistance(distanceM).text,
    error: formatAccuracy(expectedErrorM).text,
  });

  return (
    <Card isPadded={false}>
      <Touchable accessibilityHint={t('common:copy')} onPress={() => copyText(formatWithDatum(position, options))}>
        <View style={styles.figures}>
          <Text variant="label">{t('estimate')}</Text>
          <GridText size="large" position={position} options={options} />
          <Text variant="caption" color="textSecondary">
            {joinCaption(describeDatum(resolveFormatOptions(position, options)), distanceM > 0 && errorText)}
          </Text>
        </View>
      </Touchable>
      <Divider />
      <EstimateMap reckoning={reckoning} estimate={estimate} />
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  map: { height: 220 },
});
