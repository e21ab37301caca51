import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppStore } from '../../store/StoresContext';
import { ListRow, RowGroup, SectionHeader } from '../../ui';
import { useExportAction } from './useExportAction';
import { useOpenDocument } from './useOpenDocument';

const EXPORT_ALL_TITLE = 'Romer';

export function FileSection(): ReactElement {
  const { t } = useTranslation('interchange');
  const { pickAndOpen } = useOpenDocument();
  const waypoints = useAppStore('waypoints', (state) => state.waypoints);
  const routes = useAppStore('routes', (state) => state.routes);
  const tracks = useAppStore('tracks', (state) => state.tracks);
  const { exportAction, exportSheet } = useExportAction({ waypoints, routes, tracks }, EXPORT_ALL_TITLE);
  return (
    <>
      <SectionHeader title={t('hub.files')} />
      <RowGroup>
        <ListRow
          hasChevron
          icon="tray-arrow-down"
          title={t('hub.import')}
          subtitle={t('hub.importSummary')}
          onPress={() => pickAndOpen()}
        />
        <ListRow
          hasChevron
          icon={exportAction.icon}
          title={t('hub.exportAll')}
          subtitle={t(exportAction.isDisabled ? 'hub.nothingToExport' : 'hub.exportAllSummary')}
          isDisabled={exportAction.isDisabled}
          onPress={exportAction.onPress}
        />
      </RowGroup>
      {exportSheet}
    </>
  );
}
