import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getGridMagneticAngleDeg, type NorthOffsets } from '../../lib/bearing';
import { spacing } from '../../theme';
import { Card, Readout, ReadoutRow, Row, Text } from '../../ui';
import { useFormatters } from '../units/useFormatters';
import { NorthDiagram } from './NorthDiagram';

/** Declination, convergence and the diagram that a map prints in its margin. */
export function NorthAngles({ offsets }: { offsets: NorthOffsets }): ReactElement {
  const { t } = useTranslation('compass');
  const { formatEastWestAngle, formatFineAngle } = useFormatters();
  const declination = formatEastWestAngle(offsets.declinationDeg);
  const convergence = formatEastWestAngle(offsets.convergenceDeg);
  const gridMagneticAngleDeg = getGridMagneticAngleDeg(offsets);

  const correction = formatFineAngle(gridMagneticAngleDeg).text;
  const isNegligible = correction === formatFineAngle(0).text;
  const rule = gridMagneticAngleDeg > 0 ? 'subtract' : 'add';

  return (
    <>
      <ReadoutRow>
        <Readout label={t('declination')} value={declination.value} unit={declination.unit} />
        <Readout label={t('convergence')} value={convergence.value} unit={convergence.unit} />
      </ReadoutRow>
      <Card>
        <Row gap={spacing.lg} isWrapping>
          <NorthDiagram offsets={offsets} />
          <View style={styles.text}>
            <Text variant="label">{t('diagram.angle')}</Text>
            <Text variant="readout">{formatEastWestAngle(gridMagneticAngleDeg).text}</Text>
            <Text variant="captionStrong">
              {isNegligible ? t('diagram.equal') : t(`diagram.${rule}`, { angle: correction })}
            </Text>
            <Text variant="caption" color="textSecondary">
              {t('diagram.model')}
            </Text>
          </View>
        </Row>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  text: { flexGrow: 1, flexBasis: 160, gap: 2 },
});
