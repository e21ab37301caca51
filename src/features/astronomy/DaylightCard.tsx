import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Almanac } from '../../lib/astronomy/almanac';
import { MINUTE_MS } from '../../lib/time/durations';
import { formatHoursAndMinutes } from '../../lib/units';
import { createStyles, leftToRight, spacing, useAppTheme } from '../../theme';
import { SKY_COLORS } from '../../theme/skyColors';
import { Card, Row, Text } from '../../ui';
import { useViewSize } from '../scan/useViewSize';
import { LIGHT_BAR_HEIGHT, LightBar } from './LightBar';

const LIGHT_LEVELS = ['day', 'civil', 'nautical', 'night'] as const;

export function DaylightCard({ almanac }: { almanac: Almanac }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation(['astronomy', 'units']);
  const sky = SKY_COLORS[useAppTheme().name];
  const [size, onLayout] = useViewSize();
  const daylightMinutes = Math.round(almanac.daylightMs / MINUTE_MS);
  const legend = [
    ...LIGHT_LEVELS.map((level) => ({ label: t(`light.${level}`), style: { backgroundColor: sky[level] } })),
    { label: t('moon'), style: [styles.moonSwatch, { backgroundColor: sky.moonUp }] },
  ];

  return (
    <Card>
      <Row accessible gap={spacing.xs} style={styles.heading}>
        <Text variant="label" style={styles.title}>
          {t('daylight')}
        </Text>
        <Text variant="readoutSmall">
          {formatHoursAndMinutes(Math.floor(daylightMinutes / 60), daylightMinutes % 60)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('units:unit.h')}
        </Text>
      </Row>
      <View accessible role="img" accessibilityLabel={t('chart')} onLayout={onLayout} style={styles.chart}>
        {size && <LightBar almanac={almanac} width={size.width} />}
      </View>
      <Row aria-hidden isWrapping style={styles.legend}>
        {legend.map(({ label, style }) => (
          <Row key={label} gap={spacing.xs}>
            <View style={[styles.swatch, style]} />
            <Text variant="caption" color="textSecondary">
              {label}
            </Text>
          </Row>
        ))}
      </Row>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  heading: { alignItems: 'baseline' },
  title: { flex: 1 },
  chart: { ...leftToRight, height: LIGHT_BAR_HEIGHT },
  legend: { justifyContent: 'space-between' },
  swatch: { width: 12, height: 12, borderRadius: 3, borderWidth: 1, borderColor: colors.outline },
  moonSwatch: { height: 6, borderWidth: 0 },
}));
