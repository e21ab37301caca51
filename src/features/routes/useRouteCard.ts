import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createRouteCardContent } from '../../i18n/routeCardContent';
import { toFileName } from '../../lib/files/fileName';
import { buildRouteCardHtml, getPaperSize } from '../../lib/routeCard';
import type { Route, RouteMeasurement } from '../../lib/routes';
import { useServices } from '../../services/ServicesContext';
import { useStores } from '../../store/StoresContext';
import { useSnackbar } from '../../ui';
import { useFormatOptions } from '../coordinates';

type RouteCard = {
  isCreating: boolean;
  /** Creates the PDF and opens the share sheet. */
  shareRouteCard: (route: Route, measurement: RouteMeasurement) => Promise<void>;
};

const CARD_DIRECTORY = 'route-card';

export function useRouteCard(): RouteCard {
  const { t, i18n } = useTranslation(['routes', 'common']);
  const { clock, files, locale, print, share } = useServices();
  const stores = useStores();
  const formatOptions = useFormatOptions();
  const showSnackbar = useSnackbar();
  const [isCreating, setIsCreating] = useState(false);

  /** The receiving app reads the file after the share sheet closes, so a card stays until the next one replaces it. */
  async function createCardFile(route: Route, measurement: RouteMeasurement): Promise<string> {
    const { settings } = stores.settings.getState();
    const content = createRouteCardContent({
      route,
      measurement,
      i18n,
      settings,
      formatOptions,
      nowMs: clock.getNowMs(),
    });
    const paperSize = getPaperSize(locale.getLanguageTags()[0]);
    const temporaryUri = await print.createPdf(buildRouteCardHtml(content, paperSize), paperSize);
    try {
      const uri = files.getCacheUri(`${CARD_DIRECTORY}/${toFileName(route.name, 'pdf')}`);
      await files.deleteDirectory(files.getCacheUri(CARD_DIRECTORY));
      await files.copy(temporaryUri, uri);
      return uri;
    } finally {
      await files.deleteFile(temporaryUri);
    }
  }

  async function shareRouteCard(route: Route, measurement: RouteMeasurement): Promise<void> {
    setIsCreating(true);
    try {
      await share.shareFile(await createCardFile(route, measurement), 'application/pdf');
    } catch {
      const action = { label: t('common:retry'), onPress: () => shareRouteCard(route, measurement) };
      showSnackbar({ message: t('card.failed'), tone: 'error', action });
    } finally {
      setIsCreating(false);
    }
  }

  return { isCreating, shareRouteCard };
}
