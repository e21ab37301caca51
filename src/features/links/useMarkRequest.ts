import { CommonActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useRouteParams } from '../../navigation/useRouteParams';
import { useLocationStatus } from '../location/useLocation';

/** Calls `onMark` once for the Mark link, when there is a current fix. Leaving the screen cancels the request. */
export function useMarkRequest(onMark: () => void): void {
  const navigation = useNavigation();
  const isRequested = useRouteParams<'Position'>()?.isMarkRequested === true;
  const isFocused = useIsFocused();
  const status = useLocationStatus();
  const hasCurrentFix = status === 'fresh' || status === 'approximate';
  const handleMark = useEffectEvent(onMark);

  useEffect(() => {
    const isWaitingForFix = isFocused && !hasCurrentFix;
    if (!isRequested || isWaitingForFix) return;
    navigation.dispatch(CommonActions.setParams({ isMarkRequested: false }));
    if (isFocused) handleMark();
  }, [isRequested, isFocused, hasCurrentFix, navigation]);
}
