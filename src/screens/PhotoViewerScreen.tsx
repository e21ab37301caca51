import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ZoomablePhoto } from '../features/photos/ZoomablePhoto';
import { useRouteParams } from '../navigation/useRouteParams';
import { IconButton, Row, Screen } from '../ui';

export function PhotoViewerScreen(): ReactElement {
  const { t } = useTranslation('waypoints');
  const { uris, initialIndex } = useRouteParams<'PhotoViewer'>();
  const [index, setIndex] = useState(initialIndex);
  const title = t('photo.position', { number: index + 1, total: uris.length });

  const footer = uris.length > 1 && (
    <Row style={styles.pager}>
      <IconButton
        variant="tonal"
        icon="chevron-left"
        label={t('photo.previous')}
        isDisabled={index === 0}
        onPress={() => setIndex(index - 1)}
      />
      <IconButton
        variant="tonal"
        icon="chevron-right"
        label={t('photo.next')}
        isDisabled={index === uris.length - 1}
        onPress={() => setIndex(index + 1)}
      />
    </Row>
  );
  return (
    <Screen title={title} isScrollable={false} isPadded={false} footer={footer}>
      <ZoomablePhoto key={uris[index]} uri={uris[index]} label={title} />
    </Screen>
  );
}

const styles = StyleSheet.create({ pager: { justifyContent: 'space-between' } });
