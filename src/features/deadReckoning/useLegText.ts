import { useTranslation } from 'react-i18next';

import { padBearingDigits } from '../../lib/deadReckoning/legForm';
import { getLegDistanceM, type Leg } from '../../lib/deadReckoning/reckoning';
import { getDecimalSeparator } from '../../lib/units';
import { useFormatters } from '../units/useFormatters';

type LegText = { bearing: string; paces: string; distance: string };

/** A leg's bearing reads as it was entered, whatever the north and unit in Settings. */
export function useLegText(leg: Leg): LegText {
  const { t, i18n } = useTranslation('deadReckoning');
  const { formatDisplayBearing, formatDistance } = useFormatters();
  const { bearing, north, unit } = leg;
  const digits = padBearingDigits(bearing, unit).replace('.', getDecimalSeparator(i18n.language));
  return {
    bearing: formatDisplayBearing({ value: bearing, digits, north, unit }).text,
    paces: t('paceTotal', { count: leg.paces }),
    distance: formatDistance(getLegDistanceM(leg)).text,
  };
}
