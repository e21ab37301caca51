export const GUIDANCE_SCHEMA = ``;
