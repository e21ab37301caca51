import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { joinCaption } from '../../i18n/coordinateNames';
import type { FinderScene } from '../../lib/finder/frame';
import { listRangeLimitsM } from '../../lib/finder/ranges';
import type { Position } from '../../lib/geodesy';
import { useSetting } from '../../store/StoresContext';
import { iconSizes, spacing } from '../../theme';
import { Icon, OptionChip, Row, Text, TextScaleLimit } from '../../ui';
import { useTrueHeadingDeg } from '../orientation/useHeading';
import { useFormatters } from '../units/useFormatters';
import { Radar } from './Radar';

type FinderPanelProps = {
  scene: FinderScene;
  origin: Position;
  rangeLimitM: number;
  onChangeRangeLimit: (rangeLimitM: number) => void;
};

function HeadingText({ origin }: { origin: Position }): ReactElement {
  const { formatBearing } = useFormatters();
  const headingDeg = useTrueHeadingDeg(0.5);
  return <Text variant="readout">{headingDeg === null ? '–' : formatBearing(headingDeg, origin).text}</Text>;
}

export function FinderPanel({ scene, origin, rangeLimitM, onChangeRangeLimit }: FinderPanelProps): ReactElement {
  const { t } = useTranslation('finder');
  const { formatDistance, formatRangeAndBearing } = useFormatters();
  const target = scene.target?.point;
  const rangeOptions = listRangeLimitsM(useSetting('unitSystem')).map((value) => ({
    value,
    label: value === Infinity ? t('range.any') : t('range.within', { distance: formatDistance(value).text }),
  }));

  return (
    <TextScaleLimit max={1.3}>
      <View style={styles.panel}>
        {target && (
          <Row accessible>
            <Icon name="navigation-variant" size={iconSizes.medium} color="primary" />
            <Text variant="rowTitle" numberOfLines={1} style={styles.fill}>
              {target.name}
            </Text>
            <Text variant="rowTitle" color="primary">
              {formatRangeAndBearing(origin, target.position).text}
            </Text>
          </Row>
        )}
        <Row gap={spacing.lg}>
          <View style={[styles.fill, styles.figures]}>
            <HeadingText origin={origin} />
            <OptionChip
              title={t('range.title')}
              label={joinCaption(
                rangeOptions.find(({ value }) => value === rangeLimitM)?.label,
                t('inRange', { count: scene.sightings.length + (target ? 1 : 0) }),
              )}
              options={rangeOptions}
              value={rangeLimitM}
              onChange={onChangeRangeLimit}
            />
          </View>
          <Radar scene={scene} />
        </Row>
      </View>
    </TextScaleLimit>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  fill: { flex: 1 },
  figures: { alignItems: 'flex-start', gap: spacing.xs },
});
