import type { ReactElement } from 'react';
import type { StyleProp, TextStyle } from 'react-native';

import {
  formatPositionParts,
  joinPositionParts,
  resolveFormatOptions,
  spellPosition,
  type FormatOptions,
} from '../../lib/coordinates';
import type { Position } from '../../lib/geodesy';
import { Text, type TextProps } from '../../ui';
import { useCoordinateNames } from './useCoordinateNames';

const VARIANTS = {
  large: { prefix: 'coordinate', digits: 'coordinateLarge' },
  medium: { prefix: 'coordinate', digits: 'coordinateMedium' },
  row: { prefix: 'coordinate', digits: 'coordinate' },
  small: { prefix: 'coordinateSmall', digits: 'coordinateSmall' },
} as const;

/** The digits of a ten-figure reference and the space between them fit on one line at every text size. */
const MAX_UNBROKEN_LENGTH = 11;

type GridTextProps = {
  position: Position;
  options: FormatOptions;
  size?: keyof typeof VARIANTS;
  color?: TextProps['color'];
  style?: StyleProp<TextStyle>;
};

/** A position with a subdued prefix and heavy digits. Where the format does not cover it, shows MGRS and says so. */
export function GridText({ position, options, size = 'row', color, style }: GridTextProps): ReactElement {
  const names = useCoordinateNames();
  const resolvedOptions = resolveFormatOptions(position, options);
  const parts = formatPositionParts(position, resolvedOptions);
  const fallbackName = resolvedOptions === options ? '' : ` ${names.getFormatName(resolvedOptions)}`;
  const digits = joinPositionParts({ ...parts, prefix: '' });
  const variants = VARIANTS[size];
  return (
    <Text
      variant={variants.digits}
      color={color}
      style={style}
      accessibilityLabel={spellPosition(position, resolvedOptions) + fallbackName}
    >
      {parts.prefix !== '' && <Text variant={variants.prefix} color="textSecondary">{`${parts.prefix} `}</Text>}
      {digits.length <= MAX_UNBROKEN_LENGTH ? digits.replace(' ', '\u00a0') : digits}
      {fallbackName !== '' && (
        <Text variant="coordinateSmall" color="textSecondary">
          {fallbackName}
        </Text>
      )}
    </Text>
  );
}
