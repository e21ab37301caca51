import type { Datum, LocalGrid, Position } from '../../geodesy/types';
import { clamp } from '../../math/clamp';
import type { DecodeResult, PositionFormat, PrecisionDigits } from '../types';
import type { OrderHeading } from './pairContext';
import type { CoordinateReading, Interpretation, ParseError } from './types';

/**
 * How much the shape of the text says that it is a coordinate.
 * - `strong`: enough anywhere.
 * - `weak`: needs a label, a chosen format, or an input that holds nothing else.
 * - `plausible`: needs the same as `weak`, or a reading near a known position.
 */
export type Evidence = 'strong' | 'plausible' | 'weak';

/** What a reader found. `readings` are in the notation's default order; without one, `error` says why. */
export type Candidate = { end: number; evidence: Evidence; readings: CoordinateReading[]; error?: ParseError };

export type ReaderContext = {
  /** The normalized input. */
  text: string;
  /** The index of the first token; absent for an excerpt. */
  contentStart?: number;
  format?: PositionFormat;
  datum?: Datum;
  localGrid?: LocalGrid;
  /** The positions that complete a partial grid, best first. */
  origins: Position[];
  /** The headings of `text`, cached on first use. */
  orderHeadings?: OrderHeading[];
};

/** Reads one notation at exactly `start`. */
export type Reader = (context: ReaderContext, start: number) => Candidate | undefined;

/** One way to read the text: the decoder's result and the rest of the reading. */
export type Attempt = { result: DecodeResult } & Omit<CoordinateReading, 'position'>;

export function addInterpretation(attempts: Attempt[], interpretation: Interpretation): Attempt[] {
  return attempts.map((attempt) => ({ ...attempt, interpretation }));
}

/** Keeps the valid attempts; when there is none, the first one's refusal is the error. */
export function createCandidate(end: number, evidence: Evidence, attempts: Attempt[]): Candidate {
  const readings: CoordinateReading[] = [];
  for (const { result, ...reading } of attempts) {
    if (result.position) readings.push({ ...reading, position: result.position });
  }
  return { end, evidence, readings, error: readings.length === 0 ? attempts[0].result.refusal : undefined };
}

export function createRefusal(end: number, evidence: Evidence, error: ParseError): Candidate {
  return { end, evidence, readings: [], error };
}

/** Returns the finest precision whose cell is at least as large as a step of `stepM`. */
export function getPrecisionDigits(stepM: number): PrecisionDigits {
  return clamp(Math.floor(5 - Math.log10(stepM)), 1, 5) as PrecisionDigits;
}
