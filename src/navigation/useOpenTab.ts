import { CommonActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { HomeName, HomeParamList } from './routeTypes';

type OpenTab = <Name extends HomeName>(name: Name, params?: HomeParamList[Name]) => void;

/** Returns a function that shows a tab's first screen and closes the screens that cover it. */
export function useOpenTab(): OpenTab {
  const navigation = useNavigation();
  return useCallback<OpenTab>(
    (name, params) => {
      const tabParams = { screen: `${name}Tab`, params: { screen: name, params, pop: true } };
      navigation.dispatch(CommonActions.navigate('Tabs', tabParams, { pop: true }));
    },
    [navigation],
  );
}
