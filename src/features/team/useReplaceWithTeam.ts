import { StackActions, useNavigation } from '@react-navigation/native';

import { navigationRef } from '../../navigation/navigationRef';

/** Returns a function that closes the current screen and shows a team, on its existing screen if there is one. */
export function useReplaceWithTeam(): (teamId: string) => void {
  const navigation = useNavigation();
  return (teamId) => {
    navigation.dispatch(StackActions.pop());
    navigationRef.navigate('Team', { teamId });
  };
}
