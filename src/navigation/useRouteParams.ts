import { useRoute } from '@react-navigation/native';

import type { DetailParamList, HomeParamList } from './routeTypes';

type ParamList = DetailParamList & HomeParamList;

/** Returns the parameters of the current screen, typed by its route name. */
export function useRouteParams<Name extends keyof ParamList>(): ParamList[Name] {
  return useRoute().params as ParamList[Name];
}
