import type { ReactElement, ReactNode } from 'react';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { DISABLED_OPACITY } from '../theme';

type TouchableProps = Pick<
  PressableProps,
  | 'role'
  | 'accessibilityLabel'
  | 'accessibilityHint'
  | 'aria-checked'
  | 'aria-selected'
  | 'aria-expanded'
  | 'aria-busy'
  | 'testID'
> & {
  onPress: () => void;
  onLongPress?: () => void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** The base of every control: a role, the platform's press feedback and the disabled look. */
export function Touchable({
  role = 'button',
  onPress,
  isDisabled = false,
  style,
  children,
  ...pressableProps
}: TouchableProps): ReactElement {
  return (
    <TouchableRipple
      borderless
      role={role}
      disabled={isDisabled}
      onPress={() => void onPress()}
      style={[style, isDisabled && { opacity: DISABLED_OPACITY }]}
      {...pressableProps}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
