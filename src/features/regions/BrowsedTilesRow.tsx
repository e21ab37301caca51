import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Region } from '../../lib/regions/types';
import { IconButton, ListRow, RowGroup } from '../../ui';
import { useDeleteRegions } from './useDeleteRegions';

/** One row for all the views that were downloaded in the picker. */
export function BrowsedTilesRow({ views }: { views: readonly Region[] }): ReactElement {
  const { t } = useTranslation(['regions', 'common']);
  const deleteRegions = useDeleteRegions();
  const title = t('views.title');
  const viewIds = views.map((view) => view.id);
  return (
    <RowGroup>
      <ListRow
        icon="map-search-outline"
        title={title}
        subtitle={t('views.summary')}
        trailing={
          <IconButton
            icon="delete-outline"
            label={t('actionFor', { action: t('common:delete'), name: title })}
            onPress={() => deleteRegions(viewIds, title)}
          />
        }
      />
    </RowGroup>
  );
}
