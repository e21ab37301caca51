export const ROUTES_SCHEMA = ``;
