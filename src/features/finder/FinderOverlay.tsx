import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { FinderScene } from '../../lib/finder/frame';
import type { Position } from '../../lib/geodesy';
import { createStyles, iconSizes, leftToRight, spacing, withOpacity } from '../../theme';
import { Icon, Row, StatusPill, Text, TextScaleLimit } from '../../ui';
import { useMagneticField } from '../orientation/useHeading';
import { HorizonLine, TargetArrow } from './FinderGuides';
import { FinderLabel, FinderStem } from './FinderLabel';
import { useFinderFrame } from './useFinderFrame';

/** A label has a fixed size, on which the layout without overlaps depends. */
const MAX_LABEL_TEXT_SCALE = 1.15;

export function FinderOverlay({ scene, origin }: { scene: FinderScene; origin: Position }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('finder');
  const { frame, content } = useFinderFrame(scene, useMagneticField()?.declinationDeg ?? 0);
  const { target, sightings } = scene;
  const markers = (target ? [target, ...sightings] : sightings)
    .filter(({ point }) => content.labelIds.includes(point.id))
    .map(({ point }) => ({ frame, point, isTarget: point === target?.point }));

  if (content.isTilted) {
    return (
      <View role="alert" style={[StyleSheet.absoluteFill, styles.tiltHint]}>
        <Icon name="cellphone-screenshot" size={iconSizes.hero} color="primary" />
        <Text variant="section" align="center">
          {t('holdUpright')}
        </Text>
      </View>
    );
  }
  return (
    <TextScaleLimit max={MAX_LABEL_TEXT_SCALE}>
      <View style={[StyleSheet.absoluteFill, styles.markers]}>
        <HorizonLine frame={frame} />
        {markers.map((marker) => (
          <FinderStem key={marker.point.id} {...marker} />
        ))}
        {markers.map((marker) => (
          <FinderLabel key={marker.point.id} origin={origin} {...marker} />
        ))}
        {target && content.hasArrow && <TargetArrow frame={frame} name={target.point.name} />}
      </View>
      {content.hasUnlabelled && (
        <Row style={styles.crowdingHint}>
          <StatusPill isFloating icon="dots-horizontal" label={t('unlabelled')} />
        </Row>
      )}
    </TextScaleLimit>
  );
}

const useStyles = createStyles(({ colors }) => ({
  markers: { ...leftToRight, overflow: 'hidden' },
  tiltHint: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
    backgroundColor: withOpacity(colors.background, 0.8),
  },
  crowdingHint: { position: 'absolute', bottom: spacing.md, alignSelf: 'center', pointerEvents: 'none' },
}));
