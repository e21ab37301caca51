import { createContext, use } from 'react';
import { useStore, type ExtractState, type StoreApi } from 'zustand';

import type { Settings } from '../lib/settings';
import type { Stores } from './createStores';

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  const stores = use(StoresContext);
  if (!stores) throw new Error('useStores must be called inside StoresContext.');
  return stores;
}

/** Re-renders when the selected value changes. `select` must not build a new object or array. */
export function useAppStore<Name extends keyof Stores, Value>(
  name: Name,
  select: (state: ExtractState<Stores[Name]>) => Value,
): Value {
  type Store = StoreApi<ExtractState<Stores[Name]>>;
  // TypeScript cannot relate the indexed store to its own state type while `Name` is generic.
  return useStore<Store, Value>(useStores()[name] as unknown as Store, select);
}

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useAppStore('settings', (state) => state.settings[name]);
}
