export const WATCH_MARKS_SCHEMA = ``;
