import type { i18n } from 'i18next';

import { hasShape, TRAVEL_RATES, type MeasuredLeg, type SpeedProfile } from '../lib/routes';
import type { NorthReference } from '../lib/settings';
import type { Formatters } from './formatters';

/** Stands for a figure that does not exist. */
export const NO_FIGURE = '–';

/** The figure and the letter of its north, such as "104° G" or "1849 G"; "*" marks a leg with a shape. */
export function formatLegBearing(i18n: i18n, formatters: Formatters, leg: MeasuredLeg, north: NorthReference): string {
  if (leg.bearingDeg === null) return NO_FIGURE;
  const { value } = formatters.formatBearing(leg.bearingDeg, leg.from.position, north);
  const text = i18n.t('units:quantity', { value, unit: i18n.t(`units:northLetter.${north}`) });
  return hasShape(leg) ? `${text}*` : text;
}

export function describeTravelRate(i18n: i18n, formatters: Formatters, speedProfile: SpeedProfile): string {
  const { speedMetersPerHour, climbMetersPerMinute } = TRAVEL_RATES[speedProfile];
  const distance = formatters.formatDistance(speedMetersPerHour).text;
  return climbMetersPerMinute === null
    ? i18n.t('routes:rate', { distance })
    : i18n.t('routes:rateWithClimb', { distance, climb: formatters.formatAltitude(climbMetersPerMinute).text });
}
