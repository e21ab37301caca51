import { z } from 'zod';

import { PRECISION_DIGITS } from '../coordinates/types';
import { LAYER_COLORS, WAYPOINT_SOURCES, type Folder, type Layer, type Photo, type Waypoint } from './types';

export const MAX_NAME_LENGTH = 64;
export const MAX_NOTE_LENGTH = 20_000;

export type NameError = 'nameRequired' | 'nameTooLong';

/** Trims `name` and replaces each run of white space, line breaks included, with one space. */
export function normalizeName(name: string): string {
  return name.replace(/\s+/g, ' ').trim();
}

/** Checks the name of a waypoint, folder or layer. The length is counted in code points. */
export function findNameError(name: string): NameError | null {
  const length = Array.from(normalizeName(name)).length;
  if (length === 0) return 'nameRequired';
  return length > MAX_NAME_LENGTH ? 'nameTooLong' : null;
}

export const nameSchema = z
  .string()
  .overwrite(normalizeName)
  .refine((name) => findNameError(name) === null, `name must have 1 to ${MAX_NAME_LENGTH} characters.`);

export const positionSchema = z.object({
  latitude: z.number().min(-90).max(90),
  longitude: z.number().min(-180).max(180),
});

const idSchema = z.string().min(1);

export const waypointSchema = z.object({
  id: idSchema,
  name: nameSchema,
  symbolCode: z.string(),
  position: positionSchema,
  precisionDigits: z.literal(PRECISION_DIGITS),
  altitudeM: z.number().nullable(),
  folderId: idSchema.nullable(),
  layerId: idSchema,
  note: z.string().max(MAX_NOTE_LENGTH),
  source: z.enum(WAYPOINT_SOURCES),
  teamId: idSchema.nullable(),
  createdAt: z.number(),
  updatedAt: z.number(),
}) satisfies z.ZodType<Waypoint>;

export const folderSchema = z.object({
  id: idSchema,
  name: nameSchema,
  parentId: idSchema.nullable(),
  isExpanded: z.boolean(),
}) satisfies z.ZodType<Folder>;

export const layerSchema = z.object({
  id: idSchema,
  name: z.union([z.literal(''), nameSchema]),
  color: z.enum(LAYER_COLORS),
  isVisible: z.boolean(),
}) satisfies z.ZodType<Layer>;

export const photoSchema = z.object({
  id: idSchema,
  waypointId: idSchema.nullable(),
  filePath: z.string().regex(/^photos\/[\w-]+\.\w+$/),
  position: positionSchema.nullable(),
  headingDeg: z.number().nullable(),
  takenAt: z.number(),
}) satisfies z.ZodType<Photo>;
