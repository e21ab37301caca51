import { useTranslation } from 'react-i18next';

import { getFolderPath } from '../../lib/waypoints';
import { useAppStore } from '../../store/StoresContext';

/** "Search area B / Sector 2", or "No folder". */
export function useFolderLabel(folderId: string | null): string {
  const { t } = useTranslation('waypoints');
  const folders = useAppStore('folders', (state) => state.folders);
  const names = getFolderPath(folders, folderId).map((folder) => folder.name);
  return names.length > 0 ? names.join(' / ') : t('folder.none');
}
