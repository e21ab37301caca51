import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import type { PrecisionDigits } from '../../lib/coordinates';
import type { Position } from '../../lib/geodesy';
import type { Fix } from '../../lib/location/fix';
import type { MapBounds } from '../../lib/map/types';
import { DETAIL_ZOOM } from '../../lib/map/viewport';
import { getBoundsOutline } from '../../lib/regions/selectionFrame';
import { useStores } from '../../store/StoresContext';
import type { MapController } from './mapController';

/** A coordinate that the user typed, scanned or sent from another screen. */
export type MapPin = { position: Position; name?: string; precisionDigits?: PrecisionDigits };

/** What the centre of the map shows: the user, the pin, or wherever the user has panned to. */
export type MapFocus = 'user' | 'pin' | 'free';

export type MapFocusControl = {
  focus: MapFocus;
  pin: MapPin | null;
  followUser: () => void;
  showPin: (pin: MapPin) => void;
  showBounds: (bounds: MapBounds) => void;
  releaseFocus: () => void;
};

/** From this zoom, moving to a position keeps the user's zoom. */
const MIN_KEPT_ZOOM = 10;

function moveToDetail(controller: MapController, position: Position): void {
  const { zoom } = controller.store.getState().viewport;
  controller.moveTo(position, zoom < MIN_KEPT_ZOOM ? DETAIL_ZOOM : zoom);
}

export function useMapFocus(controller: MapController): MapFocusControl {
  const { location } = useStores();
  const [focus, setFocus] = useState<MapFocus>('user');
  const [pin, setPin] = useState<MapPin | null>(null);
  // A fix can arrive between a gesture and the next render.
  const isFollowingRef = useRef(true);

  const changeFocus = useCallback((nextFocus: MapFocus) => {
    isFollowingRef.current = nextFocus === 'user';
    setFocus(nextFocus);
  }, []);

  useFocusEffect(
    useCallback(() => {
      const followFix = (fix: Fix | null, previousFix: Fix | null): void => {
        if (!fix || fix === previousFix || !isFollowingRef.current) return;
        if (previousFix) controller.moveTo(fix.position);
        else moveToDetail(controller, fix.position);
      };
      followFix(location.getState().fix, null);
      return location.subscribe((state, previousState) => followFix(state.fix, previousState.fix));
    }, [controller, location]),
  );

  return {
    focus,
    pin,
    followUser: useCallback(() => {
      const { fix } = location.getState();
      changeFocus('user');
      setPin(null);
      if (fix) moveToDetail(controller, fix.position);
    }, [changeFocus, controller, location]),
    showPin: useCallback(
      (nextPin) => {
        changeFocus('pin');
        setPin(nextPin);
        moveToDetail(controller, nextPin.position);
      },
      [changeFocus, controller],
    ),
    showBounds: useCallback(
      (bounds) => {
        changeFocus('free');
        setPin(null);
        controller.fitTo(getBoundsOutline(bounds));
      },
      [changeFocus, controller],
    ),
    releaseFocus: useCallback(() => changeFocus('free'), [changeFocus]),
  };
}
