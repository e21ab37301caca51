import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';

import { RegionDetail } from '../features/regions/RegionDetail';
import { useRouteParams } from '../navigation/useRouteParams';
import { useAppStore } from '../store/StoresContext';
import { Screen } from '../ui';

export function RegionDetailScreen(): ReactElement {
  const { regionId } = useRouteParams<'RegionDetail'>();
  const navigation = useNavigation();
  const region = useAppStore('regions', (state) => state.regions.find(({ id }) => id === regionId));
  const isDeleted = region === undefined;

  useFocusEffect(
    useCallback(() => {
      if (isDeleted) navigation.goBack();
    }, [isDeleted, navigation]),
  );

  return region ? <RegionDetail region={region} /> : <Screen>{null}</Screen>;
}
