export type SystemBarsStyle = 'light-content' | 'dark-content' | 'hidden';

export type SystemService = {
  appVersion: string;
  /** Opens this app's page in the system settings. */
  openSettings: () => Promise<void>;
  loadFonts: () => Promise<void>;
  hideSplashScreen: () => void;
  /** Styles the status and navigation bars, and colours the window behind the app. */
  setAppearance: (barsStyle: SystemBarsStyle, backgroundColor: string) => void;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake: () => () => void;
};
