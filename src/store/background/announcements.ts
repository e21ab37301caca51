import { describeAlert, getPointName } from '../../i18n/activityText';
import { createSpokenText } from '../../i18n/spokenText';
import { toDisplayBearing } from '../../lib/bearing';
import { ignoreError } from '../../lib/concurrency/ignoreError';
import { formatPosition, resolveFormatOptions } from '../../lib/coordinates';
import { isCalloutDue } from '../../lib/guidance/callouts';
import type { GuidancePlan, GuidancePoint, GuidanceReading } from '../../lib/guidance/types';
import { limitPrecision } from '../../lib/waypoints';
import { getActivePoint, type GuidanceState, isGuiding } from '../guidanceStore';
import { getFormatOptions } from '../referenceSystemStore';
import { type BackgroundDependencies, getCurrentFormatters, getFreshReading } from './dependencies';

function describeTarget(dependencies: BackgroundDependencies, plan: GuidancePlan, pointIndex: number): string {
  const { i18n, settings } = dependencies;
  const { position, precisionDigits = 5 } = plan.points[pointIndex];
  const options = resolveFormatOptions(position, limitPrecision(getFormatOptions(dependencies), { precisionDigits }));
  const { speakGrid } = createSpokenText(i18n, settings.getState().settings.unitSystem);
  return [
    i18n.t('guidance:speech.target', { name: getPointName(i18n, plan, pointIndex) }),
    i18n.t('guidance:speech.grid', { grid: speakGrid(formatPosition(position, options)) }),
  ].join(' ');
}

function describeReading(dependencies: BackgroundDependencies, reading: GuidanceReading): string {
  const { i18n, settings } = dependencies;
  const frame = getCurrentFormatters(dependencies).getBearingFrame(reading.origin);
  const { speakRangeAndBearing } = createSpokenText(i18n, settings.getState().settings.unitSystem);
  // A spoken range goes with its bearing, so on a shaped leg it is the range to the next bend.
  return speakRangeAndBearing(reading.aimRangeM, toDisplayBearing(reading.trueBearingDeg, frame));
}

/** Reports the alerts of guidance by touch or notification, and speaks its progress if the user has turned that on. */
export function startAnnouncements(dependencies: BackgroundDependencies): void {
  const { appState, guidance, haptics, i18n, notifications, settings, speech } = dependencies;
  let spokenPoint: GuidancePoint | null = null;
  let spokenReading: GuidanceReading | null = null;

  /** The system ignores haptics from an app in the background. */
  function signalAlert(text: string): void {
    if (appState.isInForeground()) return haptics.playAlert();
    const channelName = i18n.t('guidance:notification.alertChannel');
    notifications.showAlert({ title: text, body: '', channelName }).catch(ignoreError);
  }

  function listDueSentences(state: GuidanceState, hasAlert: boolean): string[] {
    const reading = getFreshReading(dependencies);
    if (state.plan === null || !isGuiding(state) || reading === null) return [];

    const point = getActivePoint(state);
    const isNewTarget = point !== spokenPoint;
    const { unitSystem } = settings.getState().settings;
    if (!isNewTarget && !hasAlert && spokenReading && !isCalloutDue(spokenReading, reading, unitSystem)) return [];
    spokenPoint = point;
    spokenReading = reading;
    const target = isNewTarget ? [describeTarget(dependencies, state.plan, state.progress.pointIndex)] : [];
    return [...target, describeReading(dependencies, reading)];
  }

  function speakProgress(state: GuidanceState, alertText: string | null): void {
    if (!settings.getState().settings.isVoiceEnabled) return;
    const sentences = [...(alertText ? [`${alertText}.`] : []), ...listDueSentences(state, alertText !== null)];
    if (sentences.length > 0) speech.speak(sentences.join(' '), i18n.language).catch(ignoreError);
  }

  function stopSpeaking(): void {
    if (spokenPoint !== null) speech.stop().catch(ignoreError);
    spokenPoint = spokenReading = null;
  }

  guidance.subscribe((state, previous) => {
    if (state.plan === null) return stopSpeaking();
    const alertText =
      state.alert && state.alert !== previous.alert ? describeAlert(i18n, state.plan, state.alert) : null;
    if (alertText) signalAlert(alertText);
    speakProgress(state, alertText);
  });
  settings.subscribe((state, previous) => {
    if (state.settings.isVoiceEnabled === previous.settings.isVoiceEnabled) return;
    stopSpeaking();
    speakProgress(guidance.getState(), null);
  });
}
