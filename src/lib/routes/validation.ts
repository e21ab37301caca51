import { z } from 'zod';

import { nameSchema, positionSchema } from '../waypoints';
import { SPEED_PROFILES, type Route } from './types';

export const MIN_STOP_COUNT = 2;

const idSchema = z.string().min(1);

const legShapeSchema = z.object({ fromWaypointId: idSchema, positions: z.array(positionSchema) });

/** Accepts fewer than `MIN_STOP_COUNT` stops, because a route outlives the deletion of its waypoints. */
export const routeSchema = z.object({
  id: idSchema,
  name: nameSchema,
  stops: z.array(z.object({ waypointId: idSchema, shape: legShapeSchema.nullable() })),
  speedProfile: z.enum(SPEED_PROFILES),
  createdAt: z.number(),
}) satisfies z.ZodType<Route>;
