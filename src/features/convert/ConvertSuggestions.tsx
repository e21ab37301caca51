import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatPosition, type FormatOptions } from '../../lib/coordinates';
import { WGS84_DATUM, type Position } from '../../lib/geodesy';
import { EmptyState, SectionHeader } from '../../ui';
import type { KnownCoordinate } from '../coordinateInput';
import { useCoordinateNames } from '../coordinates';
import { SuggestionList } from './SuggestionList';
import { useRecentConversions } from './useRecentConversions';

/** Ben Nevis. */
const EXAMPLE_POSITION: Position = { latitude: 56.7969, longitude: -5.0036 };
const EXAMPLE_OPTIONS: FormatOptions[] = [
  { format: 'mgrs', precisionDigits: 4 },
  { format: 'dd', precisionDigits: 3 },
  { format: 'bng', precisionDigits: 3 },
];
const SHOWN_RECENT_COUNT = 6;

/** What Convert shows while its field is empty: the recent inputs, or examples until there are some. */
export function ConvertSuggestions({ onSelect }: { onSelect: (coordinate: KnownCoordinate) => void }): ReactElement {
  const { t } = useTranslation('convert');
  const names = useCoordinateNames();
  const recentConversions = useRecentConversions();

  if (recentConversions.length > 0) {
    return (
      <>
        <SectionHeader title={t('recent')} />
        <SuggestionList suggestions={recentConversions.slice(0, SHOWN_RECENT_COUNT)} onSelect={onSelect} />
      </>
    );
  }

  const examples = EXAMPLE_OPTIONS.map((options) => ({
    text: formatPosition(EXAMPLE_POSITION, options),
    datumId: WGS84_DATUM.id,
    caption: names.getFormatName(options),
  }));
  return (
    <>
      <EmptyState icon="swap-horizontal" title={t('emptyTitle')} message={t('emptyMessage')} />
      <SectionHeader title={t('examples')} />
      <SuggestionList suggestions={examples} onSelect={onSelect} />
    </>
  );
}
