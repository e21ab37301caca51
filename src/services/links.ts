/** URLs that the system opens the app with: `romer://` links and files from other apps. */
export type LinksService = {
  getLaunchUrl: () => Promise<string | null>;
  /** Calls `listener` for each URL that arrives while the app runs. Returns a function that unsubscribes. */
  subscribe: (listener: (url: string) => void) => () => void;
};
