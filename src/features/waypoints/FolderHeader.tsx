import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Folder } from '../../lib/waypoints';
import type { FolderRow } from '../../lib/waypoints/listRows';
import { useStores } from '../../store/StoresContext';
import { iconSizes, spacing } from '../../theme';
import { IconButton, SectionHeader } from '../../ui';
import { getIndentStyle } from './indentation';
import { useReportedWrite } from './useReportedWrite';

type FolderHeaderProps = { row: FolderRow; onOpenMenu: (folder: Folder) => void };

export function FolderHeader({ row: { folder, depth, waypointCount }, onOpenMenu }: FolderHeaderProps): ReactElement {
  const { t } = useTranslation('waypoints');
  const { folders } = useStores();
  const reportWrite = useReportedWrite();
  return (
    <View style={[styles.row, getIndentStyle(depth)]}>
      <View style={styles.title}>
        <SectionHeader
          title={folder.name}
          detail={String(waypointCount)}
          isExpanded={folder.isExpanded}
          onPress={() => reportWrite(folders.getState().updateFolder(folder.id, { isExpanded: !folder.isExpanded }))}
          onLongPress={() => onOpenMenu(folder)}
        />
      </View>
      <IconButton
        icon="dots-vertical"
        size={iconSizes.medium}
        color="textSecondary"
        label={t('folder.actions', { name: folder.name })}
        onPress={() => onOpenMenu(folder)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The menu button lines up with the one in the screen's header.
  row: { flexDirection: 'row', alignItems: 'center', marginEnd: -spacing.md },
  title: { flex: 1 },
});
