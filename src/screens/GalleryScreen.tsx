import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PhotoTile } from '../features/gridCamera/PhotoTile';
import { useGalleryPhotos } from '../features/gridCamera/useGalleryPhotos';
import { formatDateTimeGroup } from '../lib/time/dateTimeGroup';
import type { Photo } from '../lib/waypoints';
import { useAppStore } from '../store/StoresContext';
import { iconSizes, spacing } from '../theme';
import { EmptyState, Icon, Row, Screen, Text } from '../ui';

function GalleryItem({ photo }: { photo: Photo }): ReactElement {
  const { t } = useTranslation('gridCamera');
  const navigation = useNavigation();
  const waypointName = useAppStore('waypoints', (state) => state.waypointsById.get(photo.waypointId ?? '')?.name);
  const time = formatDateTimeGroup(photo.takenAt);
  return (
    <View style={styles.item}>
      <PhotoTile
        photo={photo}
        label={t('photo', { time })}
        onPress={() => navigation.navigate('PhotoDetail', { photoId: photo.id })}
        style={styles.tile}
      />
      <Text variant="coordinateSmall" maxFontSizeMultiplier={1.3}>
        {time}
      </Text>
      {waypointName && (
        <Row gap={2}>
          <Icon name="map-marker-outline" size={iconSizes.small} color="primary" />
          <Text variant="captionStrong" color="primary" numberOfLines={1} style={styles.name}>
            {waypointName}
          </Text>
        </Row>
      )}
    </View>
  );
}

export function GalleryScreen(): ReactElement {
  const { t } = useTranslation('gridCamera');
  const navigation = useNavigation();
  const photos = useGalleryPhotos();
  return (
    <Screen title={t('photos')} isScrollable={photos.length === 0} isPadded={false}>
      {photos.length === 0 ? (
        <EmptyState
          icon="image-multiple-outline"
          title={t('empty.title')}
          message={t('empty.message')}
          action={{ icon: 'camera-outline', label: t('title'), onPress: navigation.goBack }}
        />
      ) : (
        <FlashList
          data={photos}
          numColumns={2}
          keyExtractor={(photo) => photo.id}
          renderItem={({ item }) => <GalleryItem photo={item} />}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.md, paddingBottom: spacing.lg },
  item: { gap: 2, paddingHorizontal: spacing.xs, paddingBottom: spacing.md },
  tile: { aspectRatio: 3 / 4, marginBottom: spacing.xs },
  name: { flexShrink: 1 },
});
