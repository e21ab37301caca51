import { findNamedEllipsoid, type Datum, type DatumConvention, type NamedEllipsoid } from '../geodesy';
import { checkNameField, formatNumberField, readNumberFields, type FieldErrors, type FormResult } from './formFields';
import { DATUM_RANGES, type DatumDraft } from './schemas';

export type DatumNumberField = keyof typeof DATUM_RANGES;

/** `ellipsoid` and `convention` start as null: a default would silently move positions by tens of metres or more. */
export type DatumForm = Record<DatumNumberField, string> & {
  name: string;
  ellipsoid: NamedEllipsoid | 'custom' | null;
  parameterCount: 3 | 7;
  convention: Exclude<DatumConvention, 'translation'> | null;
};

const ELLIPSOID_FIELDS = ['semiMajorAxisM', 'inverseFlattening'] as const;
export const TRANSLATION_FIELDS = ['tx', 'ty', 'tz'] as const;
export const ROTATION_FIELDS = ['rx', 'ry', 'rz'] as const;
const PARAMETER_FIELDS = [...TRANSLATION_FIELDS, ...ROTATION_FIELDS, 'scalePpm'] as const;

/** Without `datum`, returns the empty form. */
export function createDatumForm(datum?: Datum): DatumForm {
  const formatField = (name: DatumNumberField, value: number | null | undefined): string =>
    typeof value === 'number' ? formatNumberField(value, DATUM_RANGES[name]) : '';
  const [tx, ty, tz, rx, ry, rz, scalePpm] = PARAMETER_FIELDS.map((name, index) =>
    formatField(name, datum?.parameters[index]),
  );
  const convention = datum && datum.convention !== 'translation' ? datum.convention : null;
  return {
    name: datum?.name ?? '',
    ellipsoid: datum ? (findNamedEllipsoid(datum.ellipsoid) ?? 'custom') : null,
    semiMajorAxisM: formatField('semiMajorAxisM', datum?.ellipsoid.semiMajorAxisM),
    inverseFlattening: formatField('inverseFlattening', datum?.ellipsoid.inverseFlattening),
    parameterCount: convention ? 7 : 3,
    convention,
    tx,
    ty,
    tz,
    rx,
    ry,
    rz,
    scalePpm,
    accuracyM: formatField('accuracyM', datum?.accuracyM),
  };
}

export function readDatumForm(form: DatumForm, otherNames: readonly string[]): FormResult<DatumForm, DatumDraft> {
  const parameterFields = PARAMETER_FIELDS.slice(0, form.parameterCount);
  const hasAccuracy = form.accuracyM.trim() !== '';
  const numberFields: DatumNumberField[] = [...parameterFields];
  if (form.ellipsoid === 'custom') numberFields.push(...ELLIPSOID_FIELDS);
  if (hasAccuracy) numberFields.push('accuracyM');

  const { values, errors: numberErrors } = readNumberFields(form, numberFields, DATUM_RANGES);
  const errors: FieldErrors<DatumForm> = { ...checkNameField(form.name, otherNames), ...numberErrors };
  const ellipsoid = form.ellipsoid === 'custom' ? values : form.ellipsoid;
  const convention = form.parameterCount === 3 ? 'translation' : form.convention;
  if (!ellipsoid) errors.ellipsoid = { code: 'choiceRequired' };
  if (!convention) errors.convention = { code: 'choiceRequired' };
  if (!ellipsoid || !convention || Object.keys(errors).length > 0) return { draft: null, errors };

  const draft: DatumDraft = {
    name: form.name,
    ellipsoid: { semiMajorAxisM: ellipsoid.semiMajorAxisM, inverseFlattening: ellipsoid.inverseFlattening },
    convention,
    parameters: parameterFields.map((name) => values[name]),
    accuracyM: hasAccuracy ? values.accuracyM : null,
  };
  return { draft, errors };
}
