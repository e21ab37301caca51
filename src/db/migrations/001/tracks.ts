export const TRACKS_SCHEMA = ``;
