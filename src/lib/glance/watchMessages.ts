// targets/watch/WatchMessages.swift declares the same fields.
import { z } from 'zod';

import { MAX_USABLE_ACCURACY_M } from '../location/fix';
import { parseJson } from '../text/json';
import { positionSchema } from '../waypoints/validation';

export const MARK_VERSION = 1;

/** Each message is a dictionary with one JSON string under one of these keys, because a property list has no null. */
export const MESSAGE_KEYS = { snapshot: 'snapshot', mark: 'mark', acknowledgement: 'acknowledgement' } as const;

const markHeaderSchema = z.object({ version: z.int(), id: z.guid() });

export const watchMarkSchema = z.object({
  ...markHeaderSchema.shape,
  ...positionSchema.shape,
  timeMs: z.number().positive(),
  accuracyM: z.number().min(0).max(MAX_USABLE_ACCURACY_M),
  /** Above mean sea level. */
  altitudeM: z.number().optional(),
});

export type WatchMark = z.infer<typeof watchMarkSchema>;

/** Tells the watch to stop sending the mark with this `id`, and to show `message`. */
export type MarkAcknowledgement = { id: string; isSaved: boolean; message: string };

export type ParsedMark =
  | { status: 'valid'; mark: WatchMark }
  | { status: 'invalid'; id: string }
  /** It has no id, or it is from a newer watch app, which keeps it until the phone app is updated. */
  | { status: 'unreadable' };

export function parseMarkMessage(message: unknown): ParsedMark {
  const markJson = z.object({ [MESSAGE_KEYS.mark]: z.string() }).safeParse(message).data?.mark;
  const fields = parseJson(markJson ?? '');
  const header = markHeaderSchema.safeParse(fields).data;
  if (header?.version !== MARK_VERSION) return { status: 'unreadable' };
  const mark = watchMarkSchema.safeParse(fields).data;
  return mark ? { status: 'valid', mark } : { status: 'invalid', id: header.id };
}
