import { simulator } from './simulator';

const STORAGE_KEY = 'simulator';

/** Restores the simulator's state from the previous page load of this tab, and saves each later change. */
export function persistSimulator(): void {
  simulator.setState(JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? '{}'));
  simulator.subscribe((state) => {
    sessionStorage.setItem(STORAGE_KEY, JSON.stringify({ ...state, speedMps: 0, events: [] }));
  });
}
