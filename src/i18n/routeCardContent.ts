import type { i18n } from 'i18next';

import { getMagneticField } from '../lib/bearing';
import { formatPosition, resolveFormatOptions, type FormatOptions } from '../lib/coordinates';
import { convertToPaces } from '../lib/deadReckoning/reckoning';
import type { RouteCardContent } from '../lib/routeCard';
import { estimateDurationMs, hasShape, type MeasuredLeg, type Route, type RouteMeasurement } from '../lib/routes';
import { isRightToLeftLanguage, type Settings } from '../lib/settings';
import { getFormatLocale } from '../lib/units/number';
import { limitPrecision, type Waypoint } from '../lib/waypoints';
import { createCoordinateNames, joinCaption } from './coordinateNames';
import { createFormatters, type Formatters } from './formatters';
import { describeTravelRate, formatLegBearing, NO_FIGURE } from './routeText';

type RouteCardOptions = {
  route: Pick<Route, 'name' | 'speedProfile'>;
  /** Has at least one leg. */
  measurement: RouteMeasurement;
  i18n: i18n;
  settings: Settings;
  formatOptions: FormatOptions;
  nowMs: number;
};

type Column = { heading: string; formatFigure: (leg: MeasuredLeg) => string };

function formatPaces(distanceM: number, { paceCountPer100m }: Settings): string {
  return String(convertToPaces(distanceM, paceCountPer100m));
}

function formatClimb({ climbM, coverage }: Pick<MeasuredLeg, 'climbM' | 'coverage'>, formatters: Formatters): string {
  if (coverage === 'none') return NO_FIGURE;
  const { text } = formatters.formatAltitude(climbM);
  return coverage === 'partial' ? `≥${text}` : text;
}

function listColumns({ route, i18n, settings }: RouteCardOptions, formatters: Formatters): Column[] {
  const { t } = i18n;
  const formatTime = (distanceM: number, climbM: number): string =>
    formatters.formatDuration(estimateDurationMs({ distanceM, climbM }, route.speedProfile)).text;
  const bearingColumns = (['grid', 'magnetic'] as const).map((north): Column => ({
    heading: `${t(`units:north.${north}`)} (${t(`units:unit.${settings.angleUnit}`)})`,
    formatFigure: (leg) => formatLegBearing(i18n, formatters, leg, north),
  }));
  return [
    ...bearingColumns,
    { heading: t('routes:table.leg'), formatFigure: (leg) => formatters.formatDistance(leg.distanceM).text },
    { heading: t('routes:card.paces'), formatFigure: (leg) => formatPaces(leg.distanceM, settings) },
    { heading: t('routes:climb'), formatFigure: (leg) => formatClimb(leg, formatters) },
    { heading: t('routes:time'), formatFigure: (leg) => formatTime(leg.distanceM, leg.climbM) },
    {
      heading: t('routes:table.total'),
      formatFigure: (leg) => formatters.formatDistance(leg.cumulativeDistanceM).text,
    },
    {
      heading: t('routes:card.totalTime'),
      formatFigure: (leg) => formatTime(leg.cumulativeDistanceM, leg.cumulativeClimbM),
    },
  ];
}

function listNotes({ route, measurement, i18n, settings, nowMs }: RouteCardOptions, formatters: Formatters): string[] {
  const { declinationDeg, convergenceDeg } = formatters.getBearingFrame(measurement.legs[0].from.position);
  const notes = [
    i18n.t('routes:card.norths', {
      date: new Date(nowMs).toLocaleDateString(getFormatLocale(i18n.language), {
        day: 'numeric',
        month: 'long',
        year: 'numeric',
      }),
      declination: formatters.formatEastWestAngle(declinationDeg).text,
      convergence: formatters.formatEastWestAngle(convergenceDeg).text,
    }),
    describeTravelRate(i18n, formatters, route.speedProfile),
    joinCaption(
      i18n.t('routes:card.paceCount', { paceCount: settings.paceCountPer100m }),
      measurement.coverage !== 'none' && i18n.t('routes:card.terrainCredit'),
    ),
  ];
  return measurement.legs.some(hasShape) ? [...notes, i18n.t('routes:table.shapeNote')] : notes;
}

function listWarnings({ measurement: { legs, coverage }, i18n, nowMs }: RouteCardOptions): string[] {
  const fields = legs.map((leg) => getMagneticField(leg.from.position, nowMs));
  const worstZone = (['blackout', 'caution'] as const).find((zone) =>
    fields.some((field) => field.compassZone === zone),
  );
  return [
    coverage !== 'full' && i18n.t(`routes:terrain.${coverage}`),
    fields[0].isModelExpired && i18n.t('compass:modelExpired'),
    worstZone && i18n.t(`compass:zone.${worstZone}`),
  ].filter((warning) => typeof warning === 'string');
}

/** Puts a route into the user's language, units and coordinate format. */
export function createRouteCardContent(options: RouteCardOptions): RouteCardContent {
  const { route, measurement, i18n, settings, formatOptions, nowMs } = options;
  const { t } = i18n;
  const formatters = createFormatters({ i18n, settings, formatOptions, getNowMs: () => nowMs });
  const { getFormatName, describeDatum } = createCoordinateNames(i18n);
  const columns = listColumns(options, formatters);
  const start = measurement.legs[0].from;

  function describeReference({ position }: Waypoint): string {
    const resolvedOptions = resolveFormatOptions(position, formatOptions);
    return joinCaption(getFormatName(resolvedOptions), describeDatum(resolvedOptions));
  }

  /** A waypoint outside the area of the user's grid is in another format than the header names, and says so. */
  function formatGrid(waypoint: Waypoint): string {
    const { position } = waypoint;
    const grid = formatPosition(position, limitPrecision(resolveFormatOptions(position, formatOptions), waypoint));
    const reference = describeReference(waypoint);
    return reference === describeReference(start) ? grid : `${grid} (${reference})`;
  }

  return {
    language: i18n.language,
    isRightToLeft: isRightToLeftLanguage(i18n.language),
    name: route.name,
    title: t('routes:card.title'),
    reference: describeReference(start),
    totals: [
      { label: t('routes:distance'), value: formatters.formatDistance(measurement.distanceM).text },
      { label: t('routes:card.paces'), value: formatPaces(measurement.distanceM, settings) },
      { label: t('routes:climb'), value: formatClimb(measurement, formatters) },
      {
        label: joinCaption(t('routes:time'), t(`routes:speedProfile.${route.speedProfile}`)),
        value: formatters.formatDuration(estimateDurationMs(measurement, route.speedProfile)).text,
      },
    ],
    notes: listNotes(options, formatters),
    warnings: listWarnings(options),
    labels: {
      waypoint: t('routes:card.waypoint'),
      start: t('routes:table.start'),
      sketch: t('routes:card.sketch'),
      elevation: t('routes:elevation.title'),
      trueNorth: t('compass:diagram.true'),
    },
    figureHeadings: columns.map((column) => column.heading),
    rows: [
      { name: start.name, grid: formatGrid(start), figures: [] },
      ...measurement.legs.map((leg) => ({
        name: leg.to.name,
        grid: formatGrid(leg.to),
        figures: columns.map((column) => column.formatFigure(leg)),
      })),
    ],
    measurement,
    unitSystem: settings.unitSystem,
    formatLength: ({ value, unit, fractionDigits }) =>
      t('units:quantity', { value: formatters.formatNumber(value, fractionDigits), unit: t(`units:unit.${unit}`) }),
    formatPageNumber: (number, total) => t('routes:card.page', { number, total }),
  };
}
