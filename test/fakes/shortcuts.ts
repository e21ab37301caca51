import type { Shortcut } from '../../src/services/shortcuts';

export function createFakeShortcuts({ launchUrl = null as string | null } = {}) {
  const listeners = new Set<(url: string) => void>();
  let shortcuts: Shortcut[] = [];
  return {
    setShortcuts: async (newShortcuts: Shortcut[]) => void (shortcuts = newShortcuts),
    getLaunchUrl: async () => launchUrl,
    subscribe: (listener: (url: string) => void) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    getShortcuts: () => shortcuts,
    choose: (url: string) => listeners.forEach((listener) => listener(url)),
  };
}
