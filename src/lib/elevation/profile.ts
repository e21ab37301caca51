/** `distanceM` is measured from the start and never decreases. A null `elevationM` is a gap in the profile. */
export type ProfilePoint = { distanceM: number; elevationM: number | null };

/** The lowest point, the highest point and the first gap of `points[startIndex..endIndex)`, in order. */
function selectExtremes(points: readonly ProfilePoint[], startIndex: number, endIndex: number): ProfilePoint[] {
  let [lowestIndex, highestIndex, gapIndex] = [-1, -1, -1];
  let [lowestM, highestM] = [Infinity, -Infinity];
  for (let index = startIndex; index < endIndex; index++) {
    const { elevationM } = points[index];
    if (elevationM === null) {
      if (gapIndex < 0) gapIndex = index;
      continue;
    }
    if (elevationM < lowestM) {
      lowestM = elevationM;
      lowestIndex = index;
    }
    if (elevationM > highestM) {
      highestM = elevationM;
      highestIndex = index;
    }
  }
  return [...new Set([lowestIndex, highestIndex, gapIndex])]
    .filter((index) => index >= 0)
    .sort((first, second) => first - second)
    .map((index) => points[index]);
}

/**
 * Keeps both ends, and the extremes and one gap of each of `bucketCount` equal distances, so that no summit or valley
 * is lost. The result has at most 3 × `bucketCount` + 2 points.
 */
export function downsampleProfile(points: readonly ProfilePoint[], bucketCount: number): readonly ProfilePoint[] {
  if (points.length <= 2 * bucketCount) return points;
  const lastIndex = points.length - 1;
  const bucketLengthM = points[lastIndex].distanceM / bucketCount;
  const keptPoints = [points[0]];
  let endIndex = 1;
  for (let bucket = 1; bucket <= bucketCount; bucket++) {
    const startIndex = endIndex;
    const bucketEndM = bucket === bucketCount ? Infinity : bucket * bucketLengthM;
    while (endIndex < lastIndex && points[endIndex].distanceM < bucketEndM) endIndex++;
    keptPoints.push(...selectExtremes(points, startIndex, endIndex));
  }
  return [...keptPoints, points[lastIndex]];
}

/** Returns null when no point has an elevation. */
export function getElevationRange(points: readonly ProfilePoint[]): { lowestM: number; highestM: number } | null {
  const elevationsM = selectExtremes(points, 0, points.length).flatMap(({ elevationM }) => elevationM ?? []);
  return elevationsM.length === 0 ? null : { lowestM: Math.min(...elevationsM), highestM: Math.max(...elevationsM) };
}
