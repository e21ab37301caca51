import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, radii } from '../../theme';
import { Icon, Text, type IconName } from '../../ui';

const SIZE = 40;

type AvatarProps = { name: string; icon?: undefined } | { icon: IconName; name?: undefined };

/** A disc with an icon or the first character of a name. */
export function Avatar({ name, icon }: AvatarProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.disc}>
      {icon ? (
        <Icon name={icon} color="primary" />
      ) : (
        <Text variant="section" color="primary" maxFontSizeMultiplier={1.3}>
          {Array.from(name)[0].toUpperCase()}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  disc: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primaryContainer,
  },
}));
