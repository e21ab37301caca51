export type LocaleService = {
  /** Returns the user's system languages as BCP 47 tags, most preferred first. */
  getLanguageTags: () => string[];
  /** Returns the direction that the running app is laid out in. */
  isRightToLeft: () => boolean;
  /** Sets the layout direction. It takes effect after `restartApp`. */
  setRightToLeft: (isRightToLeft: boolean) => void;
  restartApp: () => Promise<void>;
};
