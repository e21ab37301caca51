import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, radii, spacing, useAppTheme } from '../../theme';
import { Icon, type IconName, Touchable } from '../../ui';

type ShutterButtonProps = { label: string; icon: IconName; isDisabled?: boolean; onPress: () => void };

const SHUTTER_SIZE = 80;

export function ShutterButton({ label, icon, isDisabled, onPress }: ShutterButtonProps): ReactElement {
  const styles = useStyles();
  const { isNight } = useAppTheme();
  return (
    <Touchable accessibilityLabel={label} isDisabled={isDisabled} onPress={onPress} style={styles.ring}>
      <View style={styles.disc}>
        <Icon name={icon} size={spacing.xxl} color={isNight ? 'primary' : 'onPrimary'} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, isNight }) => ({
  ring: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spacing.xs,
    borderColor: colors.primary,
    borderRadius: radii.pill,
    borderWidth: 3,
  },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: isNight ? colors.primaryContainer : colors.primary,
  },
}));
