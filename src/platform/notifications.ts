import notifee, {
  AndroidCategory,
  AndroidImportance,
  AndroidVisibility,
  type Event,
  EventType,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import { ignoreError } from '../lib/concurrency/ignoreError';
import {
  NOTIFICATION_ACTIONS,
  type NotificationService,
  type NotificationText,
  type OngoingNotification,
} from '../services/notifications';

/** Each is the id of both a notification and its Android channel. */
const ONGOING_ID = 'ongoing';
const ALERT_ID = 'alert';

/** The drawable that the config plugin of expo-location generates from `androidForegroundServiceIcon`. */
const SMALL_ICON = 'location_foreground_service_icon';
const OPEN_APP_ACTION = { id: 'default' };

/** On Android, Notifee renders titles and bodies as HTML. */
function toNotificationText(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

async function showOngoing(notification: OngoingNotification): Promise<void> {
  if (Platform.OS !== 'android') return;
  const { title, body, channelName, actions, isVisibleOnLockScreen, timeoutMs } = notification;
  await notifee.createChannel({ id: ONGOING_ID, name: channelName, importance: AndroidImportance.LOW, badge: false });
  await notifee.displayNotification({
    id: ONGOING_ID,
    title: toNotificationText(title),
    body: toNotificationText(body),
    android: {
      channelId: ONGOING_ID,
      smallIcon: SMALL_ICON,
      category: AndroidCategory.NAVIGATION,
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      timeoutAfter: timeoutMs,
      // PRIVATE hides the text only if the user has also changed a system setting.
      visibility: isVisibleOnLockScreen ? AndroidVisibility.PUBLIC : AndroidVisibility.SECRET,
      pressAction: OPEN_APP_ACTION,
      actions: actions.map(({ id, label }) => ({ title: label, pressAction: { id } })),
    },
  });
}

async function showAlert({ title, body, channelName }: NotificationText): Promise<void> {
  await notifee.createChannel({ id: ALERT_ID, name: channelName, importance: AndroidImportance.HIGH, vibration: true });
  await notifee.displayNotification({
    id: ALERT_ID,
    title: toNotificationText(title),
    body: toNotificationText(body),
    android: { channelId: ALERT_ID, smallIcon: SMALL_ICON, pressAction: OPEN_APP_ACTION },
    // Without a sound iOS does not vibrate either. The ring switch still silences it.
    ios: { sound: 'default' },
  });
}

export function createNotificationService(): NotificationService {
  return {
    requestPermission: async () => void (await notifee.requestPermission({ badge: false, carPlay: false })),
    showOngoing,
    hideOngoing: () => notifee.cancelNotification(ONGOING_ID),
    showAlert,
    setActionHandler: (handleAction) => {
      async function handleEvent({ type, detail }: Event): Promise<void> {
        const action = NOTIFICATION_ACTIONS.find((id) => id === detail.pressAction?.id);
        if (type === EventType.ACTION_PRESS && action) await handleAction(action).catch(ignoreError);
      }
      notifee.onBackgroundEvent(handleEvent);
      notifee.onForegroundEvent((event) => void handleEvent(event));
    },
  };
}
