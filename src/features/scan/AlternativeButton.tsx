import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { joinCaption } from '../../i18n/coordinateNames';
import { type CoordinateReading, spellGrid } from '../../lib/coordinates';
import { markDifferences } from '../../lib/scanReview/rowStatus';
import { createStyles, iconSizes, radii, spacing, TOUCH_TARGET } from '../../theme';
import { Icon, Text, Touchable } from '../../ui';
import { useReferencePosition } from '../location/useLocation';
import { useFormatters } from '../units/useFormatters';
import { MarkedText } from './MarkedText';

type AlternativeButtonProps = { reading: CoordinateReading; currentText: string; onPress: () => void };

/** Another reading of a row, with the characters in which it differs marked. */
export function AlternativeButton({ reading, currentText, onPress }: AlternativeButtonProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation(['scan', 'coordinateInput']);
  const formatters = useFormatters();
  const userPosition = useReferencePosition();
  const caption = joinCaption(
    reading.interpretation && t(`coordinateInput:interpretations.${reading.interpretation}`),
    userPosition && formatters.formatRangeAndBearing(userPosition, reading.position).text,
  );

  return (
    <Touchable
      accessibilityLabel={t('useReading', { text: spellGrid(reading.text) })}
      onPress={onPress}
      style={styles.button}
    >
      <Icon name="swap-horizontal" size={iconSizes.medium} color="primary" />
      <View style={styles.content}>
        <MarkedText text={reading.text} marks={markDifferences(reading.text, currentText)} variant="coordinate" />
        {caption !== '' && (
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  content: { flex: 1 },
}));
