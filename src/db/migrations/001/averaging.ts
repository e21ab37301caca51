export const AVERAGING_SCHEMA = ``;
