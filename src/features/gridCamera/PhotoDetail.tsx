import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { joinCaption } from '../../i18n/coordinateNames';
import { resolveFormatOptions } from '../../lib/coordinates';
import { formatDateTimeGroup } from '../../lib/time/dateTimeGroup';
import type { Photo } from '../../lib/waypoints';
import { useServices } from '../../services/ServicesContext';
import { Button, IconButton, Row, Screen, Text, TextScaleLimit } from '../../ui';
import { GridText, useCoordinateNames, useFormatOptions } from '../coordinates';
import { ZoomablePhoto } from '../photos/ZoomablePhoto';
import { useFormatters } from '../units/useFormatters';
import { usePhotoActions } from './usePhotoActions';

type PhotoDetailProps = { photo: Photo; onShowNewer?: () => void; onShowOlder?: () => void };

function PhotoCaption({ photo: { position, headingDeg, takenAt } }: { photo: Photo }): ReactElement {
  const { t } = useTranslation('gridCamera');
  const options = useFormatOptions();
  const { describeDatum } = useCoordinateNames();
  const { formatBearing } = useFormatters();
  return (
    <View style={styles.caption}>
      <Text variant="coordinateSmall">{formatDateTimeGroup(takenAt)}</Text>
      {position && <GridText size="row" position={position} options={options} />}
      <Text variant="caption" color="textSecondary" align="center">
        {position
          ? joinCaption(
              describeDatum(resolveFormatOptions(position, options)),
              headingDeg !== null && formatBearing(headingDeg, position).text,
            )
          : t('noPosition')}
      </Text>
    </View>
  );
}

export function PhotoDetail({ photo, onShowNewer, onShowOlder }: PhotoDetailProps): ReactElement {
  const { t } = useTranslation(['gridCamera', 'common']);
  const { files } = useServices();
  const { waypoint, openAttachMenu, sharePhoto, deletePhoto, photoSheets } = usePhotoActions(photo);
  const time = formatDateTimeGroup(photo.takenAt);

  const footer = (
    <TextScaleLimit max={1.3}>
      <Row>
        <IconButton
          icon="chevron-left"
          label={t('previous')}
          isDisabled={!onShowNewer}
          onPress={() => onShowNewer?.()}
        />
        <PhotoCaption photo={photo} />
        <IconButton icon="chevron-right" label={t('next')} isDisabled={!onShowOlder} onPress={() => onShowOlder?.()} />
      </Row>
      <Button
        variant={waypoint ? 'tonal' : 'primary'}
        icon={waypoint ? 'map-marker-check-outline' : 'paperclip'}
        label={waypoint ? t('attached', { name: waypoint.name }) : t('attach')}
        onPress={openAttachMenu}
      />
    </TextScaleLimit>
  );
  return (
    <Screen
      title={t('photos')}
      isScrollable={false}
      isPadded={false}
      actions={[
        { icon: 'share-variant-outline', label: t('common:share'), onPress: sharePhoto },
        { icon: 'delete-outline', label: t('common:delete'), onPress: deletePhoto },
      ]}
      footer={footer}
    >
      <ZoomablePhoto key={photo.id} uri={files.getDataUri(photo.filePath)} label={t('photo', { time })} />
      {photoSheets}
    </Screen>
  );
}

const styles = StyleSheet.create({ caption: { flex: 1, alignItems: 'center' } });
