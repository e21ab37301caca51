// targets/shared/GlanceSnapshot.swift declares the same fields.
import { z } from 'zod';

import type { NightMode } from '../settings';
import { parseJson } from '../text/json';
import { positionSchema } from '../waypoints/validation';
import { createAppLink } from './appLinks';

/** Increase it when a field is renamed or removed: the watch app can be older than the phone app. */
export const SNAPSHOT_VERSION = 1;

/** Siri replaces this with the age of the fix at the time of the question. */
export const AGE_PLACEHOLDER = '{age}';

export type CardReading = {
  /** Easting and northing, range and bearing, or distance and time. A surface scales them and never truncates them. */
  figures: string[];
  caption: string;
  accessibilityLabel: string;
  fixTimeMs: number;
  /** For a surface that cannot count the age: the date and time of the fix, which stay true. */
  fixTimeText: string;
  /** For the same surfaces: "Over 5 min old", which also stays true. Empty in the first minute. */
  minimumAgeText: string;
  /** From this time, a surface marks the figures as last known. */
  staleAtMs: number;
};

/** What one widget, complication or watch page shows. */
export type GlanceCard = {
  title: string;
  /** The link that a tap opens. */
  url: string;
  reading: CardReading | null;
  /** Replaces `reading` when that is null. */
  message: string;
};

export type GlanceLabels = {
  lastKnown: string;
  waitingForFix: string;
  noCompass: string;
  mark: string;
  markPending: string;
  markFailed: string;
  locationDenied: string;
};

/** All that a surface outside the app shows, formatted and translated. */
export type GlanceSnapshot = {
  version: number;
  language: string;
  nightMode: NightMode;
  grid: GlanceCard;
  target: GlanceCard;
  /** The Live Activity. Null when neither guidance nor a recording runs. */
  activity: GlanceCard | null;
  /** The watch subtracts its magnetic heading from this to turn its arrow. */
  targetMagneticBearingDeg: number | null;
  /** Siri's answer. It contains AGE_PLACEHOLDER when there is a fix. */
  spokenGrid: string;
  /** The watch marks only with a fix of its own that is within both limits. */
  maxMarkAgeMs: number;
  maxMarkAccuracyM: number;
  labels: GlanceLabels;
};

const lastFixSchema = z.object({
  position: positionSchema,
  timeMs: z.number(),
  accuracyM: z.number(),
  isApproximate: z.boolean(),
});

export type LastFix = z.infer<typeof lastFixSchema>;

/** Siri reads `snapshot`. The next launch reads `lastFix`, and formats it with the settings of that time. */
export type StoredGlance = { snapshot: GlanceSnapshot; lastFix: LastFix | null };

/** Returns null unless `storedJson` is a StoredGlance with a fix. */
export function parseLastFix(storedJson: string): LastFix | null {
  return z.object({ lastFix: lastFixSchema }).safeParse(parseJson(storedJson)).data?.lastFix ?? null;
}

export function isCardStale({ reading }: GlanceCard, nowMs: number): boolean {
  return reading !== null && nowMs >= reading.staleAtMs;
}

/** Puts the figures on one line. A space cannot separate those that hold spaces, such as "1.36 km" and "104° G". */
export function joinFigures(figures: string[]): string {
  // The left-to-right mark keeps the digits of a bearing with its unit after an Arabic distance.
  return figures.join(figures.some((figure) => figure.includes(' ')) ? ' · \u200e' : ' ');
}

/** An accuracy fits beside the title or the age. A sentence, such as "Next bend in 120 m", needs a line of its own. */
export function splitCaption({ url, reading }: GlanceCard): { accuracyText: string; captionLine: string } {
  const caption = reading?.caption ?? '';
  const isGrid = url === createAppLink('position');
  return { accuracyText: isGrid ? caption : '', captionLine: isGrid ? '' : caption };
}
