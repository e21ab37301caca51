import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { NORTH_REFERENCES } from '../../lib/compass/northDiagram';
import type { AngleUnit } from '../../lib/settings';
import { OptionChip, Row, SegmentedControl } from '../../ui';
import { useUpdateSettings } from '../settings/useUpdateSettings';
import type { CompassFrame } from './useCompassFrame';

const ANGLE_UNITS: readonly AngleUnit[] = ['deg', 'mil'];

/** Chooses the north and the unit of every bearing in the app. */
export function CompassControls({ frame }: { frame: CompassFrame }): ReactElement {
  const { t } = useTranslation(['compass', 'units']);
  const updateSettings = useUpdateSettings();
  const norths = frame.hasPosition ? NORTH_REFERENCES : [frame.north];
  return (
    <Row isWrapping>
      <SegmentedControl
        label={t('northReference')}
        options={norths.map((north) => ({ value: north, label: t(`units:north.${north}`) }))}
        value={frame.north}
        onChange={(northReference) => frame.hasPosition && updateSettings({ northReference })}
        style={styles.norths}
      />
      <OptionChip
        title={t('angleUnit')}
        label={t(`units:unit.${frame.unit}`)}
        options={ANGLE_UNITS.map((unit) => ({ value: unit, label: t(`units:angleUnit.${unit}`) }))}
        value={frame.unit}
        onChange={(angleUnit) => updateSettings({ angleUnit })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  norths: { flexGrow: 1, flexBasis: 200 },
});
