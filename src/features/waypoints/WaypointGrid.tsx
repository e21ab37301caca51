import type { ComponentProps, ReactElement } from 'react';

import { limitPrecision, type Waypoint } from '../../lib/waypoints';
import { GridText, useFormatOptions } from '../coordinates';

type WaypointGridProps = Pick<ComponentProps<typeof GridText>, 'size' | 'color'> & {
  waypoint: Pick<Waypoint, 'position' | 'precisionDigits'>;
};

/** A waypoint's position in the user's format, never finer than it was entered. */
export function WaypointGrid({ waypoint, ...textProps }: WaypointGridProps): ReactElement {
  return (
    <GridText position={waypoint.position} options={limitPrecision(useFormatOptions(), waypoint)} {...textProps} />
  );
}
