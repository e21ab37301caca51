// Transformations to WGS 84 from the EPSG Geodetic Parameter Dataset v10.076 (© IOGP).
import { ELLIPSOIDS } from './ellipsoids';
import type { DatumConvention, DatumRegion, Ellipsoid } from './types';

type Operation = readonly [
  epsgCode: number,
  region: DatumRegion,
  accuracyM: number | null,
  bounds: readonly [west: number, south: number, east: number, north: number],
  parameters: readonly number[],
  convention?: DatumConvention,
];

/** The first operation is the default. An operation without a convention is a translation. */
type DatumFamily = { name: string; ellipsoid: Ellipsoid; operations: readonly Operation[] };

export const DATUM_FAMILIES: readonly DatumFamily[] = [
  {
    name: 'ED50',
    ellipsoid: ELLIPSOIDS.international1924,
    operations: [
      [1133, 'westernEurope', 10, [-9.56, 34.88, 31.59, 71.21], [-87, -98, -121]],
      [1145, 'iberia', 9, [-9.56, 35.26, 3.39, 43.82], [-84, -107, -120]],
      [
        1633,
        'spain',
        1.5,
        [-7.54, 35.26, 3.39, 43.56],
        [-131, -100.3, -163.4, -1.244, -0.02, -1.144, 9.39],
        'position_vector',
      ],
      [1784, 'turkey', 2, [25.62, 34.42, 44.83, 43.45], [-84.1, -101.8, -129.7, 0, 0, 0.468, 1.05], 'position_vector'],
      [1139, 'finlandNorway', 7, [4.68, 57.93, 31.59, 71.21], [-87, -95, -120]],
      [1311, 'northSea', 1, [-16.1, 47.42, 10.86, 63.89], [-89.5, -93.8, -123.1, 0, 0, -0.156, 1.2], 'position_vector'],
      [1140, 'greece', 44, [19.57, 34.88, 28.3, 41.75], [-84, -95, -130]],
      [1136, 'cyprus', 26, [29.95, 32.88, 35.2, 36.21], [-104, -101, -140]],
      [1135, 'middleEast', null, [34.17, 16.37, 55.67, 37.39], [-103, -106, -141]],
      [1137, 'egypt', 13, [24.7, 25.71, 30, 31.68], [-130, -117, -151]],
    ],
  },
  {
    name: 'NAD27',
    ellipsoid: ELLIPSOIDS.clarke1866,
    operations: [
      [1173, 'contiguousUsa', 10, [-124.79, 24.41, -66.91, 49.38], [-8, 160, 176]],
      [1174, 'easternUsa', 11, [-97.22, 24.41, -66.91, 49.38], [-9, 161, 179]],
      [1175, 'westernUsa', 7, [-124.79, 25.83, -89.64, 49.05], [-8, 159, 175]],
      [1176, 'alaska', 12, [-168.26, 54.34, -129.99, 71.4], [-5, 135, 172]],
      [1172, 'canada', 20, [-141.01, 40, -44, 83.17], [-10, 158, 187]],
      [1187, 'mexico', 12, [-118.47, 14.51, -86.68, 32.72], [-12, 130, 190]],
      [1171, 'centralAmerica', 10, [-92.29, 7.98, -82.53, 18.49], [0, 125, 194]],
      [1250, 'westernAleutians', 18, [172.42, 51.3, 179.86, 53.07], [2, 204, 105]],
    ],
  },
  {
    name: 'NAD83',
    ellipsoid: ELLIPSOIDS.grs80,
    operations: [
      [1188, 'northAmerica', 4, [-172.54, 23.81, -47.74, 86.46], [0, 0, 0]],
      [1251, 'aleutians', 8, [172.42, 51.3, -164.84, 54.34], [-2, 0, 4]],
      [1252, 'hawaii', 4, [-163.74, 15.56, -151.27, 25.58], [1, 1, -1]],
    ],
  },
  {
    name: 'OSGB36',
    ellipsoid: ELLIPSOIDS.airy1830,
    operations: [
      [
        1314,
        'greatBritain',
        2,
        [-8.82, 49.79, 1.92, 60.94],
        [446.448, -125.157, 542.06, 0.15, 0.247, 0.842, -20.489],
        'position_vector',
      ],
      [1195, 'greatBritainShift', 21, [-8.82, 49.79, 1.92, 60.94], [375, -111, 431]],
    ],
  },
  {
    name: 'Tokyo',
    ellipsoid: ELLIPSOIDS.bessel1841,
    operations: [
      [1230, 'japanKorea', 29, [122.83, 20.37, 145.87, 45.54], [-148, 507, 685]],
      [15484, 'japan', 9, [122.83, 20.37, 154.05, 45.54], [-146.414, 507.337, 680.507]],
      [1305, 'southKorea', 4, [124.53, 33.14, 131.01, 38.64], [-147, 506, 687]],
      [1233, 'okinawa', 29, [122.83, 23.98, 131.38, 26.91], [-158, 507, 676]],
    ],
  },
  {
    name: 'Pulkovo 1942',
    ellipsoid: ELLIPSOIDS.krassovsky1940,
    operations: [
      [
        15865,
        'formerUssr',
        4.5,
        [19.57, 35.14, -168.97, 81.91],
        [25, -141, -78.5, 0, -0.35, -0.736, 0],
        'coordinate_frame',
      ],
      [
        5044,
        'russia',
        3,
        [19.58, 41.19, -168.97, 81.91],
        [23.57, -140.95, -79.8, 0, -0.35, -0.79, -0.22],
        'coordinate_frame',
      ],
      [1254, 'russiaShift', null, [19.58, 41.19, -168.97, 81.91], [28, -130, -95]],
      [1291, 'kazakhstan', 44, [46.49, 40.59, 87.35, 55.45], [15, -130, -84]],
      [1290, 'latvia', 4, [20.87, 55.67, 28.24, 58.09], [24, -124, -82]],
    ],
  },
];
