export type ClockService = {
  /** Returns the time in milliseconds since the Unix epoch. */
  getNowMs: () => number;
};
