import type { Fix } from '../location/fix';
import { getGeoidHeightM } from './geoid';

export type Altitudes = { seaLevelM: number; ellipsoidM: number };

type AltitudeSource = Pick<Fix, 'position' | 'altitude'>;

/** The altitude above mean sea level, which is the one that the app stores. */
export function getSeaLevelAltitudeM({ position, altitude }: AltitudeSource): number | null {
  if (altitude === null) return null;
  return altitude.reference === 'seaLevel' ? altitude.heightM : altitude.heightM - getGeoidHeightM(position);
}

export function getAltitudes(fix: AltitudeSource): Altitudes | null {
  const seaLevelM = getSeaLevelAltitudeM(fix);
  return seaLevelM === null ? null : { seaLevelM, ellipsoidM: seaLevelM + getGeoidHeightM(fix.position) };
}
