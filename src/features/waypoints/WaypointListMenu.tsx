import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppStore, useSetting, useStores } from '../../store/StoresContext';
import { ActionSheet, NamePromptSheet, OptionSheet, type SheetAction, type SheetVisibilityProps } from '../../ui';
import { useUpdateSettings } from '../settings/useUpdateSettings';

type WaypointListMenuProps = SheetVisibilityProps & { onStartSelection: () => void };

const SORT_ORDERS = ['distance', 'name', 'date'] as const;

/** The list's menu, with the sheets that its actions open. */
export function WaypointListMenu({ onStartSelection, ...sheetProps }: WaypointListMenuProps): ReactElement {
  const { t } = useTranslation('waypoints');
  const navigation = useNavigation();
  const { folders } = useStores();
  const sortOrder = useSetting('waypointSortOrder');
  const updateSettings = useUpdateSettings();
  const isEmpty = useAppStore('waypoints', (state) => state.waypoints.length === 0);
  const [openSheet, setOpenSheet] = useState<'sort' | 'newFolder' | null>(null);

  const actions: SheetAction[] = [
    {
      label: t('list.sortBy'),
      description: t(`list.sortOrders.${sortOrder}`),
      icon: 'sort',
      onPress: () => setOpenSheet('sort'),
    },
    {
      label: t('list.select'),
      icon: 'checkbox-multiple-marked-outline',
      isDisabled: isEmpty,
      onPress: onStartSelection,
    },
    { label: t('folder.new'), icon: 'folder-plus-outline', onPress: () => setOpenSheet('newFolder') },
    { label: t('layer.title'), icon: 'layers-outline', onPress: () => navigation.navigate('WaypointLayers') },
  ];

  return (
    <>
      <ActionSheet title={t('title')} actions={actions} {...sheetProps} />
      <OptionSheet
        isVisible={openSheet === 'sort'}
        title={t('list.sortBy')}
        options={SORT_ORDERS.map((order) => ({ value: order, label: t(`list.sortOrders.${order}`) }))}
        value={sortOrder}
        onChange={(waypointSortOrder) => updateSettings({ waypointSortOrder })}
        onClose={() => setOpenSheet(null)}
      />
      <NamePromptSheet
        isVisible={openSheet === 'newFolder'}
        title={t('folder.new')}
        onSubmit={(name) => folders.getState().createFolder(name)}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}
