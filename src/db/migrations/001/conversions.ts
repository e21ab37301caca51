export const CONVERSIONS_SCHEMA = ``;
