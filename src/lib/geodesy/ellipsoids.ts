import type { Ellipsoid } from './types';

export type NamedEllipsoid = Ellipsoid & { name: string };

export const ELLIPSOIDS = {
  wgs84: { name: 'WGS 84', semiMajorAxisM: 6378137, inverseFlattening: 298.257223563 },
  grs80: { name: 'GRS 80', semiMajorAxisM: 6378137, inverseFlattening: 298.257222101 },
  international1924: { name: 'International 1924', semiMajorAxisM: 6378388, inverseFlattening: 297 },
  airy1830: { name: 'Airy 1830', semiMajorAxisM: 6377563.396, inverseFlattening: 299.3249646 },
  krassovsky1940: { name: 'Krassovsky 1940', semiMajorAxisM: 6378245, inverseFlattening: 298.3 },
  clarke1866: { name: 'Clarke 1866', semiMajorAxisM: 6378206.4, inverseFlattening: 294.978698213898 },
  clarke1880: { name: 'Clarke 1880', semiMajorAxisM: 6378249.145, inverseFlattening: 293.465 },
  bessel1841: { name: 'Bessel 1841', semiMajorAxisM: 6377397.155, inverseFlattening: 299.1528128 },
  bessel1841Namibia: { name: 'Bessel 1841 (Namibia)', semiMajorAxisM: 6377483.865, inverseFlattening: 299.1528128 },
} as const satisfies Record<string, NamedEllipsoid>;

export function findNamedEllipsoid({ semiMajorAxisM, inverseFlattening }: Ellipsoid): NamedEllipsoid | undefined {
  return Object.values(ELLIPSOIDS).find(
    (named) => named.semiMajorAxisM === semiMajorAxisM && named.inverseFlattening === inverseFlattening,
  );
}

export function computeEccentricitySquared({ inverseFlattening }: Ellipsoid): number {
  const flattening = 1 / inverseFlattening;
  return flattening * (2 - flattening);
}
