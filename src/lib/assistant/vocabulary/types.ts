import type { AngleUnit, NorthReference } from '../../settings';
import type { DistanceUnit } from '../types';

/**
 * Terms separated by commas. `a|b` gives alternatives, and brackets limit them: `metre(|s)`. Case, diacritics, hyphens
 * and apostrophes do not matter. A term may be listed under several meanings.
 */
export type Terms = string;

export type Concept =
  // Actions. `startTrack` and `stopTrack` are expressions that include their object.
  | 'create'
  | 'navigate'
  | 'start'
  | 'stop'
  | 'startTrack'
  | 'stopTrack'
  // Questions. `question` holds words such as "what" and "is", which no action may contain.
  | 'question'
  | 'where'
  | 'distance'
  | 'bearing'
  // Objects.
  | 'waypoint'
  | 'track'
  | 'position'
  | 'me'
  | 'here'
  // Adpositions. `of` may mark an origin; `from` always does.
  | 'to'
  | 'at'
  | 'from'
  | 'of'
  | 'named'
  // An `at` word that can introduce only a direction.
  | 'along'
  // Parts of numbers. `article` stands for 1 before a unit.
  | 'and'
  | 'decimalPoint'
  | 'article'
  // A word that speech recognition writes for a digit, as "to" for "two".
  | 'digitHomophone'
  // As in "six figure grid".
  | 'figures'
  | 'negation'
  // Expressions that consist of command words but are refused, such as "end of the track".
  | 'unsupported'
  | 'filler';

export type ExampleKey = 'offset' | 'bearingOffset' | 'grid' | 'position' | 'measure' | 'navigate' | 'startTrack';

/** Lists of numbers and letters are positional: each entry between commas is the next value. */
export type Vocabulary = {
  /** Adpositions and the `named` marker follow their noun, as in Japanese, Korean and Turkish. */
  isPostpositional?: boolean;
  concepts: Partial<Record<Concept, Terms>>;
  distanceUnits: Partial<Record<DistanceUnit, Terms>>;
  angleUnits: Record<AngleUnit, Terms>;
  norths: Record<NorthReference, Terms>;
  /** By English abbreviation. Adjacent points combine, so "north north east" needs no entry. */
  compassPoints: Record<string, Terms>;
  /** 0, 1, 2, … */
  smallNumbers: Terms;
  /** 20, 30, 40, … */
  tens?: Terms;
  /** 100, 200, 300, … where they are words of their own. */
  hundreds?: Terms;
  otherNumbers?: Record<number, Terms>;
  /** Words that multiply the number before them, as in "two hundred". */
  multipliers: Record<number, Terms>;
  /** Words that repeat the digit after them, as in "double five". */
  repeaters?: Record<number, Terms>;
  /** The NATO alphabet in the language's own script. The Latin spelling is always understood. */
  alphabet?: Terms;
  /** Spoken forms of the abbreviations in waypoint names. */
  abbreviations?: Record<string, Terms>;
  /** Terms that may be written joined to the term after them. */
  prefixes?: Terms;
  /** Terms that may be written joined to the word before them. */
  suffixes?: Terms;
  /** Inflections that are ignored when waypoint names are compared. */
  namePrefixes?: Terms;
  nameEndings?: Terms;
  /** Commands that the screen offers. `{name}` is a waypoint and `{grid}` a coordinate. */
  examples: Record<ExampleKey, string>;
};
