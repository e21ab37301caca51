import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Folder, Waypoint } from '../../lib/waypoints';
import type { ListRow } from '../../lib/waypoints/listRows';
import { useAppStore, useSetting } from '../../store/StoresContext';
import { spacing } from '../../theme';
import { FLOATING_BUTTON_CLEARANCE, RowGroupItem, SectionHeader } from '../../ui';
import { FolderHeader } from './FolderHeader';
import { FolderMenu } from './FolderMenu';
import { HiddenLayersNotice } from './HiddenLayersNotice';
import { getIndentStyle } from './indentation';
import { RangeNotice } from './RangeNotice';
import type { WaypointListContent } from './useWaypointList';
import type { WaypointSelection } from './useWaypointSelection';
import { WaypointListItem } from './WaypointListItem';

type WaypointListProps = { content: WaypointListContent; selection: WaypointSelection };

export function WaypointList({ content, selection }: WaypointListProps): ReactElement {
  const { t } = useTranslation('waypoints');
  const navigation = useNavigation();
  const { selectedIds, toggleWaypoint, selectWaypoints } = selection;
  const [menu, setMenu] = useState<{ folderId: string; isVisible: boolean } | null>(null);
  const menuFolder = useAppStore('folders', (state) => state.folders.find(({ id }) => id === menu?.folderId));

  const listRef = useRef<FlashListRef<ListRow>>(null);
  const sortOrder = useSetting('waypointSortOrder');
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [content.query, sortOrder]);

  const openWaypoint = useCallback(
    ({ id }: Waypoint) => navigation.navigate('WaypointDetail', { waypointId: id }),
    [navigation],
  );

  function openFolderMenu({ id }: Folder): void {
    setMenu({ folderId: id, isVisible: true });
  }

  function renderRow({ item: row }: { item: ListRow }): ReactElement {
    if (row.kind === 'folder') return <FolderHeader row={row} onOpenMenu={openFolderMenu} />;
    if (row.kind === 'unfiled') {
      return (
        <View style={styles.groupEnd}>
          <SectionHeader title={t('folder.none')} detail={String(row.waypointCount)} />
        </View>
      );
    }
    return (
      <View style={[getIndentStyle(row.depth), row.isLast && styles.groupEnd]}>
        <RowGroupItem isFirst={row.isFirst} isLast={row.isLast}>
          <WaypointListItem
            waypoint={row.waypoint}
            isChecked={selectedIds?.has(row.waypoint.id)}
            onPress={selectedIds ? toggleWaypoint : openWaypoint}
            onLongPress={toggleWaypoint}
          />
        </RowGroupItem>
      </View>
    );
  }

  return (
    <>
      <FlashList
        ref={listRef}
        data={content.rows}
        renderItem={renderRow}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.kind}
        // The default keeps the first visible row in view, which would scroll the list after each sort or search.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListHeaderComponent={RangeNotice}
        ListFooterComponent={
          content.hiddenCount > 0 ? <HiddenLayersNotice waypointCount={content.hiddenCount} /> : null
        }
      />
      {menu && menuFolder && (
        <FolderMenu
          folder={menuFolder}
          isVisible={menu.isVisible}
          onSelect={selectWaypoints}
          onClose={() => setMenu({ ...menu, isVisible: false })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  groupEnd: { paddingBottom: spacing.sm },
});
