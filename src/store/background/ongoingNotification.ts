import { describeActivity } from '../../i18n/activityText';
import type { OngoingNotification } from '../../services/notifications';
import { isGuiding } from '../guidanceStore';
import { isRecording } from '../trackStore';
import { type BackgroundDependencies, getCurrentFormatters, getFreshReading } from './dependencies';

const UPDATE_INTERVAL_MS = 3_000;
const TIMEOUT_MS = 30_000;

function buildNotification(dependencies: BackgroundDependencies): OngoingNotification | null {
  const { guidance, tracks, settings, i18n } = dependencies;
  const { plan, progress } = guidance.getState();
  const activity = {
    guidance:
      plan && isGuiding(guidance.getState()) ? { plan, progress, reading: getFreshReading(dependencies) } : null,
    track: isRecording(tracks.getState()) ? tracks.getState().activeTrack : null,
  };
  const text = describeActivity(i18n, getCurrentFormatters(dependencies), activity);
  if (text === null) return null;

  const actions: OngoingNotification['actions'] = [{ id: 'mark', label: i18n.t('map:mark') }];
  if (activity.guidance) actions.push({ id: 'stopGuidance', label: i18n.t('guidance:stop') });
  if (activity.track) actions.push({ id: 'stopRecording', label: i18n.t('tracks:stopRecording') });
  return {
    ...text,
    actions,
    channelName: i18n.t('guidance:notification.ongoingChannel'),
    isVisibleOnLockScreen: settings.getState().settings.isLockScreenAllowed,
    timeoutMs: TIMEOUT_MS,
  };
}

/** Returns the function that brings the notification up to date: its figures every few seconds, all else at once. */
export function createNotificationUpdater(dependencies: BackgroundDependencies): () => Promise<void> {
  const { guidance, tracks, settings, clock, notifications } = dependencies;
  let shown: { stateKey: string; timeMs: number } | null = null;

  return async () => {
    const { plan, progress } = guidance.getState();
    const isActive = isGuiding(guidance.getState()) || isRecording(tracks.getState());
    const stateKey = [
      isActive,
      plan?.name,
      progress.pointIndex,
      progress.isOffRoute,
      progress.hasArrived,
      tracks.getState().activeTrack?.state,
      settings.getState().settings.isLockScreenAllowed,
    ].join();
    const timeMs = clock.getNowMs();
    const isRecent = shown !== null && Math.abs(timeMs - shown.timeMs) < UPDATE_INTERVAL_MS;
    if (stateKey === shown?.stateKey && (isRecent || !isActive)) return;

    shown = { stateKey, timeMs };
    const notification = buildNotification(dependencies);
    await (notification ? notifications.showOngoing(notification) : notifications.hideOngoing());
  };
}
