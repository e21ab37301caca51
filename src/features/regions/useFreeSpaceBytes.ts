import { useEffect, useState } from 'react';

import { useServices } from '../../services/ServicesContext';
import { useAppStore } from '../../store/StoresContext';

/** Null while unknown. It is read again after each download or deletion, and on return to the app. */
export function useFreeSpaceBytes(): number | null {
  const { appState, files } = useServices();
  const tileRevision = useAppStore('map', (state) => state.tileRevision);
  const [freeSpaceBytes, setFreeSpaceBytes] = useState<number | null>(null);
  useEffect(() => {
    const readFreeSpace = (): void =>
      void files.getFreeSpaceBytes().then(setFreeSpaceBytes, () => setFreeSpaceBytes(null));
    readFreeSpace();
    return appState.subscribe(readFreeSpace);
  }, [appState, files, tileRevision]);
  return freeSpaceBytes;
}
