import { z } from 'zod';

import { parseJson } from '../text/json';
import { nameSchema, waypointSchema } from '../waypoints';
import {
  MAX_TEAM_MEMBER_COUNT,
  MAX_TEAM_RECORD_COUNT,
  type Invitation,
  type TeamFile,
  type TeamFileError,
} from './types';

export const TEAM_MIME_TYPE = 'application/json';

const VERSION = 1;
const TEAM_FILE_FORMAT = 'romer-team';
const INVITATION_FORMAT = 'romer-invitation';
/** The largest time that a Date can hold. */
const MAX_TIME_MS = 8.64e15;

export type TeamDocument =
  | { kind: 'teamFile'; file: TeamFile }
  | { kind: 'invitation'; invitation: Invitation }
  | { kind: 'refused'; error: TeamFileError };

/** Ids become part of file names, so they hold no separator. */
const idSchema = z.string().regex(/^[\w-]{1,64}$/);
const counterSchema = z.int().nonnegative();
const timeSchema = z.int().min(-MAX_TIME_MS).max(MAX_TIME_MS);
const identitySchema = z.object({ id: idSchema, name: nameSchema });

const headerSchema = z.object({ format: z.enum([TEAM_FILE_FORMAT, INVITATION_FORMAT]), version: z.int().positive() });

const contentSchema = waypointSchema
  .pick({ name: true, position: true, precisionDigits: true, altitudeM: true, note: true })
  .extend({ symbolCode: z.string().max(64) });

const teamFileSchema = z
  .object({
    team: identitySchema,
    authorId: idSchema,
    members: z.array(identitySchema.extend({ sequence: counterSchema, syncedAt: timeSchema, hasLeft: z.boolean() })),
    records: z.array(
      z.object({
        id: idSchema,
        ownerId: idSchema,
        editorId: idSchema,
        epoch: counterSchema,
        updatedAt: timeSchema,
        content: contentSchema.nullable(),
      }),
    ),
  })
  .refine(({ authorId, members }) => members.some(({ id }) => id === authorId)) satisfies z.ZodType<TeamFile>;

const invitationSchema = z.object({
  team: identitySchema,
  inviterName: nameSchema,
  directoryName: z.string().max(255).nullable(),
}) satisfies z.ZodType<Invitation>;

function refuseDocument(error: TeamFileError): TeamDocument {
  return { kind: 'refused', error };
}

/** Checks the lengths before any element is validated. */
function exceedsLimits({ members, records }: { members?: unknown; records?: unknown }): boolean {
  return (
    (Array.isArray(members) && members.length > MAX_TEAM_MEMBER_COUNT) ||
    (Array.isArray(records) && records.length > MAX_TEAM_RECORD_COUNT)
  );
}

/** A document is accepted whole or not at all. A half-written one is not JSON, and so is `damaged`. */
export function parseTeamDocument(text: string): TeamDocument {
  const json = parseJson(text);
  if (json === undefined) return refuseDocument(/^\s*(\{|$)/.test(text) ? 'damaged' : 'notTeamDocument');
  const { data: header } = headerSchema.safeParse(json);
  if (!header) return refuseDocument('notTeamDocument');
  if (header.version > VERSION) return refuseDocument('newerVersion');

  if (header.format === INVITATION_FORMAT) {
    const { data: invitation } = invitationSchema.safeParse(json);
    return invitation ? { kind: 'invitation', invitation } : refuseDocument('damaged');
  }
  if (exceedsLimits(json as object)) return refuseDocument('tooLarge');
  const { data: file } = teamFileSchema.safeParse(json);
  return file ? { kind: 'teamFile', file } : refuseDocument('damaged');
}

export function serializeTeamFile(file: TeamFile): string {
  return JSON.stringify({ format: TEAM_FILE_FORMAT, version: VERSION, ...file });
}

export function serializeInvitation(invitation: Invitation): string {
  return JSON.stringify({ format: INVITATION_FORMAT, version: VERSION, ...invitation });
}
