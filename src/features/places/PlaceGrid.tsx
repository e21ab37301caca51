import type { ReactElement } from 'react';

import type { Place } from '../../lib/places/place';
import { limitPrecision } from '../../lib/waypoints';
import { GridText, useFormatOptions } from '../coordinates';

export function PlaceGrid({ place }: { place: Place }): ReactElement {
  const options = limitPrecision(useFormatOptions(), place);
  return <GridText size="small" color="textSecondary" position={place.position} options={options} />;
}
