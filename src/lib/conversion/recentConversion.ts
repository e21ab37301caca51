import type { PositionFormat } from '../coordinates';

export const MAX_RECENT_CONVERSIONS = 20;

/** An input of the converter. `text` is in standard spelling, on the datum or local grid that the ids name. */
export type RecentConversion = { text: string; format: PositionFormat; datumId: string; localGridId: string | null };
