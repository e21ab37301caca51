import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { joinCaption } from '../../i18n/coordinateNames';
import { formatPosition, spellCoordinate, type CoordinateReading } from '../../lib/coordinates';
import { spacing } from '../../theme';
import { Button, Icon, RowGroup, SectionHeader, Text, Touchable } from '../../ui';
import { useCoordinateNames } from '../coordinates';
import { useFormatters } from '../units/useFormatters';
import type { CoordinateInputState } from './useCoordinateInput';

const INITIAL_ROW_COUNT = 4;
const ROW_COUNT_STEP = 20;

function ReadingRow({ input, reading }: { input: CoordinateInputState; reading: CoordinateReading }): ReactElement {
  const { t } = useTranslation('coordinateInput');
  const names = useCoordinateNames();
  const formatters = useFormatters();
  const { referencePosition } = input;
  const isSelected = reading === input.reading;
  const caption = joinCaption(
    names.getFormatName(reading),
    reading.interpretation && t(`interpretations.${reading.interpretation}`),
    referencePosition &&
      t('distance', { distance: formatters.formatRangeAndBearing(referencePosition, reading.position).distance.text }),
  );
  const isAngle = ['dd', 'ddm', 'dms'].includes(reading.format);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={`${spellCoordinate(reading.text)}, ${caption}`}
      onPress={() => input.chooseReading(reading)}
      style={{
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.md,
      }}
    >
      <Icon name={isSelected ? 'radiobox-marked' : 'radiobox-blank'} color={isSelected ? 'primary' : 'textSecondary'} />
      <View style={{ flex: 1 }}>
        <Text variant="coordinate" color={isSelected ? 'primary' : 'text'}>
          {reading.text}
        </Text>
        {reading.interpretation && !isAngle && (
          <Text variant="coordinateSmall" color="textSecondary">
            {formatPosition(reading.position, { format: 'dd', precisionDigits: 2 })}
          </Text>
        )}
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
      </View>
    </Touchable>
  );
}

/** Lets the user choose among several coordinates in the text, or several readings of one. */
export function ReadingChoices({ input }: { input: CoordinateInputState }): ReactElement {
  const { t } = useTranslation('coordinateInput');
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const matchCount = input.parseResult.matches.length;
  return (
    <View role="radiogroup" style={{ gap: spacing.sm }}>
      <SectionHeader title={matchCount > 1 ? t('coordinatesFound', { count: matchCount }) : t('chooseReading')} />
      <RowGroup>
        {input.readings.slice(0, rowCount).map((reading, index) => (
          <ReadingRow key={index} input={input} reading={reading} />
        ))}
        {input.readings.length > rowCount && (
          <Button variant="text" label={t('showMore')} onPress={() => setRowCount(rowCount + ROW_COUNT_STEP)} />
        )}
      </RowGroup>
    </View>
  );
}
