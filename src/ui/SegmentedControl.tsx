import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles, radii, spacing, TOUCH_TARGET } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { Option } from './types';

type SegmentedControlProps<Value> = {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
};

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const minWidth = `${80 / options.length}%` as const;
  return (
    <View role="radiogroup" accessibilityLabel={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={option.label}
            onPress={() => onChange(option.value)}
            style={[styles.segment, { minWidth }]}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <Text variant="control" color={isSelected ? 'primary' : 'textSecondary'} align="center">
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, isNight }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  segment: { flexGrow: 1, maxWidth: '100%', minHeight: TOUCH_TARGET, padding: spacing.xs, borderRadius: radii.control },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderColor: colors.transparent,
    borderRadius: radii.small,
    borderWidth: 1,
  },
  selectedThumb: {
    backgroundColor: colors.primaryContainer,
    borderColor: isNight ? colors.primary : colors.transparent,
  },
}));
