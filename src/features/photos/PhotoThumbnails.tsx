import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { createStyles, iconSizes, radii, spacing } from '../../theme';
import { Icon, NightTint, Row, Touchable } from '../../ui';

type PhotoThumbnailsProps = { uris: string[]; onRemove?: (uri: string) => void };

const THUMBNAIL_SIZE = 112;

/** A tap opens the photo viewer. */
export function PhotoThumbnails({ uris, onRemove }: PhotoThumbnailsProps): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation('waypoints');
  const navigation = useNavigation();
  if (uris.length === 0) return null;
  return (
    <Row isWrapping gap={spacing.sm}>
      {uris.map((uri, index) => (
        <View key={uri}>
          <Touchable
            accessibilityLabel={t('photo.position', { number: index + 1, total: uris.length })}
            onPress={() => navigation.navigate('PhotoViewer', { uris, initialIndex: index })}
            style={styles.thumbnail}
          >
            <NightTint style={styles.ground}>
              <Icon name="image-outline" color="textSecondary" />
              <Image source={{ uri }} resizeMethod="resize" style={StyleSheet.absoluteFill} />
            </NightTint>
          </Touchable>
          {onRemove && (
            <Touchable
              accessibilityLabel={t('photo.remove', { number: index + 1 })}
              onPress={() => onRemove(uri)}
              style={styles.removeButton}
            >
              <View style={styles.removeBadge}>
                <Icon name="close" size={iconSizes.small} />
              </View>
            </Touchable>
          )}
        </View>
      ))}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderColor: colors.outline,
    borderRadius: radii.control,
    borderWidth: 1,
    overflow: 'hidden',
  },
  ground: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.surface },
  removeButton: { position: 'absolute', top: 0, end: 0, padding: spacing.md, borderRadius: radii.pill },
  removeBadge: { padding: spacing.xs, backgroundColor: colors.surface, borderRadius: radii.pill },
}));
