import { TrackDetailScreen } from '../../screens/TrackDetailScreen';
import { TrackMapScreen } from '../../screens/TrackMapScreen';
import { TracksScreen } from '../../screens/TracksScreen';
import type { RouteDefinitions } from '../routeDefinition';

export type TrackParamList = {
  Tracks: undefined;
  TrackDetail: { trackId: string };
  TrackMap: { trackId: string };
};

export const trackRoutes: RouteDefinitions<TrackParamList> = {
  Tracks: { getComponent: () => TracksScreen },
  TrackDetail: { getComponent: () => TrackDetailScreen },
  TrackMap: { getComponent: () => TrackMapScreen },
};
