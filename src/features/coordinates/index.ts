export { DatumChip } from './DatumChip';
export { FormatChips } from './FormatChips';
export { FormatNotice } from './FormatNotice';
export { GridText } from './GridText';
export { useDatumList, useFormatList, usePrecisionList, type FormatChoice } from './optionLists';
export { PrecisionChip } from './PrecisionChip';
export { useCoordinateNames } from './useCoordinateNames';
export { useFormatOptions } from './useFormatOptions';
