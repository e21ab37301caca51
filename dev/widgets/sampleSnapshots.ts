import { createI18n } from '../../src/i18n/createI18n';
import { createFormatters } from '../../src/i18n/formatters';
import { buildSnapshot, type SnapshotInput } from '../../src/i18n/glanceSnapshot';
import type { FormatOptions } from '../../src/lib/coordinates';
import { computeDestination } from '../../src/lib/geodesy';
import type { GlanceSnapshot } from '../../src/lib/glance/snapshot';
import { createCoordinatePlan } from '../../src/lib/guidance/plans';
import { createInitialProgress } from '../../src/lib/guidance/progress';
import { DEFAULT_SETTINGS } from '../../src/lib/settings';

export const SAMPLE_TIME_MS = Date.UTC(2027, 5, 14, 15, 30);

const POSITION = { latitude: 51.8840165, longitude: -3.4368374 };
const RANGE_M = 1360;
const BEARING_DEG = 104;

export function createSampleInput(
  fixAgeMs: number,
  formatOptions: FormatOptions = { format: 'mgrs', precisionDigits: 5 },
): SnapshotInput {
  const i18n = createI18n();
  const settings = { ...DEFAULT_SETTINGS, isLockScreenAllowed: true };
  const fixTimeMs = SAMPLE_TIME_MS - fixAgeMs;
  const aimPosition = computeDestination(POSITION, BEARING_DEG, RANGE_M);
  const plan = createCoordinatePlan({ name: 'RV1', position: aimPosition });
  const ranges = {
    rangeM: RANGE_M,
    aimRangeM: RANGE_M,
    totalRangeM: RANGE_M,
    crossTrackM: 0,
    timeMs: 0,
    totalTimeMs: 0,
  };
  return {
    i18n,
    formatters: createFormatters({ i18n, settings, formatOptions, getNowMs: () => SAMPLE_TIME_MS }),
    formatOptions,
    settings,
    nowMs: SAMPLE_TIME_MS,
    lastFix: { position: POSITION, timeMs: fixTimeMs, accuracyM: 4, isApproximate: false },
    guidance: {
      plan,
      progress: createInitialProgress(plan),
      reading: { ...ranges, origin: POSITION, fixTimeMs, aimPosition, trueBearingDeg: BEARING_DEG },
    },
    recording: null,
  };
}

/** One snapshot for each state of the surfaces, at SAMPLE_TIME_MS. */
export function createSampleSnapshots(): Record<string, GlanceSnapshot> {
  const input = createSampleInput(3_000);
  const recording = { distanceM: 4210, durationMs: 4_980_000 };
  const { plan, progress, reading } = input.guidance!;
  return {
    guidance: buildSnapshot(input),
    bend: buildSnapshot({ ...input, guidance: { plan, progress, reading: { ...reading!, aimRangeM: 120 } } }),
    stale: buildSnapshot(createSampleInput(754_000)),
    recording: buildSnapshot({
      ...createSampleInput(3_000, { format: 'dms', precisionDigits: 5 }),
      guidance: null,
      recording,
    }),
    night: buildSnapshot({ ...input, settings: { ...input.settings, nightMode: 'red', isLockScreenAllowed: false } }),
    empty: buildSnapshot({ ...input, lastFix: null, guidance: null }),
  };
}
