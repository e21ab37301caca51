import type { i18n } from 'i18next';

import type { GuidanceAlert, GuidancePlan, GuidanceProgress, GuidanceReading } from '../lib/guidance/types';
import type { Track } from '../lib/tracks/types';
import { joinCaption } from './coordinateNames';
import type { Formatters } from './formatters';

export type ActivityText = { title: string; body: string };

export type Activity = {
  /** `reading` is null without a current fix. */
  guidance: { plan: GuidancePlan; progress: GuidanceProgress; reading: GuidanceReading | null } | null;
  track: Track | null;
};

export function getPointName(i18n: i18n, plan: GuidancePlan, pointIndex: number): string {
  if (plan.kind === 'backtrack') return i18n.t('guidance:trackStart');
  return plan.points[pointIndex].name || i18n.t('guidance:unnamedTarget');
}

export function describeAlert(
  i18n: i18n,
  plan: GuidancePlan,
  alert: { kind: GuidanceAlert; pointIndex: number },
): string {
  return i18n.t(`guidance:alert.${alert.kind}`, { name: getPointName(i18n, plan, alert.pointIndex) });
}

/** On a shaped leg the bearing holds only for part of the range, and this says for how far. Otherwise it is empty. */
export function describeAim(
  i18n: i18n,
  { formatDistance }: Formatters,
  { aimRangeM, rangeM }: GuidanceReading,
  isOffRoute: boolean,
): string {
  if (Math.round(aimRangeM) >= Math.round(rangeM)) return '';
  return i18n.t(isOffRoute ? 'guidance:toPath' : 'guidance:nextBend', { distance: formatDistance(aimRangeM).text });
}

function describeGuidance(
  i18n: i18n,
  formatters: Formatters,
  guidance: NonNullable<Activity['guidance']>,
): ActivityText {
  const { plan, progress, reading } = guidance;
  const name = getPointName(i18n, plan, progress.pointIndex);
  const title = progress.isOffRoute ? joinCaption(i18n.t('guidance:offRoute'), name) : name;
  if (reading === null) return { title, body: i18n.t('guidance:waitingForFix') };
  const body = joinCaption(
    formatters.formatDistance(reading.rangeM).text,
    formatters.formatBearing(reading.trueBearingDeg, reading.origin).text,
    describeAim(i18n, formatters, reading, progress.isOffRoute),
    formatters.formatDuration(reading.timeMs).text,
  );
  return { title, body };
}

function describeRecording(i18n: i18n, formatters: Formatters, track: Track): ActivityText {
  const body =
    track.pointCount === 0
      ? i18n.t('guidance:waitingForFix')
      : joinCaption(formatters.formatDistance(track.distanceM).text, formatters.formatDuration(track.durationMs).text);
  return { title: i18n.t('tracks:recording'), body };
}

/** Range and bearing during guidance, otherwise the recording's distance and time, or null when neither runs. */
export function describeActivity(
  i18n: i18n,
  formatters: Formatters,
  { guidance, track }: Activity,
): ActivityText | null {
  if (guidance) return describeGuidance(i18n, formatters, guidance);
  return track && describeRecording(i18n, formatters, track);
}
