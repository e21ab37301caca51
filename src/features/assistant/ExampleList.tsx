import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isolateLeftToRight } from '../../lib/bidi';
import { listExamples, type ExampleKey } from '../../lib/assistant';
import { formatPosition } from '../../lib/coordinates';
import { useAppStore } from '../../store/StoresContext';
import { ListRow, RowGroup, SectionHeader, type IconName } from '../../ui';
import { useFormatOptions } from '../coordinates';
import { useReferencePosition } from '../location/useLocation';
import { useLanguage } from './useCommandParser';

const ICONS: Record<ExampleKey, IconName> = {
  offset: 'map-marker-plus-outline',
  bearingOffset: 'angle-acute',
  grid: 'grid',
  position: 'crosshairs-gps',
  measure: 'map-marker-distance',
  navigate: 'navigation-outline',
  startTrack: 'record-circle-outline',
};

const FALLBACK_GRID = '18S UJ 234 064';

/** Keeps a grid on one line, and left-to-right inside an Arabic sentence. */
function protectGrid(grid: string): string {
  return isolateLeftToRight(grid.replaceAll(' ', '\u00a0'));
}

/** Commands to try, with the user's own grid square and latest waypoint in them. */
export function ExampleList({ onSelect }: { onSelect: (text: string) => void }): ReactElement {
  const { t } = useTranslation('assistant');
  const language = useLanguage();
  const { datum } = useFormatOptions();
  const position = useReferencePosition({ isWatching: false });
  const name = useAppStore('waypoints', (state) => state.waypoints.at(-1)?.name);
  const grid = position ? formatPosition(position, { format: 'mgrs', precisionDigits: 3, datum }) : FALLBACK_GRID;

  return (
    <>
      <SectionHeader title={t('examples')} />
      <RowGroup>
        {listExamples(language, { name, grid: protectGrid(grid) }).map(({ key, text }) => (
          <ListRow key={key} icon={ICONS[key]} title={text} onPress={() => onSelect(text)} />
        ))}
      </RowGroup>
    </>
  );
}
