import { useMemo } from 'react';

import type { FormatOptions } from '../../lib/coordinates';
import { limitFixPrecision } from '../../lib/location/locationStatus';
import { useFormatOptions } from '../coordinates';
import { useLocationStatus } from '../location/useLocation';

/** The user's format for their own position, which is coarser while the location is approximate. */
export function useOwnFormatOptions(): FormatOptions {
  const options = useFormatOptions();
  const precisionDigits = limitFixPrecision(options.precisionDigits, useLocationStatus());
  return useMemo(() => ({ ...options, precisionDigits }), [options, precisionDigits]);
}
