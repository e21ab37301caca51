import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { ignoreError } from '../../lib/concurrency/ignoreError';
import { createAppLink, type LinkDestination, parseAppLink } from '../../lib/glance/appLinks';
import { useOpenTab } from '../../navigation/useOpenTab';
import { useServices } from '../../services/ServicesContext';
import { isGuiding } from '../../store/guidanceStore';
import { useStores } from '../../store/StoresContext';

function useShortcutMenu(): void {
  const { t } = useTranslation(['glance', 'map']);
  const { shortcuts } = useServices();
  useEffect(() => {
    const items = [
      { id: 'position', title: t('myGrid') },
      { id: 'mark', title: t('map:mark') },
      { id: 'scan', title: t('scan') },
    ] as const;
    // A launcher without shortcuts rejects, and the app works without them.
    shortcuts.setShortcuts(items.map((item) => ({ ...item, url: createAppLink(item.id) }))).catch(ignoreError);
  }, [shortcuts, t]);
}

/** Opens the screen that a `romer://` link or an app shortcut names, at launch and while the app runs. */
export function useAppLinks(): void {
  const { links, shortcuts } = useServices();
  const { guidance } = useStores();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  useShortcutMenu();

  const openers: Record<LinkDestination, () => void> = {
    position: () => openTab('Position'),
    guidance: () => openTab('Compass'),
    activity: () => (isGuiding(guidance.getState()) ? openTab('Compass') : navigation.navigate('Tracks')),
    mark: () => openTab('Position', { isMarkRequested: true }),
    scan: () => navigation.navigate('Scan'),
  };

  const handleUrl = useEffectEvent((url: string | null) => {
    const destination = parseAppLink(url ?? '');
    if (destination !== null) openers[destination]();
  });

  useEffect(() => {
    const unsubscribeFunctions = [links, shortcuts].map((source) => {
      source.getLaunchUrl().then((url) => handleUrl(url), ignoreError);
      return source.subscribe((url) => handleUrl(url));
    });
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }, [links, shortcuts]);
}
