// Series in the third flattening n, to order 6, from Karney, "Transverse Mercator with an accuracy of a few
// nanometers" (2011), and "On auxiliary latitudes" (2023). Row j holds the factors of n^j to n^6 in term j.
import type { Ellipsoid } from './types';

const CONFORMAL_TO_RECTIFYING = [
  [1 / 2, -2 / 3, 5 / 16, 41 / 180, -127 / 288, 7891 / 37800],
  [13 / 48, -3 / 5, 557 / 1440, 281 / 630, -1983433 / 1935360],
  [61 / 240, -103 / 140, 15061 / 26880, 167603 / 181440],
  [49561 / 161280, -179 / 168, 6601661 / 7257600],
  [34729 / 80640, -3418889 / 1995840],
  [212378941 / 319334400],
];

const RECTIFYING_TO_CONFORMAL = [
  [-1 / 2, 2 / 3, -37 / 96, 1 / 360, 81 / 512, -96199 / 604800],
  [-1 / 48, -1 / 15, 437 / 1440, -46 / 105, 1118711 / 3870720],
  [-17 / 480, 37 / 840, 209 / 4480, -5569 / 90720],
  [-4397 / 161280, 11 / 504, 830251 / 7257600],
  [-4583 / 161280, 108847 / 3991680],
  [-20648693 / 638668800],
];

const GEODETIC_TO_CONFORMAL = [
  [-2, 2 / 3, 4 / 3, -82 / 45, 32 / 45, 4642 / 4725],
  [5 / 3, -16 / 15, -13 / 9, 904 / 315, -1522 / 945],
  [-26 / 15, 34 / 21, 8 / 5, -12686 / 2835],
  [1237 / 630, -12 / 5, -24832 / 14175],
  [-734 / 315, 109598 / 31185],
  [444337 / 155925],
];

const CONFORMAL_TO_GEODETIC = [
  [2, -2 / 3, -2, 116 / 45, 26 / 45, -2854 / 675],
  [7 / 3, -8 / 5, -227 / 45, 2704 / 315, 2323 / 945],
  [56 / 15, -136 / 35, -1262 / 105, 73814 / 2835],
  [4279 / 630, -332 / 35, -399572 / 14175],
  [4174 / 315, -144838 / 6237],
  [601676 / 22275],
];

/** Element j − 1 is the factor of sin(2jθ) in the difference between two latitudes. */
export type SineSeries = readonly number[];

export type KrugerSeries = {
  rectifyingRadiusM: number;
  conformalToRectifying: SineSeries;
  rectifyingToConformal: SineSeries;
  geodeticToConformal: SineSeries;
  conformalToGeodetic: SineSeries;
};

export type Complex = { real: number; imaginary: number };

const seriesByEllipsoid = new WeakMap<Ellipsoid, KrugerSeries>();

function evaluateRows(rows: number[][], n: number): SineSeries {
  return rows.map((row, index) => n ** (index + 1) * row.reduceRight((sum, factor) => sum * n + factor));
}

export function getKrugerSeries(ellipsoid: Ellipsoid): KrugerSeries {
  let series = seriesByEllipsoid.get(ellipsoid);
  if (series === undefined) {
    const n = 1 / (2 * ellipsoid.inverseFlattening - 1);
    series = {
      rectifyingRadiusM: (ellipsoid.semiMajorAxisM / (1 + n)) * (1 + n ** 2 / 4 + n ** 4 / 64 + n ** 6 / 256),
      conformalToRectifying: evaluateRows(CONFORMAL_TO_RECTIFYING, n),
      rectifyingToConformal: evaluateRows(RECTIFYING_TO_CONFORMAL, n),
      geodeticToConformal: evaluateRows(GEODETIC_TO_CONFORMAL, n),
      conformalToGeodetic: evaluateRows(CONFORMAL_TO_GEODETIC, n),
    };
    seriesByEllipsoid.set(ellipsoid, series);
  }
  return series;
}

/** Returns θ + Σ series[j − 1] sin(2jθ) by Clenshaw summation. */
export function applySeries(series: SineSeries, angleRad: number): number {
  const factor = 2 * Math.cos(2 * angleRad);
  let current = 0;
  let previous = 0;
  for (let index = series.length - 1; index >= 0; index--) {
    const next = factor * current - previous + series[index];
    previous = current;
    current = next;
  }
  return angleRad + current * Math.sin(2 * angleRad);
}

/** `applySeries` for the complex angle ξ + iη. */
export function applyComplexSeries(series: SineSeries, xi: number, eta: number): Complex {
  const sin = Math.sin(2 * xi);
  const cos = Math.cos(2 * xi);
  const exponential = Math.exp(2 * eta);
  const sinh = (exponential - 1 / exponential) / 2;
  const cosh = exponential - sinh;
  const factorReal = 2 * cos * cosh;
  const factorImaginary = -2 * sin * sinh;
  let real = 0;
  let imaginary = 0;
  let previousReal = 0;
  let previousImaginary = 0;
  for (let index = series.length - 1; index >= 0; index--) {
    const nextReal = factorReal * real - factorImaginary * imaginary - previousReal + series[index];
    const nextImaginary = factorReal * imaginary + factorImaginary * real - previousImaginary;
    previousReal = real;
    previousImaginary = imaginary;
    real = nextReal;
    imaginary = nextImaginary;
  }
  return {
    real: xi + sin * cosh * real - cos * sinh * imaginary,
    imaginary: eta + sin * cosh * imaginary + cos * sinh * real,
  };
}
