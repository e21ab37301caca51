import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { joinCaption } from '../../i18n/coordinateNames';
import type { Leg } from '../../lib/deadReckoning/reckoning';
import { createStyles, radii, spacing, useAppTheme } from '../../theme';
import { Button, Icon, IconButton, OptionChip, Row, Text, TextScaleLimit, Touchable } from '../../ui';
import { useLegText } from './useLegText';
import { useReckoningActions } from './useReckoningActions';

type TallyPadProps = { leg: Leg; legNumber: number; onNewLeg: () => void };
type TallyStep = 'onePace' | 'tenPaces' | 'hundredMetres';

/** Counts paces on the leg being walked: singly, in tens, or by the 100 m as with ranger beads. */
export function TallyPad({ leg, legNumber, onNewLeg }: TallyPadProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation(['deadReckoning', 'units']);
  const color = useAppTheme().isNight ? 'primary' : 'onPrimary';
  const { tallyPaces } = useReckoningActions();
  const { bearing, paces, distance } = useLegText(leg);
  const [stepName, setStepName] = useState<TallyStep>('onePace');

  const steps = {
    onePace: { paceChange: 1, label: t('paceTotal', { count: 1 }) },
    tenPaces: { paceChange: 10, label: t('paceTotal', { count: 10 }) },
    hundredMetres: {
      paceChange: leg.paceCountPer100m,
      label: t('units:quantity', { value: 100, unit: t('units:unit.m') }),
    },
  };
  const step = steps[stepName];
  const addLabel = t('tally.add', { step: step.label });

  return (
    <TextScaleLimit max={1.2}>
      <Row isWrapping>
        <IconButton
          variant="tonal"
          icon="minus"
          label={t('tally.subtract', { step: step.label })}
          isDisabled={leg.paces === 0}
          onPress={() => void tallyPaces(-step.paceChange)}
        />
        <OptionChip
          title={t('tally.step')}
          options={(Object.keys(steps) as TallyStep[]).map((value) => ({ value, label: steps[value].label }))}
          value={stepName}
          onChange={setStepName}
        />
        <Button
          isCompact
          variant="tonal"
          icon="arrow-top-right"
          label={t('newLeg')}
          onPress={onNewLeg}
          style={styles.grow}
        />
      </Row>
      <Touchable
        accessibilityLabel={joinCaption(addLabel, paces)}
        onPress={() => void tallyPaces(step.paceChange)}
        style={styles.tally}
      >
        <View style={styles.figures}>
          <Text variant="captionStrong" color={color}>
            {joinCaption(t('leg', { number: legNumber }), bearing, distance)}
          </Text>
          <Text variant="figureSmall" color={color}>
            {leg.paces}
          </Text>
        </View>
        <View style={styles.plus}>
          <Icon name="plus-circle" size={56} color={color} />
          <Text variant="captionStrong" color={color}>
            {step.label}
          </Text>
        </View>
      </Touchable>
    </TextScaleLimit>
  );
}

const useStyles = createStyles(({ colors, isNight }) => ({
  grow: { flexGrow: 1 },
  tally: {
    minHeight: 116,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    backgroundColor: isNight ? colors.primaryContainer : colors.primary,
    borderColor: colors.primary,
    borderRadius: radii.sheet,
    borderWidth: 1,
  },
  figures: { flex: 1, alignItems: 'flex-start' },
  plus: { alignItems: 'center' },
}));
