export { analyzePage, extractCoordinates } from './analyzePage';
export { flagDistantPositions, type DistanceFlags } from './distanceFlags';
export type * from './types';
