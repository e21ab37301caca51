import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps, ReactElement } from 'react';
import type { StyleProp, TextStyle } from 'react-native';

import { iconSizes, useAppTheme, type ColorName } from '../theme';
import { isRightToLeft } from './direction';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

type IconProps = { name: IconName; size?: number; color?: ColorName; style?: StyleProp<TextStyle> };

/** Icons that mean back or forward. Turn arrows point at the ground and are never mirrored. */
const MIRRORED_ICONS = new Set<IconName>([
  'arrow-left',
  'chevron-left',
  'chevron-right',
  'undo',
  'redo',
  'send',
  'open-in-new',
]);
const MIRRORED_STYLE = { transform: [{ scaleX: -1 }] };

/** A decorative icon: the control or text beside it carries the accessibility label. */
export function Icon({ name, size = iconSizes.large, color = 'text', style }: IconProps): ReactElement {
  const { colors } = useAppTheme();
  const isMirrored = MIRRORED_ICONS.has(name) && isRightToLeft();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={[isMirrored && MIRRORED_STYLE, style]}
    />
  );
}
