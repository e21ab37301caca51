import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getTileHost, getTileUrlTemplates } from '../../lib/regions/tileServers';
import { useAppStore } from '../../store/StoresContext';
import { ListRow, RowGroup } from '../../ui';

export function TileServerSettings(): ReactElement {
  const { t } = useTranslation('regions');
  const navigation = useNavigation();
  const host = useAppStore('settings', (state) => getTileHost(getTileUrlTemplates(state.settings).base));
  return (
    <RowGroup>
      <ListRow
        hasChevron
        icon="server-network"
        title={t('server.title')}
        subtitle={host}
        onPress={() => navigation.navigate('TileServer')}
      />
    </RowGroup>
  );
}
