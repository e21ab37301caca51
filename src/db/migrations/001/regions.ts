export const REGIONS_SCHEMA = ``;
