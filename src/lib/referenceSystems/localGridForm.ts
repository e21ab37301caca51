import type { LocalGrid } from '../geodesy';
import { checkNameField, formatNumberField, readNumberFields, type FieldErrors, type FormResult } from './formFields';
import { LOCAL_GRID_RANGES, type LocalGridDraft } from './schemas';

export type LocalGridNumberField = keyof typeof LOCAL_GRID_RANGES;

export type LocalGridForm = Record<LocalGridNumberField, string> & { name: string; datumId: string | null };

export const LOCAL_GRID_FIELDS = Object.keys(LOCAL_GRID_RANGES) as LocalGridNumberField[];

/** The values common to 3° zones. The datum and the central meridian have no default. */
const NEW_GRID_FORM: LocalGridForm = {
  name: '',
  datumId: null,
  centralMeridianDeg: '',
  originLatitudeDeg: '0',
  scale: '1',
  falseEastingM: '500000',
  falseNorthingM: '0',
};

export function createLocalGridForm(grid?: LocalGrid): LocalGridForm {
  if (!grid) return NEW_GRID_FORM;
  const numberEntries = LOCAL_GRID_FIELDS.map((name) => [name, formatNumberField(grid[name], LOCAL_GRID_RANGES[name])]);
  return { ...Object.fromEntries(numberEntries), name: grid.name, datumId: grid.datum.id };
}

export function readLocalGridForm(
  form: LocalGridForm,
  otherNames: readonly string[],
): FormResult<LocalGridForm, LocalGridDraft> {
  const { name, datumId } = form;
  const { values, errors: numberErrors } = readNumberFields(form, LOCAL_GRID_FIELDS, LOCAL_GRID_RANGES);
  const errors: FieldErrors<LocalGridForm> = { ...checkNameField(name, otherNames), ...numberErrors };
  if (datumId === null) return { draft: null, errors: { ...errors, datumId: { code: 'choiceRequired' } } };
  return { draft: Object.keys(errors).length === 0 ? { ...values, name, datumId } : null, errors };
}
