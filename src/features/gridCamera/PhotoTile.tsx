import type { ReactElement } from 'react';
import { Image, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { Photo } from '../../lib/waypoints';
import { useServices } from '../../services/ServicesContext';
import { createStyles, radii } from '../../theme';
import { Icon, NightTint, Touchable } from '../../ui';

type PhotoTileProps = { photo: Photo | undefined; label: string; onPress: () => void; style: StyleProp<ViewStyle> };

/** Shows an icon where there is no photo, or while it loads. */
export function PhotoTile({ photo, label, onPress, style }: PhotoTileProps): ReactElement {
  const styles = useStyles();
  const { files } = useServices();
  const icon = <Icon name="image-multiple-outline" color="textSecondary" />;
  return (
    <Touchable accessibilityLabel={label} onPress={onPress} style={[styles.tile, style]}>
      {photo ? (
        <NightTint style={styles.ground}>
          {icon}
          <Image
            source={{ uri: files.getDataUri(photo.filePath) }}
            resizeMethod="resize"
            style={StyleSheet.absoluteFill}
          />
        </NightTint>
      ) : (
        icon
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderRadius: radii.control,
    borderWidth: 1,
    overflow: 'hidden',
  },
  ground: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
  },
}));
