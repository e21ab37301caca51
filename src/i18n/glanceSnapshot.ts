import type { i18n } from 'i18next';

import { getMagneticField } from '../lib/bearing';
import {
  type FormatOptions,
  formatPositionParts,
  getFormatDatum,
  resolveFormatOptions,
  spellPosition,
} from '../lib/coordinates';
import { joinPositionParts } from '../lib/coordinates/formatPosition';
import { WGS84_DATUM } from '../lib/geodesy';
import { createAppLink } from '../lib/glance/appLinks';
import {
  AGE_PLACEHOLDER,
  type CardReading,
  type GlanceCard,
  type GlanceSnapshot,
  type LastFix,
  SNAPSHOT_VERSION,
} from '../lib/glance/snapshot';
import { MAX_USABLE_ACCURACY_M } from '../lib/location/fix';
import { limitFixPrecision, OLD_FIX_AGE_MS, STALE_FIX_AGE_MS } from '../lib/location/locationStatus';
import type { Settings } from '../lib/settings';
import { MINUTE_MS } from '../lib/time/durations';
import { getFormatLocale } from '../lib/units/number';
import { type Activity, describeAim, getPointName } from './activityText';
import { joinCaption } from './coordinateNames';
import type { Formatters } from './formatters';
import { createSpokenText } from './spokenText';

export type SnapshotInput = {
  i18n: i18n;
  formatters: Formatters;
  formatOptions: FormatOptions;
  settings: Pick<Settings, 'nightMode' | 'isLockScreenAllowed' | 'unitSystem'>;
  nowMs: number;
  lastFix: LastFix | null;
  /** Includes guidance that has arrived. Its reading may be old, but is never from an approximate fix. */
  guidance: Activity['guidance'];
  /** The running recording. */
  recording: { distanceM: number; durationMs: number } | null;
};

const FIX_TIME_FORMAT: Intl.DateTimeFormatOptions = {
  day: 'numeric',
  month: 'short',
  hour: '2-digit',
  minute: '2-digit',
  hourCycle: 'h23',
};

/** Without it, a right-to-left system draws the northing to the left of the easting. */
const LEFT_TO_RIGHT_MARK = '\u200e';

function createReading(input: SnapshotInput, figures: string[], caption: string, fixTimeMs: number): CardReading {
  const { i18n, formatters, nowMs } = input;
  const ageMinutes = Math.floor((nowMs - fixTimeMs) / MINUTE_MS);
  const age = formatters.formatDuration(Math.max(0, ageMinutes) * MINUTE_MS).text;
  return {
    figures,
    caption,
    accessibilityLabel: joinCaption(...figures, caption),
    fixTimeMs,
    fixTimeText: new Date(fixTimeMs).toLocaleString(getFormatLocale(i18n.language), FIX_TIME_FORMAT),
    minimumAgeText: ageMinutes < 1 ? '' : i18n.t('glance:minimumAge', { age }),
    staleAtMs: fixTimeMs + OLD_FIX_AGE_MS,
  };
}

function describeGrid(input: SnapshotInput): Pick<GlanceSnapshot, 'grid' | 'spokenGrid'> {
  const { i18n, formatters, formatOptions, settings, lastFix } = input;
  const url = createAppLink('position');
  if (lastFix === null) {
    const message = i18n.t('glance:noFix');
    return { grid: { title: i18n.t('glance:myGrid'), url, reading: null, message }, spokenGrid: message };
  }

  const { position, accuracyM, timeMs, isApproximate } = lastFix;
  const precisionDigits = limitFixPrecision(formatOptions.precisionDigits, isApproximate ? 'approximate' : 'fresh');
  const options = resolveFormatOptions(position, { ...formatOptions, precisionDigits });
  const parts = formatPositionParts(position, options);
  const localGridName = options.format === 'local' && options.localGrid?.name;
  const datum = getFormatDatum(options);
  const datumName = datum !== WGS84_DATUM && datum.name;
  const accuracy = formatters.formatAccuracy(accuracyM).text;
  const reading = {
    ...createReading(input, [LEFT_TO_RIGHT_MARK + parts.easting, parts.northing].filter(Boolean), accuracy, timeMs),
    accessibilityLabel: joinCaption(spellPosition(position, options), datumName, accuracy),
  };

  const spokenParts = [
    createSpokenText(i18n, settings.unitSystem).speakGrid(joinPositionParts(parts)),
    localGridName || datumName,
  ];
  const title = localGridName || joinCaption(parts.prefix, datumName) || i18n.t('glance:myGrid');
  return {
    grid: { title, url, reading, message: '' },
    spokenGrid: i18n.t('glance:spokenGrid', { age: AGE_PLACEHOLDER, grid: spokenParts.filter(Boolean).join(', ') }),
  };
}

function describeTarget(input: SnapshotInput): GlanceCard {
  const { i18n, formatters, guidance } = input;
  const url = createAppLink('guidance');
  if (guidance === null) {
    return { title: i18n.t('guidance:unnamedTarget'), url, reading: null, message: i18n.t('glance:noTarget') };
  }

  const { plan, progress, reading } = guidance;
  const name = getPointName(i18n, plan, progress.pointIndex);
  if (progress.hasArrived) return { title: name, url, reading: null, message: i18n.t('guidance:arrived') };
  const title = joinCaption(progress.isOffRoute && i18n.t('guidance:offRoute'), name);
  if (reading === null) return { title, url, reading: null, message: i18n.t('guidance:waitingForFix') };

  const figures = [
    formatters.formatDistance(reading.rangeM).text,
    formatters.formatBearing(reading.trueBearingDeg, reading.origin).text,
  ];
  const caption = describeAim(i18n, formatters, reading, progress.isOffRoute);
  return { title, url, reading: createReading(input, figures, caption, reading.fixTimeMs), message: '' };
}

function describeRecording(input: SnapshotInput): Omit<GlanceCard, 'url'> {
  const { i18n, formatters, recording, lastFix } = input;
  const title = i18n.t('tracks:recording');
  if (recording === null || lastFix === null) {
    return { title, reading: null, message: i18n.t('guidance:waitingForFix') };
  }
  const figures = [
    formatters.formatDistance(recording.distanceM).text,
    formatters.formatDuration(recording.durationMs).text,
  ];
  return { title, reading: createReading(input, figures, '', lastFix.timeMs), message: '' };
}

/** The Live Activity is readable on a locked phone, so it holds no name or figure until the user allows that. */
function describeLiveActivity(input: SnapshotInput, target: GlanceCard): GlanceCard | null {
  const { i18n, guidance, recording, settings } = input;
  const isGuiding = guidance !== null && !guidance.progress.hasArrived;
  if (!isGuiding && recording === null) return null;

  const url = createAppLink('activity');
  if (settings.isLockScreenAllowed) return { ...(isGuiding ? target : describeRecording(input)), url };
  return {
    title: i18n.t(isGuiding ? 'guidance:title' : 'tracks:recording'),
    url,
    reading: null,
    message: i18n.t('glance:lockedActivity', { setting: i18n.t('guidance:lockScreen.title') }),
  };
}

function getTargetMagneticBearingDeg({ guidance }: SnapshotInput): number | null {
  if (!guidance?.reading || guidance.progress.hasArrived) return null;
  const { trueBearingDeg, origin, fixTimeMs } = guidance.reading;
  return (trueBearingDeg - getMagneticField(origin, fixTimeMs).declinationDeg + 360) % 360;
}

export function buildSnapshot(input: SnapshotInput): GlanceSnapshot {
  const { i18n, settings } = input;
  const target = describeTarget(input);
  return {
    version: SNAPSHOT_VERSION,
    language: i18n.language,
    nightMode: settings.nightMode,
    ...describeGrid(input),
    target,
    activity: describeLiveActivity(input, target),
    targetMagneticBearingDeg: getTargetMagneticBearingDeg(input),
    maxMarkAgeMs: STALE_FIX_AGE_MS,
    maxMarkAccuracyM: MAX_USABLE_ACCURACY_M,
    labels: {
      lastKnown: i18n.t('position:location.pill.stale'),
      waitingForFix: i18n.t('guidance:waitingForFix'),
      noCompass: i18n.t('glance:watch.noCompass'),
      mark: i18n.t('map:mark'),
      markPending: i18n.t('glance:watch.markPending'),
      markFailed: i18n.t('glance:watch.markFailed'),
      locationDenied: i18n.t('glance:watch.locationDenied'),
    },
  };
}
