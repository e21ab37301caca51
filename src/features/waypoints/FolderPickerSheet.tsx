import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { flattenFolderTree } from '../../lib/waypoints';
import { useAppStore, useStores } from '../../store/StoresContext';
import { ListRow, NamePromptSheet, RadioRow, Sheet, type SheetVisibilityProps } from '../../ui';
import { getIndentStyle } from './indentation';

type FolderPickerSheetProps = SheetVisibilityProps & {
  title?: string;
  /** Null is "No folder"; undefined selects nothing. */
  selectedId?: string | null;
  /** Omits this folder and its descendants. */
  excludedId?: string;
  onPick: (folderId: string | null) => void;
};

export function FolderPickerSheet({
  title,
  selectedId,
  excludedId,
  onPick,
  ...sheetProps
}: FolderPickerSheetProps): ReactElement {
  const { t } = useTranslation('waypoints');
  const stores = useStores();
  const folders = useAppStore('folders', (state) => state.folders);
  const [isNaming, setIsNaming] = useState(false);
  const nodes = sheetProps.isVisible ? flattenFolderTree(folders.filter((folder) => folder.id !== excludedId)) : [];

  function pickFolder(folderId: string | null): void {
    sheetProps.onClose();
    onPick(folderId);
  }

  return (
    <>
      <Sheet title={title ?? t('folder.label')} isPadded={false} {...sheetProps}>
        <View role="radiogroup">
          <RadioRow
            icon="folder-off-outline"
            title={t('folder.none')}
            isSelected={selectedId === null}
            onPress={() => pickFolder(null)}
          />
          {nodes.map(({ folder, depth }) => (
            <View key={folder.id} style={getIndentStyle(depth)}>
              <RadioRow
                icon="folder-outline"
                title={folder.name}
                isSelected={selectedId === folder.id}
                onPress={() => pickFolder(folder.id)}
              />
            </View>
          ))}
        </View>
        <ListRow icon="folder-plus-outline" title={t('folder.new')} onPress={() => setIsNaming(true)} />
      </Sheet>
      <NamePromptSheet
        isVisible={isNaming}
        title={t('folder.new')}
        onClose={() => setIsNaming(false)}
        onSubmit={async (name) => pickFolder((await stores.folders.getState().createFolder(name)).id)}
      />
    </>
  );
}
