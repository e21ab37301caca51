import { z } from 'zod';

import { POSITION_FORMATS, PRECISION_DIGITS } from '../coordinates/types';
import { parseTileUrl } from '../regions/tileServers';
import { DEFAULT_SETTINGS, LANGUAGE_NAMES, type Settings } from '../settings';

const northSchema = z.enum(['true', 'magnetic', 'grid']);
const tileUrlSchema = z
  .string()
  .refine((url) => parseTileUrl(url).error === undefined)
  .nullable();

/** The settings that allow only some values of their type. */
const constrainedSettingsSchema = z.looseObject({
  format: z.enum(POSITION_FORMATS),
  precisionDigits: z.literal(PRECISION_DIGITS),
  localGridId: z.string().nullable(),
  unitSystem: z.enum(['metric', 'imperial', 'nautical']),
  northReference: northSchema,
  angleUnit: z.enum(['deg', 'mil']),
  nightMode: z.enum(['off', 'red', 'green']),
  language: z.enum(['system', ...Object.keys(LANGUAGE_NAMES)]),
  paceCountPer100m: z.number().positive(),
  waypointSortOrder: z.enum(['distance', 'name', 'date']),
  lockedBearing: z.object({ bearingDeg: z.number(), north: northSchema }).nullable(),
  baseTileUrl: tileUrlSchema,
  terrainTileUrl: tileUrlSchema,
});

/** Throws when a restored setting has a value that the app could not have stored. */
export function assertValidSettings(settings: Settings): void {
  constrainedSettingsSchema.parse(settings);
  for (const [name, defaultValue] of Object.entries(DEFAULT_SETTINGS)) {
    if (defaultValue !== null && typeof settings[name as keyof Settings] !== typeof defaultValue) {
      throw new TypeError(`Setting ${name} must be a ${typeof defaultValue}.`);
    }
  }
}
