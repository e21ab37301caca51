import type { CoordinateReading, ParseError, PrecisionDigits } from '../coordinates';
import type { Position } from '../geodesy';
import type { AngleUnit, NorthReference } from '../settings';
import type { LengthUnit } from '../units';
import type { Waypoint } from '../waypoints';

export type DistanceUnit = LengthUnit | 'yd' | 'pace';
export type Distance = { value: number; unit: DistanceUnit };

/** A null `unit` or `north` was not given, and comes from the settings. */
export type Bearing = { value: number; unit: AngleUnit | null; north: NorthReference | null };
export type Offset = { distance: Distance; bearing: Bearing };

/** One position that a name or a coordinate can mean. */
export type Candidate = {
  position: Position;
  precisionDigits: PrecisionDigits;
  waypoint?: Waypoint;
  reading?: CoordinateReading;
};

/** A waypoint name or a coordinate. With several candidates the user has to choose. */
export type Mention = { text: string; candidates: Candidate[] };

/** A null `mention` is the user's own position. */
export type Place = { mention: Mention | null; offset: Offset | null };

/** The north and the units that a question asks for. */
export type AnswerUnits = { north?: NorthReference; angleUnit?: AngleUnit; distanceUnit?: DistanceUnit };

export type PlaceCommand =
  | { intent: 'create'; target: Place; name: string | null }
  | { intent: 'navigate'; target: Place }
  | { intent: 'locate'; target: Place; precisionDigits?: PrecisionDigits }
  | { intent: 'measure'; target: Place; origin: Place; units: AnswerUnits };

export type Command = PlaceCommand | { intent: 'startTrack' } | { intent: 'stopTrack' };

export type Problem =
  | {
      code:
        'negated' | 'unclear' | 'tooLong' | 'missingPlace' | 'missingDistance' | 'missingDirection' | 'invalidDistance';
    }
  | { code: 'unknownWords' | 'unknownPlace' | 'missingUnit' | 'invalidBearing'; text: string }
  | { code: 'invalidCoordinate'; error: ParseError };

export type Refusal = { problem: Problem };
export type Interpretation = { command: Command } | Refusal;
