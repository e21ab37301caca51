import { useMemo } from 'react';

import type { RecentConversion } from '../../lib/conversion';
import { getFormatDatum } from '../../lib/coordinates';
import { findDatum } from '../../lib/referenceSystems';
import { joinCaption } from '../../i18n/coordinateNames';
import { useAppStore } from '../../store/StoresContext';
import type { KnownCoordinate } from '../coordinateInput';
import { useCoordinateNames } from '../coordinates';

export type CoordinateSuggestion = KnownCoordinate & { caption: string };

/** Lists the recent inputs. One whose datum or local grid was deleted is omitted, as it would name another position. */
export function useRecentConversions(): CoordinateSuggestion[] {
  const names = useCoordinateNames();
  const conversions = useAppStore('conversions', (state) => state.recentConversions);
  const { customDatums, localGrids } = useAppStore('referenceSystems', (state) => state);

  return useMemo(() => {
    function toSuggestions({ text, format, datumId, localGridId }: RecentConversion): CoordinateSuggestion[] {
      const datum = findDatum(datumId, customDatums);
      const localGrid = localGrids.find((grid) => grid.id === localGridId);
      if (!datum || (localGridId !== null && !localGrid)) return [];
      const options = { format, datum, localGrid };
      const caption = joinCaption(names.getFormatName(options), names.getDatumName(getFormatDatum(options)));
      return [{ text, datumId, formatChoice: localGrid && { format, localGrid }, caption }];
    }
    return conversions.flatMap(toSuggestions);
  }, [conversions, customDatums, localGrids, names]);
}
