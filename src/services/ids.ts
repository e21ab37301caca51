export type IdsService = {
  /** Returns a random UUID. */
  createId: () => string;
};
