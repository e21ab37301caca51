import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoDetail } from '../features/gridCamera/PhotoDetail';
import { useGalleryPhotos } from '../features/gridCamera/useGalleryPhotos';
import { useRouteParams } from '../navigation/useRouteParams';
import { EmptyState, Screen } from '../ui';

export function PhotoDetailScreen(): ReactElement {
  const { t } = useTranslation('gridCamera');
  const photos = useGalleryPhotos();
  const [photoId, setPhotoId] = useState(useRouteParams<'PhotoDetail'>().photoId);
  const index = photos.findIndex((photo) => photo.id === photoId);

  if (index === -1) {
    return (
      <Screen title={t('photos')}>
        <EmptyState icon="image-off-outline" title={t('missing')} />
      </Screen>
    );
  }
  return (
    <PhotoDetail
      photo={photos[index]}
      onShowNewer={index > 0 ? () => setPhotoId(photos[index - 1].id) : undefined}
      onShowOlder={index < photos.length - 1 ? () => setPhotoId(photos[index + 1].id) : undefined}
    />
  );
}
