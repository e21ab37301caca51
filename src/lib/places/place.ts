import type { PrecisionDigits } from '../coordinates/types';
import type { Position } from '../geodesy';

/** A copy of a waypoint, a typed coordinate or a fix. `name` is empty unless it came from a waypoint. */
export type Place = { name: string; position: Position; precisionDigits: PrecisionDigits };
