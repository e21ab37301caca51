import * as QuickActions from 'expo-quick-actions';
import { Platform } from 'react-native';

import type { Shortcut, ShortcutsService } from '../services/shortcuts';

const IOS_ICONS: Record<Shortcut['id'], string> = {
  position: 'symbol:scope',
  mark: 'symbol:mappin.and.ellipse',
  scan: 'symbol:text.viewfinder',
};

/** plugins/glance/withShortcutIcons.js writes the Android drawables. */
function getIcon(id: Shortcut['id']): string {
  return Platform.OS === 'ios' ? IOS_ICONS[id] : `shortcut_${id}`;
}

function getUrl(action: QuickActions.Action | undefined): string | null {
  return typeof action?.params?.url === 'string' ? action.params.url : null;
}

export function createShortcutsService(): ShortcutsService {
  return {
    setShortcuts: (shortcuts) =>
      QuickActions.setItems(shortcuts.map(({ id, title, url }) => ({ id, title, icon: getIcon(id), params: { url } }))),
    // Always null on Android, where plugins/glance/withShortcutLaunchLink.js turns the shortcut into a link.
    getLaunchUrl: async () => getUrl(QuickActions.initial),
    subscribe: (listener) => {
      const subscription = QuickActions.addListener((action) => {
        const url = getUrl(action);
        if (url !== null) listener(url);
      });
      return () => subscription.remove();
    },
  };
}
