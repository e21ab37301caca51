import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { TileArea } from '../../lib/map/tileCoverage';
import { MAX_NAME_LENGTH } from '../../lib/waypoints';
import { useRouteParams } from '../../navigation/useRouteParams';
import { useStores } from '../../store/StoresContext';

/** Leaves room for the longest part number. */
export const MAX_AREA_NAME_LENGTH = MAX_NAME_LENGTH - ' 24/24'.length;

/** Returns a function that stores the parts as regions and opens the list. Only a single part starts at once. */
export function useSaveSelection(): (name: string, parts: readonly TileArea[]) => Promise<void> {
  const { t } = useTranslation('regions');
  const navigation = useNavigation();
  const { isOpenedFromList } = useRouteParams<'RegionPicker'>();
  const { regions } = useStores();
  return async (name, parts) => {
    const { createRegions, downloadRegion } = regions.getState();
    const getPartName = (index: number): string =>
      parts.length === 1 ? name : t('partName', { name, number: index + 1, total: parts.length });
    const [firstRegion] = await createRegions(
      parts.map((part, index) => ({ ...part, kind: 'region', name: getPartName(index) })),
    );
    if (parts.length === 1) void downloadRegion(firstRegion.id);
    if (isOpenedFromList) navigation.goBack();
    else navigation.dispatch(StackActions.replace('Regions'));
  };
}
