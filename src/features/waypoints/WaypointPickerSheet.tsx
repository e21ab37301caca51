import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { resolveWaypoints, type Waypoint } from '../../lib/waypoints';
import { useAppStore } from '../../store/StoresContext';
import { spacing } from '../../theme';
import { Button, EmptyState, SearchField, Sheet, type SheetVisibilityProps } from '../../ui';
import { NoMatchState } from './NoMatchState';
import { useSortedWaypoints } from './useSortedWaypoints';
import { useWaypointSelection } from './useWaypointSelection';
import { WaypointListItem } from './WaypointListItem';

type WaypointPickerSheetProps = SheetVisibilityProps & {
  title?: string;
  isMultiple?: boolean;
  /** Receives one waypoint, or with `isMultiple` at least one, in the order they were tapped. */
  onPick: (waypoints: Waypoint[]) => void;
};

/** A sheet's content is not virtualised, so rows are added a page at a time. */
const PAGE_SIZE = 30;

export function WaypointPickerSheet(props: WaypointPickerSheetProps): ReactElement | null {
  return props.isVisible ? <OpenWaypointPicker {...props} /> : null;
}

function OpenWaypointPicker({ title, isMultiple = false, onPick, onClose }: WaypointPickerSheetProps): ReactElement {
  const { t } = useTranslation(['waypoints', 'common']);
  const [query, setQuery] = useState('');
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const waypointsById = useAppStore('waypoints', (state) => state.waypointsById);
  const matches = useSortedWaypoints(query);
  const { selectedIds, toggleWaypoint } = useWaypointSelection();
  const selectedWaypoints = resolveWaypoints(selectedIds ?? [], waypointsById);
  const hasWaypoints = waypointsById.size > 0;

  function pickWaypoints(waypoints: Waypoint[]): void {
    onClose();
    onPick(waypoints);
  }

  const footer = isMultiple && hasWaypoints && (
    <Button
      label={t('picker.confirm', { number: selectedWaypoints.length })}
      isDisabled={selectedWaypoints.length === 0}
      onPress={() => pickWaypoints(selectedWaypoints)}
    />
  );
  return (
    <Sheet
      isVisible
      isPadded={false}
      title={title ?? t(isMultiple ? 'picker.titleMultiple' : 'picker.title')}
      footer={footer}
      onClose={onClose}
    >
      {hasWaypoints ? (
        <View style={styles.search}>
          <SearchField value={query} onChangeText={setQuery} placeholder={t('list.search')} />
        </View>
      ) : (
        <EmptyState icon="map-marker-multiple" title={t('list.emptyTitle')} message={t('picker.emptyMessage')} />
      )}
      {hasWaypoints && matches.length === 0 && <NoMatchState query={query} onClear={() => setQuery('')} />}
      {matches.slice(0, rowCount).map((waypoint) => (
        <WaypointListItem
          key={waypoint.id}
          waypoint={waypoint}
          isChecked={isMultiple ? (selectedIds?.has(waypoint.id) ?? false) : undefined}
          onPress={isMultiple ? toggleWaypoint : () => pickWaypoints([waypoint])}
        />
      ))}
      {matches.length > rowCount && (
        <Button variant="text" label={t('picker.showMore')} onPress={() => setRowCount(rowCount + PAGE_SIZE)} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm } });
