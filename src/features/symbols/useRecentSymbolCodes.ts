import { useState } from 'react';

import { getSymbol } from '../../lib/symbols/catalog';
import { listRecentSymbolCodes } from '../../lib/waypoints';
import { useStores } from '../../store/StoresContext';

/** Reads the list once per mount, so that symbols keep their position while the user chooses. */
export function useRecentSymbolCodes(maximumCount: number): string[] {
  const { waypoints } = useStores();
  const [codes] = useState(() => {
    const storedCodes = listRecentSymbolCodes(waypoints.getState().waypoints, maximumCount);
    return [...new Set(storedCodes.map((code) => getSymbol(code).code))];
  });
  return codes;
}
