import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import type { ScannedCoordinate } from '../../lib/scanReview/scannedCoordinate';
import { useStores } from '../../store/StoresContext';

/** `datumId` is the datum to start on, instead of the one in Settings. */
type ScannerOptions = { datumId?: string };

type Scanner = {
  /** Resolves with null if the user leaves without confirming. */
  scanCoordinate: (options?: ScannerOptions) => Promise<ScannedCoordinate | null>;
  /** Resolves with the confirmed coordinates in page order, or none if the user leaves. */
  scanCoordinates: (options?: ScannerOptions) => Promise<ScannedCoordinate[]>;
};

/** Returns functions that open the Scan screen on behalf of a field. */
export function useScanner(): Scanner {
  const navigation = useNavigation();
  const { scanRequest } = useStores();

  return useMemo(() => {
    function openScanner(mode: 'pickOne' | 'pickMany', options?: ScannerOptions): Promise<ScannedCoordinate[]> {
      const result = scanRequest.getState().openRequest();
      navigation.navigate('Scan', { mode, datumId: options?.datumId });
      return result;
    }
    return {
      scanCoordinate: async (options) => (await openScanner('pickOne', options))[0] ?? null,
      scanCoordinates: (options) => openScanner('pickMany', options),
    };
  }, [navigation, scanRequest]);
}
