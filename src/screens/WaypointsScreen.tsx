import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QrMenu } from '../features/qr/QrMenu';
import { useShowQrAction } from '../features/qr/useQrActions';
import { NoMatchState } from '../features/waypoints/NoMatchState';
import { useWaypointActions } from '../features/waypoints/useWaypointActions';
import { useWaypointList } from '../features/waypoints/useWaypointList';
import { useWaypointSelection } from '../features/waypoints/useWaypointSelection';
import { WaypointFilters } from '../features/waypoints/WaypointFilters';
import { WaypointList } from '../features/waypoints/WaypointList';
import { WaypointListMenu } from '../features/waypoints/WaypointListMenu';
import { resolveWaypoints } from '../lib/waypoints';
import { useAppStore } from '../store/StoresContext';
import { ActionSheet, Button, ButtonRow, EmptyState, FloatingButton, Screen, useBackHandler, type Action } from '../ui';

type ScreenChrome = Omit<ComponentProps<typeof Screen>, 'children'>;

export function WaypointsScreen(): ReactElement {
  const { t } = useTranslation(['waypoints', 'qr', 'common']);
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  const [openMenu, setOpenMenu] = useState<'list' | 'qr' | 'selection' | null>(null);
  const waypointsById = useAppStore('waypoints', (state) => state.waypointsById);
  const hasFolders = useAppStore('folders', (state) => state.folders.length > 0);
  const content = useWaypointList(query);
  const selection = useWaypointSelection();
  const { selectedIds, selectWaypoints, endSelection } = selection;
  const selectedWaypoints = resolveWaypoints(selectedIds ?? [], waypointsById);
  const { actions, moveAction, deleteAction, actionSheets } = useWaypointActions(selectedWaypoints, {
    onMoved: endSelection,
    onDeleted: endSelection,
  });
  const createShowQrAction = useShowQrAction();
  useBackHandler(useIsFocused() && selectedIds !== null, endSelection);

  const isEmpty = waypointsById.size === 0 && !hasFolders;
  const hasNoMatch = content.isSearching && content.rows.length === 0;
  const isDisabled = selectedWaypoints.length === 0;
  const menuButton = { icon: 'dots-vertical', label: t('common:moreActions') } as const;
  const newWaypointAction: Action = {
    icon: 'plus',
    label: t('newWaypoint'),
    onPress: () => navigation.navigate('WaypointEditor', {}),
  };

  const listChrome: ScreenChrome = {
    title: t('title'),
    actions: [
      { icon: 'qrcode', label: t('qr:title'), onPress: () => setOpenMenu('qr') },
      { ...menuButton, onPress: () => setOpenMenu('list') },
    ],
    floatingAction: !isEmpty && !content.isSearching && <FloatingButton {...newWaypointAction} />,
  };
  const selectionChrome: ScreenChrome = {
    title: t('list.selected', { number: selectedWaypoints.length }),
    onBack: endSelection,
    actions: [
      { icon: 'select-all', label: t('list.selectAll'), onPress: () => selectWaypoints(content.listedWaypoints) },
      { ...createShowQrAction(selectedWaypoints), isDisabled },
      { ...menuButton, isDisabled, onPress: () => setOpenMenu('selection') },
    ],
    footer: (
      <ButtonRow>
        <Button {...moveAction} label={t('move')} variant="tonal" isDisabled={isDisabled} />
        <Button {...deleteAction} variant="destructive" isDisabled={isDisabled} />
      </ButtonRow>
    ),
  };

  return (
    <Screen isScrollable={isEmpty} isPadded={false} {...(selectedIds ? selectionChrome : listChrome)}>
      {isEmpty ? (
        <EmptyState
          icon="map-marker-multiple"
          title={t('list.emptyTitle')}
          message={t('list.emptyMessage')}
          action={newWaypointAction}
        />
      ) : (
        <>
          <WaypointFilters query={query} onChangeQuery={setQuery} />
          {hasNoMatch ? (
            <NoMatchState query={query} onClear={() => setQuery('')} />
          ) : (
            <WaypointList content={content} selection={selection} />
          )}
        </>
      )}
      <WaypointListMenu
        isVisible={openMenu === 'list'}
        onStartSelection={() => selectWaypoints([])}
        onClose={() => setOpenMenu(null)}
      />
      <ActionSheet
        isVisible={openMenu === 'selection'}
        title={t('count', { count: selectedWaypoints.length })}
        actions={actions}
        onClose={() => setOpenMenu(null)}
      />
      <QrMenu isVisible={openMenu === 'qr'} onClose={() => setOpenMenu(null)} />
      {actionSheets}
    </Screen>
  );
}
