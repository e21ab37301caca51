import { useIsFocused } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from '../../services/ServicesContext';

const TICK_INTERVAL_MS = 1_000;

/**
 * A value derived from the time, evaluated every second while the screen is focused. The caller re-renders only
 * when the value changes, so `select` must round the time. `subscribe` adds a store that `select` also reads.
 */
export function useClockValue<Value extends string | number | boolean | null>(
  select: (nowMs: number) => Value,
  subscribe?: (onChange: () => void) => () => void,
): Value {
  const { clock } = useServices();
  const isFocused = useIsFocused();
  const subscribeToChanges = useCallback(
    (onChange: () => void) => {
      const timer = isFocused ? setInterval(onChange, TICK_INTERVAL_MS) : undefined;
      const unsubscribe = subscribe?.(onChange);
      return () => {
        clearInterval(timer);
        unsubscribe?.();
      };
    },
    [isFocused, subscribe],
  );
  return useSyncExternalStore(subscribeToChanges, () => select(clock.getNowMs()));
}
