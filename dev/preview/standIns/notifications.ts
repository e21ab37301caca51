import type { NotificationService, NotificationText } from '../../../src/services/notifications';
import { reportDeviceEvent, requestPermission, simulator } from '../simulator/simulator';

function reportNotification({ title, body }: NotificationText): void {
  if (simulator.getState().notificationPermission !== 'granted') return;
  reportDeviceEvent({ source: 'Notification', text: `${title}: ${body}` });
}

/** Logs the ongoing notification when its title changes, or on each update while the app is in the background. */
export function createNotificationStandIn(): NotificationService {
  let ongoingTitle: string | null = null;
  return {
    requestPermission: async () => void requestPermission('notificationPermission'),
    showOngoing: async (notification) => {
      if (notification.title !== ongoingTitle || !simulator.getState().isInForeground) reportNotification(notification);
      ongoingTitle = notification.title;
    },
    hideOngoing: async () => void (ongoingTitle = null),
    showAlert: async (alert) => reportNotification(alert),
    setActionHandler: () => undefined,
  };
}
