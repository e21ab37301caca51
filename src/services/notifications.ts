export const NOTIFICATION_ACTIONS = ['mark', 'stopGuidance', 'stopRecording'] as const;

export type NotificationAction = (typeof NOTIFICATION_ACTIONS)[number];

/** `channelName` labels this kind of notification in the system settings. */
export type NotificationText = { title: string; body: string; channelName: string };

export type OngoingNotification = NotificationText & {
  actions: { id: NotificationAction; label: string }[];
  isVisibleOnLockScreen: boolean;
  /** The system removes it after this time without an update, so that an old range never looks current. */
  timeoutMs: number;
};

export type NotificationService = {
  /** Shows the system's permission dialog, if the system still offers it. */
  requestPermission: () => Promise<void>;
  /** Shows or updates the one silent, ongoing notification. iOS has no such notification and shows nothing. */
  showOngoing: (notification: OngoingNotification) => Promise<void>;
  hideOngoing: () => Promise<void>;
  /** Replaces the previous alert. It can appear on a locked screen, so it must hold no position or range. */
  showAlert: (alert: NotificationText) => Promise<void>;
  /** Call it once, before React starts: an action can launch the app without any screen. */
  setActionHandler: (handleAction: (action: NotificationAction) => Promise<void>) => void;
};
