import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { hasPosition } from '../../lib/location/locationStatus';
import { spacing, TOUCH_TARGET } from '../../theme';
import { IconButton } from '../../ui';
import { useLocationStatus } from '../location/useLocation';
import { useLocationAction } from '../location/useLocationAction';
import { GoToSheet } from './GoToSheet';
import type { MapController } from './mapController';
import type { MapFocusControl } from './useMapFocus';

type MapControlsProps = { controller: MapController; focusControl: MapFocusControl; availableHeight: number };

export const MAP_CONTROLS_WIDTH = TOUCH_TARGET + spacing.md;

const BUTTON_PITCH = TOUCH_TARGET + spacing.sm;
/** Five buttons, with as much again left free so that the map stays dominant. */
const MIN_HEIGHT_FOR_ZOOM_BUTTONS = 8 * BUTTON_PITCH;

export function MapControls({ controller, focusControl, availableHeight }: MapControlsProps): ReactElement {
  const { t } = useTranslation('map');
  const navigation = useNavigation();
  const isLocated = hasPosition(useLocationStatus());
  const locationAction = useLocationAction();
  const [isGoToSheetOpen, setIsGoToSheetOpen] = useState(false);
  const isFollowing = isLocated && focusControl.focus === 'user';

  function followUser(): void {
    focusControl.followUser();
    if (!isLocated) locationAction?.run();
  }

  return (
    <View style={styles.column}>
      {availableHeight >= MIN_HEIGHT_FOR_ZOOM_BUTTONS && (
        <>
          <IconButton variant="floating" icon="plus" label={t('zoomIn')} onPress={() => controller.zoomBy(1)} />
          <IconButton
            variant="floating"
            icon="minus"
            label={t('zoomOut')}
            onPress={() => controller.zoomBy(-1)}
            style={styles.groupEnd}
          />
        </>
      )}
      <IconButton variant="floating" icon="magnify" label={t('goTo.title')} onPress={() => setIsGoToSheetOpen(true)} />
      <IconButton variant="floating" icon="line-scan" label={t('scan')} onPress={() => navigation.navigate('Scan')} />
      <IconButton
        variant="floating"
        icon={isFollowing ? 'crosshairs-gps' : 'crosshairs'}
        label={t('follow')}
        isSelected={isFollowing}
        onPress={followUser}
      />
      {isGoToSheetOpen && <GoToSheet onClose={() => setIsGoToSheetOpen(false)} onSubmit={focusControl.showPin} />}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.sm, pointerEvents: 'box-none' },
  groupEnd: { marginBottom: spacing.sm },
});
