import { hasAmbiguousSeparator, parseDecimal } from '../units/parseDecimal';
import { findNameError } from '../waypoints/validation';
import { createRangeSchema, type NumberRange } from './schemas';

export type FieldError =
  | { code: 'nameRequired' | 'nameTooLong' | 'nameInUse' | 'choiceRequired' | 'notANumber' | 'ambiguousSeparator' }
  | { code: 'outOfRange'; range: NumberRange };

export type FieldErrors<Form> = Partial<Record<keyof Form, FieldError>>;

/** `draft` is null when any field has an error. */
export type FormResult<Form, Draft> = { draft: Draft | null; errors: FieldErrors<Form> };

/** From this maximum on, "500,000" is plausible both as 500 and as 500000. */
const THOUSANDS_MAXIMUM = 100_000;

function isAmbiguous(text: string, range: NumberRange): boolean {
  return range.maximum >= THOUSANDS_MAXIMUM && hasAmbiguousSeparator(text);
}

/** Writes `value` so that `readNumberFields` reads it back: without an exponent or an ambiguous separator. */
export function formatNumberField(value: number, range: NumberRange): string {
  const text = value.toLocaleString('en-US', { useGrouping: false, maximumFractionDigits: 15 });
  return isAmbiguous(text, range) ? `${text}0` : text;
}

function findNumberError(text: string, range: NumberRange): FieldError | undefined {
  const value = parseDecimal(text);
  if (value === null) return { code: 'notANumber' };
  if (isAmbiguous(text, range)) return { code: 'ambiguousSeparator' };
  return createRangeSchema(range).safeParse(value).success ? undefined : { code: 'outOfRange', range };
}

/** Reads the fields in `names`. `values` is complete for them only when `errors` is empty. */
export function readNumberFields<Name extends string>(
  form: Record<NoInfer<Name>, string>,
  names: readonly Name[],
  ranges: Record<NoInfer<Name>, NumberRange>,
): { values: Record<Name, number>; errors: Partial<Record<Name, FieldError>> } {
  const values = {} as Record<Name, number>;
  const errors: Partial<Record<Name, FieldError>> = {};
  for (const name of names) {
    const error = findNumberError(form[name], ranges[name]);
    if (error) errors[name] = error;
    else values[name] = parseDecimal(form[name])!;
  }
  return { values, errors };
}

/** Results are labelled only by the name of their datum or grid, so it must differ from `otherNames`. */
export function checkNameField(name: string, otherNames: readonly string[]): { name?: FieldError } {
  const code = findNameError(name);
  if (code) return { name: { code } };
  const toKey = (text: string): string => text.replace(/\s/g, '').toUpperCase();
  return otherNames.map(toKey).includes(toKey(name)) ? { name: { code: 'nameInUse' } } : {};
}
