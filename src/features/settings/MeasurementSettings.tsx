import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UNITS_PER_TURN } from '../../lib/bearing';
import { useSetting } from '../../store/StoresContext';
import { OptionRow, RowGroup } from '../../ui';
import { PaceCountRow } from '../deadReckoning/PaceCountRow';
import { useUpdateSettings } from './useUpdateSettings';

const UNIT_SYSTEMS = ['metric', 'imperial', 'nautical'] as const;
const NORTH_REFERENCES = ['true', 'magnetic', 'grid'] as const;
const ANGLE_UNITS = ['deg', 'mil'] as const;

export function MeasurementSettings(): ReactElement {
  const { t } = useTranslation(['settings', 'units']);
  const updateSettings = useUpdateSettings();
  return (
    <RowGroup>
      <OptionRow
        icon="ruler"
        title={t('units.title')}
        options={UNIT_SYSTEMS.map((value) => ({ value, label: t(`units.${value}`) }))}
        value={useSetting('unitSystem')}
        onChange={(unitSystem) => updateSettings({ unitSystem })}
      />
      <OptionRow
        icon="compass-outline"
        title={t('north.title')}
        options={NORTH_REFERENCES.map((value) => ({
          value,
          label: t(`units:north.${value}`),
          description: t(`north.${value}`),
        }))}
        value={useSetting('northReference')}
        onChange={(northReference) => updateSettings({ northReference })}
      />
      <OptionRow
        icon="angle-acute"
        title={t('angleUnit.title')}
        options={ANGLE_UNITS.map((value) => ({
          value,
          label: t(`units:angleUnit.${value}`),
          description: t('angleUnit.perTurn', { units: UNITS_PER_TURN[value] }),
        }))}
        value={useSetting('angleUnit')}
        onChange={(angleUnit) => updateSettings({ angleUnit })}
      />
      <PaceCountRow />
    </RowGroup>
  );
}
