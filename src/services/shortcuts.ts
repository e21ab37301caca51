import type { LinksService } from './links';

export type Shortcut = { id: 'position' | 'mark' | 'scan'; title: string; url: string };

/** The menu of the app's icon. A chosen shortcut arrives as its `url`. */
export type ShortcutsService = LinksService & {
  setShortcuts: (shortcuts: Shortcut[]) => Promise<void>;
};
