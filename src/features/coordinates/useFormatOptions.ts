import { useMemo } from 'react';

import type { FormatOptions } from '../../lib/coordinates';
import { buildFormatOptions } from '../../lib/referenceSystems';
import { useAppStore, useSetting } from '../../store/StoresContext';

/** Returns the user's format. Pass it through `resolveFormatOptions` before formatting an arbitrary position. */
export function useFormatOptions(): FormatOptions {
  const format = useSetting('format');
  const precisionDigits = useSetting('precisionDigits');
  const datumId = useSetting('datumId');
  const localGridId = useSetting('localGridId');
  const systems = useAppStore('referenceSystems', (state) => state);
  return useMemo(
    () => buildFormatOptions({ format, precisionDigits, datumId, localGridId }, systems),
    [format, precisionDigits, datumId, localGridId, systems],
  );
}
