import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { joinCaption } from '../../i18n/coordinateNames';
import { type DisplayBearing, toDisplayBearing } from '../../lib/bearing';
import { convertToPaces } from '../../lib/deadReckoning/reckoning';
import { computeLine, type Position } from '../../lib/geodesy';
import type { Place } from '../../lib/places/place';
import { Button, Card, IconButton, Row, Text } from '../../ui';
import { PlaceGrid } from '../places/PlaceGrid';
import { useFormatters } from '../units/useFormatters';
import { useReckoningActions } from './useReckoningActions';

type TargetCardProps = {
  origin: Position;
  target: Place;
  paceCountPer100m: number;
  onWalk: (bearing: DisplayBearing) => void;
};

/** The way from the estimate to a destination, which needs no GPS. */
export function TargetCard({ origin, target, paceCountPer100m, onWalk }: TargetCardProps): ReactElement {
  const { t } = useTranslation('deadReckoning');
  const { formatDistance, formatDisplayBearing, getBearingFrame } = useFormatters();
  const { setTarget } = useReckoningActions();
  const { distanceM, bearingDeg } = computeLine(origin, target.position);
  const bearing = toDisplayBearing(bearingDeg, getBearingFrame(origin));
  const paces = convertToPaces(distanceM, paceCountPer100m);

  return (
    <Card tone="primary">
      <Row style={styles.heading}>
        <View accessible style={styles.figures}>
          <Text variant="label">{target.name ? t('target.to', { name: target.name }) : t('target.title')}</Text>
          <Text variant="readoutSmall">
            {joinCaption(paces > 0 && formatDisplayBearing(bearing).text, formatDistance(distanceM).text)}
          </Text>
          <Text variant="rowTitle">{t('paceTotal', { count: paces })}</Text>
          <PlaceGrid place={target} />
        </View>
        <IconButton icon="close" label={t('target.remove')} onPress={() => void setTarget(null)} />
      </Row>
      <Button
        variant="tonal"
        icon="walk"
        label={t('target.walk')}
        isDisabled={paces === 0}
        onPress={() => onWalk(bearing)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ heading: { alignItems: 'flex-start' }, figures: { flex: 1, gap: 2 } });
