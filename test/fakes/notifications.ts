import type { NotificationAction, NotificationText, OngoingNotification } from '../../src/services/notifications';

export function createFakeNotifications() {
  const alerts: NotificationText[] = [];
  let ongoing: OngoingNotification | null = null;
  let handleAction: (action: NotificationAction) => Promise<void> = async () => undefined;
  return {
    alerts,
    requestPermission: jest.fn(async () => undefined),
    showOngoing: async (notification: OngoingNotification) => void (ongoing = notification),
    hideOngoing: async () => void (ongoing = null),
    showAlert: async (alert: NotificationText) => void alerts.push(alert),
    setActionHandler: (handler: typeof handleAction) => void (handleAction = handler),
    getOngoing: () => ongoing,
    pressAction: (action: NotificationAction) => handleAction(action),
  };
}
