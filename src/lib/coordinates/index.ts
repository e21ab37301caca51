export { getBuiltInDatum } from '../geodesy/builtInDatums';
export type { Datum, LocalGrid, Position } from '../geodesy/types';
export * from './formatOptions';
export * from './formatPosition';
export * from './parse';
export * from './spellPosition';
export { getCellSizeM } from './squareDigits';
export * from './types';
