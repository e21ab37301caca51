import { z } from 'zod';

import type { Datum, LocalGrid } from '../geodesy';
import { nameSchema } from '../waypoints/validation';

export type NumberRange = { minimum: number; maximum: number };

const TRANSLATION_M: NumberRange = { minimum: -2000, maximum: 2000 };
/** The Helmert formulas assume small angles. */
const ROTATION_ARCSECONDS: NumberRange = { minimum: -100, maximum: 100 };

export const DATUM_RANGES = {
  semiMajorAxisM: { minimum: 6_370_000, maximum: 6_390_000 },
  inverseFlattening: { minimum: 280, maximum: 320 },
  tx: TRANSLATION_M,
  ty: TRANSLATION_M,
  tz: TRANSLATION_M,
  rx: ROTATION_ARCSECONDS,
  ry: ROTATION_ARCSECONDS,
  rz: ROTATION_ARCSECONDS,
  scalePpm: { minimum: -100, maximum: 100 },
  accuracyM: { minimum: 0, maximum: 1000 },
} satisfies Record<string, NumberRange>;

export const LOCAL_GRID_RANGES = {
  centralMeridianDeg: { minimum: -180, maximum: 180 },
  originLatitudeDeg: { minimum: -90, maximum: 90 },
  scale: { minimum: 0.99, maximum: 1.01 },
  falseEastingM: { minimum: -130_000_000, maximum: 130_000_000 },
  falseNorthingM: { minimum: -20_000_000, maximum: 20_000_000 },
} satisfies Record<string, NumberRange>;

export type DatumDraft = Pick<Datum, 'name' | 'ellipsoid' | 'convention' | 'parameters' | 'accuracyM'>;

export type LocalGridDraft = Omit<LocalGrid, 'id' | 'datum'> & { datumId: string };

export function createRangeSchema({ minimum, maximum }: NumberRange): z.ZodNumber {
  return z.number().min(minimum).max(maximum);
}

const translationSchema = createRangeSchema(TRANSLATION_M);
const rotationSchema = createRangeSchema(ROTATION_ARCSECONDS);
const translationSchemas = [translationSchema, translationSchema, translationSchema] as const;
const rotationSchemas = [rotationSchema, rotationSchema, rotationSchema] as const;

const datumBaseSchema = z.object({
  name: nameSchema,
  ellipsoid: z.object({
    semiMajorAxisM: createRangeSchema(DATUM_RANGES.semiMajorAxisM),
    inverseFlattening: createRangeSchema(DATUM_RANGES.inverseFlattening),
  }),
  accuracyM: createRangeSchema(DATUM_RANGES.accuracyM).nullable(),
});

export const datumDraftSchema = z.discriminatedUnion('convention', [
  datumBaseSchema.extend({ convention: z.literal('translation'), parameters: z.tuple(translationSchemas) }),
  datumBaseSchema.extend({
    convention: z.enum(['position_vector', 'coordinate_frame']),
    parameters: z.tuple([...translationSchemas, ...rotationSchemas, createRangeSchema(DATUM_RANGES.scalePpm)]),
  }),
]) satisfies z.ZodType<DatumDraft>;

export const localGridDraftSchema = z.object({
  name: nameSchema,
  datumId: z.string().min(1),
  centralMeridianDeg: createRangeSchema(LOCAL_GRID_RANGES.centralMeridianDeg),
  originLatitudeDeg: createRangeSchema(LOCAL_GRID_RANGES.originLatitudeDeg),
  scale: createRangeSchema(LOCAL_GRID_RANGES.scale),
  falseEastingM: createRangeSchema(LOCAL_GRID_RANGES.falseEastingM),
  falseNorthingM: createRangeSchema(LOCAL_GRID_RANGES.falseNorthingM),
}) satisfies z.ZodType<LocalGridDraft>;
