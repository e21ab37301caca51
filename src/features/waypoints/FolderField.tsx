import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppStore } from '../../store/StoresContext';
import { iconSizes } from '../../theme';
import { Icon } from '../../ui';
import { FolderPickerSheet } from './FolderPickerSheet';
import { PickerField } from './PickerField';

type FolderFieldProps = { folderId: string | null; onChange: (folderId: string | null) => void };

export function FolderField({ folderId, onChange }: FolderFieldProps): ReactElement {
  const { t } = useTranslation('waypoints');
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const folder = useAppStore('folders', (state) => state.folders.find(({ id }) => id === folderId));
  return (
    <>
      <PickerField
        label={t('folder.label')}
        value={folder?.name ?? t('folder.none')}
        leading={<Icon name="folder-outline" size={iconSizes.medium} color="textSecondary" />}
        onPress={() => setIsPickerVisible(true)}
      />
      <FolderPickerSheet
        isVisible={isPickerVisible}
        selectedId={folderId}
        onPick={onChange}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
