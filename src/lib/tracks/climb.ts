/** The direction of the current slope, and its highest point if it rises or its lowest if it falls. */
export type Slope = { isRising: boolean; extremeAltitudeM: number };

/** Hysteresis: the slope reverses only after `thresholdM`, and a confirmed rise then counts from its lowest point. */
export function followSlope(
  slope: Slope | null,
  altitudeM: number,
  thresholdM: number,
): { slope: Slope; climbM: number } {
  if (slope === null) return { slope: { isRising: false, extremeAltitudeM: altitudeM }, climbM: 0 };

  const changeM = altitudeM - slope.extremeAltitudeM;
  const isRising = changeM > 0;
  if (isRising !== slope.isRising && Math.abs(changeM) < thresholdM) return { slope, climbM: 0 };
  return { slope: { isRising, extremeAltitudeM: altitudeM }, climbM: Math.max(0, changeM) };
}
