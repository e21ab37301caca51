import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getPointName } from '../../i18n/activityText';
import { joinCaption } from '../../i18n/coordinateNames';
import { useOpenTab } from '../../navigation/useOpenTab';
import { useAppStore } from '../../store/StoresContext';
import { iconSizes, radii, spacing, TOUCH_TARGET } from '../../theme';
import { Icon, Row, Text, TONE_COLORS, Touchable } from '../../ui';
import { ArrowShape } from './GuidanceArrow';
import { QuantityText } from './QuantityText';
import { useGuidanceFigures } from './useGuidanceFigures';

function ActiveTargetRow({ name }: { name: string }): ReactElement {
  const { t } = useTranslation('guidance');
  const openTab = useOpenTab();
  const { figures, status } = useGuidanceFigures();
  const trueBearingDeg = useAppStore('guidance', (state) => state.reading?.trueBearingDeg);
  const quantities = figures ? [figures.bearing, figures.range, figures.time] : [];
  return (
    <Touchable
      accessibilityLabel={joinCaption(name, ...quantities.map(({ text }) => text), status.label)}
      accessibilityHint={t('open')}
      onPress={() => openTab('Compass')}
      style={styles.row}
    >
      {trueBearingDeg === undefined ? (
        <Icon name="flag-checkered" color="primary" />
      ) : (
        // The map is north up, so the arrow runs parallel to the line on it.
        <ArrowShape size={iconSizes.large} rotationDeg={trueBearingDeg} />
      )}
      <View style={styles.text}>
        <View style={styles.figures}>
          <Text variant="rowTitle" numberOfLines={1} style={styles.name}>
            {name}
          </Text>
          <Row isWrapping gap={spacing.md} style={styles.quantities}>
            {quantities.map((quantity) => (
              <QuantityText key={quantity.unit} quantity={quantity} variant="rowTitle" />
            ))}
          </Row>
        </View>
        <Text variant="captionStrong" color={TONE_COLORS[status.tone].content}>
          {status.label}
        </Text>
      </View>
    </Touchable>
  );
}

/** The active target in the map's panel. A tap opens the compass. */
export function TargetRow(): ReactElement | null {
  const { i18n } = useTranslation();
  const name = useAppStore('guidance', ({ plan, progress }) => plan && getPointName(i18n, plan, progress.pointIndex));
  return name === null ? null : <ActiveTargetRow name={name} />;
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: radii.control,
  },
  text: { flex: 1 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  name: { flexGrow: 1, flexBasis: 80 },
  quantities: { flexShrink: 1, rowGap: 0 },
});
