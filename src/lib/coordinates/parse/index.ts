export { isLinkReading } from './linkReader';
export { MAX_TEXT_LENGTH, parseCoordinates } from './parseCoordinates';
export type * from './types';
