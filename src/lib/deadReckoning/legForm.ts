import { UNITS_PER_TURN } from '../bearing';
import type { AngleUnit } from '../settings';
import { parseDecimal } from '../units';
import { type LegDraft, MAX_PACES } from './reckoning';

export type NumberRule = { minimum: number; maximum: number; isWhole: boolean };
export type LegField = 'bearing' | 'paces' | 'paceCountPer100m';
export type LegForm = Record<LegField, string> & Pick<LegDraft, 'north' | 'unit'>;

/** From double paces at a run to single steps up a steep slope. */
export const PACE_COUNT_RULE: NumberRule = { minimum: 20, maximum: 400, isWhole: true };

export function getLegRules(unit: AngleUnit): Record<LegField, NumberRule> {
  return {
    bearing: { minimum: 0, maximum: UNITS_PER_TURN[unit], isWhole: unit === 'mil' },
    paces: { minimum: 0, maximum: MAX_PACES, isWhole: true },
    paceCountPer100m: PACE_COUNT_RULE,
  };
}

/** Returns null if `text` breaks `rule`. */
export function parseNumber(text: string, { minimum, maximum, isWhole }: NumberRule): number | null {
  const value = parseDecimal(text);
  if (value === null || value < minimum || value > maximum) return null;
  return isWhole && !Number.isInteger(value) ? null : value;
}

/** Empty paces mean a leg that is still to be walked. `draft` is null if any field is invalid. */
export function parseLegForm(form: LegForm): { draft: LegDraft | null; invalidFields: LegField[] } {
  const { north, unit } = form;
  const rules = getLegRules(unit);
  const values = {
    bearing: parseNumber(form.bearing, rules.bearing),
    paces: form.paces.trim() === '' ? 0 : parseNumber(form.paces, rules.paces),
    paceCountPer100m: parseNumber(form.paceCountPer100m, rules.paceCountPer100m),
  };
  const { bearing, paces, paceCountPer100m } = values;
  const isValid = bearing !== null && paces !== null && paceCountPer100m !== null;
  return {
    draft: isValid ? { bearing, north, unit, paces, paceCountPer100m } : null,
    invalidFields: (Object.keys(values) as LegField[]).filter((field) => values[field] === null),
  };
}

/** "045", "045.5" or "0800": as many whole digits as a full turn has. */
export function padBearingDigits(bearing: number, unit: AngleUnit): string {
  const [whole, ...fraction] = String(Number(bearing.toFixed(2))).split('.');
  return [whole.padStart(String(UNITS_PER_TURN[unit]).length, '0'), ...fraction].join('.');
}

export function createLegForm({ bearing, north, unit, paces, paceCountPer100m }: LegDraft): LegForm {
  return { bearing: String(bearing), north, unit, paces: String(paces), paceCountPer100m: String(paceCountPer100m) };
}
