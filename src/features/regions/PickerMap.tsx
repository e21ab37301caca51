import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_PART_COUNT } from '../../lib/regions/downloadPlan';
import { DOWNLOAD_LIMITS } from '../../lib/regions/tileServers';
import { useAppStore } from '../../store/StoresContext';
import { leftToRight, spacing, TOUCH_TARGET } from '../../theme';
import { IconButton, StatusPill } from '../../ui';
import { GoToSheet } from '../map/GoToSheet';
import type { MapController } from '../map/mapController';
import { OwnPositionOverlay } from '../map/OwnPositionOverlay';
import { TopoMap } from '../map/TopoMap';
import { useFormatters } from '../units/useFormatters';
import { RegionOutlines } from './RegionOutlines';
import { SelectionFrameView } from './SelectionFrameView';
import type { RegionSelection } from './useRegionSelection';

type PickerMapProps = { controller: MapController; selection: RegionSelection };

/** Shows a day's walk inside the initial frame. */
export const PICKER_ZOOM = 10.5;

function SelectionNotice({ selection: { plan, obstacle } }: Pick<PickerMapProps, 'selection'>): ReactElement {
  const { t } = useTranslation('regions');
  const { formatByteSize, formatNumber } = useFormatters();
  if (obstacle) {
    const label = obstacle === 'tooLarge' ? t('picker.tooLarge', { limit: MAX_PART_COUNT }) : t('failure.storageFull');
    return <StatusPill isFloating tone="error" icon="alert-circle-outline" label={label} />;
  }
  if (plan.parts.length > 1) {
    const tileCount = formatNumber(DOWNLOAD_LIMITS.tileCount, 0);
    const size = formatByteSize(DOWNLOAD_LIMITS.sizeBytes).text;
    return (
      <StatusPill isFloating tone="primary" icon="view-grid-outline" label={t('picker.parts', { tileCount, size })} />
    );
  }
  return <StatusPill isFloating icon="vector-square" label={t('picker.hint')} />;
}

/** The notice floats over the map: if it changed the map's height, it would change the area that it describes. */
export function PickerMap({ controller, selection }: PickerMapProps): ReactElement {
  const { t } = useTranslation('map');
  const regions = useAppStore('regions', (state) => state.regions);
  const readyRegions = useMemo(
    () => regions.filter(({ kind, state }) => kind === 'region' && state === 'ready'),
    [regions],
  );
  const [noticeHeight, setNoticeHeight] = useState(0);
  const [isGoToSheetOpen, setIsGoToSheetOpen] = useState(false);
  const { frame, mapSize, plan, moveFrameCorner } = selection;

  return (
    <View style={styles.map}>
      <TopoMap controller={controller} insets={{ top: noticeHeight, right: TOUCH_TARGET + spacing.md, bottom: 0 }}>
        <RegionOutlines id="ready-regions" areas={readyRegions} variant="track" />
        {plan.parts.length > 1 && <RegionOutlines id="parts" areas={plan.parts} variant="dashed" />}
        <OwnPositionOverlay />
      </TopoMap>
      <SelectionFrameView frame={frame} size={mapSize} onMoveCorner={moveFrameCorner} />
      <View
        aria-live="polite"
        style={styles.notice}
        onLayout={({ nativeEvent }) => setNoticeHeight(nativeEvent.layout.height)}
      >
        <SelectionNotice selection={selection} />
      </View>
      <View style={styles.controls}>
        <IconButton variant="floating" icon="plus" label={t('zoomIn')} onPress={() => controller.zoomBy(1)} />
        <IconButton variant="floating" icon="minus" label={t('zoomOut')} onPress={() => controller.zoomBy(-1)} />
        <IconButton
          variant="floating"
          icon="magnify"
          label={t('goTo.title')}
          onPress={() => setIsGoToSheetOpen(true)}
        />
      </View>
      {isGoToSheetOpen && (
        <GoToSheet
          onClose={() => setIsGoToSheetOpen(false)}
          onSubmit={({ position }) => controller.moveTo(position, PICKER_ZOOM)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { ...leftToRight, flex: 1, overflow: 'hidden' },
  notice: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    justifyContent: 'center',
    padding: spacing.sm,
    pointerEvents: 'none',
  },
  controls: { position: 'absolute', right: spacing.sm, bottom: spacing.md, gap: spacing.sm, pointerEvents: 'box-none' },
});
