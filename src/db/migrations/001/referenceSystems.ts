export const REFERENCE_SYSTEMS_SCHEMA = ``;
