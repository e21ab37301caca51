import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { joinCaption } from '../../i18n/coordinateNames';
import { getFormatDatum } from '../../lib/coordinates';
import { WGS84_DATUM } from '../../lib/geodesy';
import { selectGridInterval } from '../../lib/grid/gridOverlay';
import { getCenterSquareName, selectGridFormat } from '../../lib/grid/gridSelection';
import type { GridInterval } from '../../lib/grid/types';
import { StatusPill } from '../../ui';
import { useCoordinateNames, useFormatOptions } from '../coordinates';
import type { MapController } from './mapController';

/** Names the grid that is drawn: the square at the centre, the line interval and any datum but WGS 84. */
export function GridPill({ controller }: { controller: MapController }): ReactElement {
  const { t } = useTranslation(['map', 'units']);
  const names = useCoordinateNames();
  const userOptions = useFormatOptions();

  function formatInterval(intervalM: GridInterval): string {
    if (intervalM === null) return t('gridZones');
    const isKilometres = intervalM >= 1000;
    return t('units:quantity', {
      value: isKilometres ? intervalM / 1000 : intervalM,
      unit: t(isKilometres ? 'units:unit.km' : 'units:unit.m'),
    });
  }

  const label = useStore(controller.store, ({ viewport }) => {
    const options = selectGridFormat(viewport, userOptions);
    const interval = formatInterval(selectGridInterval(viewport));
    if (options.format === 'local') return joinCaption(names.getFormatName(options), interval);
    const datum = getFormatDatum(options);
    const datumNames = datum === WGS84_DATUM ? [] : [datum.name];
    return joinCaption(getCenterSquareName(viewport, options), interval, ...datumNames);
  });

  return <StatusPill isFloating isMonospace label={label} />;
}
