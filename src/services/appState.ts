export type AppStateService = {
  /** A system prompt over the app, such as a permission request, still counts as the foreground. */
  isInForeground: () => boolean;
  /** Calls `listener` on each move to or from the background. Returns a function that unsubscribes. */
  subscribe: (listener: (isInForeground: boolean) => void) => () => void;
};
