export { CoordinateInput } from './CoordinateInput';
export { NumberField } from './NumberField';
export { useCoordinateInput, type CoordinateInputState, type KnownCoordinate } from './useCoordinateInput';
export { useParseErrorMessage } from './useParseErrorMessage';
