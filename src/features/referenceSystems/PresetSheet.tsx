import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listPresetsAround, LOCAL_GRID_PRESETS, type LocalGrid } from '../../lib/geodesy';
import { OptionSheet, type Option, type SheetVisibilityProps } from '../../ui';
import { useReferencePosition } from '../location/useLocation';
import { useGridSummary } from './useGridSummary';

type PresetSheetProps = SheetVisibilityProps & { onPick: (preset: LocalGrid) => void };

/** Lists the presets around the user's position, and then the others by datum. */
export function PresetSheet({ onPick, ...sheetProps }: PresetSheetProps): ReactElement {
  const { t } = useTranslation(['settings', 'coordinates']);
  const getGridSummary = useGridSummary();
  const position = useReferencePosition({ isWatching: false });
  const nearbyPresets = position ? listPresetsAround(position) : [];
  const otherPresets = LOCAL_GRID_PRESETS.filter((preset) => !nearbyPresets.includes(preset));

  function createOption(preset: LocalGrid, section: string): Option<LocalGrid> {
    return { value: preset, label: preset.name, description: getGridSummary(preset), section };
  }

  return (
    <OptionSheet
      {...sheetProps}
      title={t('grids.presets')}
      options={[
        ...nearbyPresets.map((preset) => createOption(preset, t('coordinates:aroundPosition'))),
        ...otherPresets.map((preset) => createOption(preset, preset.datum.name)),
      ]}
      value={undefined}
      onChange={onPick}
    />
  );
}
