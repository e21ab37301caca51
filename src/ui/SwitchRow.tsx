import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, radii } from '../theme';
import { RowContent, rowStyles, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

type SwitchRowProps = Omit<RowContentProps, 'color'> & {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
};

/** The switch is drawn here because the system's keeps white and grey parts in the night themes. */
export function SwitchRow({ value, onChange, isDisabled, ...contentProps }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const { title, subtitle } = contentProps;
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      accessibilityLabel={title}
      accessibilityHint={typeof subtitle === 'string' ? subtitle : undefined}
      isDisabled={isDisabled}
      onPress={() => onChange(!value)}
      style={rowStyles.row}
    >
      <RowContent {...contentProps} />
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={value ? styles.thumbOn : styles.thumbOff} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, isNight }) => ({
  track: {
    width: 50,
    height: 30,
    flexDirection: 'row',
    alignItems: 'center',
    borderColor: isNight ? colors.outline : colors.textSecondary,
    borderRadius: radii.pill,
    borderWidth: 2,
  },
  trackOn: {
    justifyContent: 'flex-end',
    backgroundColor: isNight ? colors.primaryContainer : colors.primary,
    borderColor: colors.primary,
  },
  thumbOff: { width: 14, height: 14, margin: 6, borderRadius: radii.pill, backgroundColor: colors.textSecondary },
  thumbOn: {
    width: 22,
    height: 22,
    margin: 2,
    borderRadius: radii.pill,
    backgroundColor: isNight ? colors.primary : colors.onPrimary,
  },
}));
