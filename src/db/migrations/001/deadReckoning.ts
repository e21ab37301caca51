export const DEAD_RECKONING_SCHEMA = ``;
