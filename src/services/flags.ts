export type FlagName = 'hasSeenWelcome';

/** Small flags that are not user data. */
export type FlagsService = {
  isSet: (name: FlagName) => Promise<boolean>;
  set: (name: FlagName) => Promise<void>;
};
