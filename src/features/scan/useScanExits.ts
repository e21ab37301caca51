import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import type { Position } from '../../lib/geodesy';
import type { ScannedCoordinate } from '../../lib/scanReview/scannedCoordinate';
import type { ScanMode } from '../../navigation/routes/scanRoutes';
import { useOpenTab } from '../../navigation/useOpenTab';
import { useServices } from '../../services/ServicesContext';
import { useStores } from '../../store/StoresContext';
import { useConfirmDiscard } from '../waypoints/useConfirmDiscard';

export type ScanExits = {
  /** Hands the coordinates to the field that opened the scanner, or else the first one to Convert. */
  confirm: (coordinates: ScannedCoordinate[]) => void;
  showOnMap: (target: { position: Position; name: string }) => void;
  close: () => void;
};

/** The ways to leave the Scan screen. Any other way, such as Back, asks first while `hasUnusedEdits`. */
export function useScanExits(mode: ScanMode, hasUnusedEdits: boolean): ScanExits {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const { haptics } = useServices();
  const { scanRequest } = useStores();
  const confirmDiscard = useConfirmDiscard();
  const isFinishedRef = useRef(false);

  usePreventRemove(hasUnusedEdits, async ({ data }) => {
    if (isFinishedRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });
  useEffect(() => () => scanRequest.getState().settleRequest([]), [scanRequest]);

  /** A second tap during the closing animation must not close the screen underneath as well. */
  function close(): void {
    if (isFinishedRef.current) return;
    isFinishedRef.current = true;
    navigation.goBack();
  }

  function confirm(coordinates: ScannedCoordinate[]): void {
    haptics.playTick();
    if (mode === 'standalone') {
      isFinishedRef.current = true;
      openTab('Convert', { text: coordinates[0].text, datumId: coordinates[0].datumId });
    } else {
      scanRequest.getState().settleRequest(coordinates);
      close();
    }
  }

  function showOnMap({ position, name }: { position: Position; name: string }): void {
    isFinishedRef.current = true;
    openTab('Map', { position, name: name || undefined });
  }

  return { confirm, showOnMap, close };
}
