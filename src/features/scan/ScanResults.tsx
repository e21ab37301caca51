import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { isSelectable, lockRow, markRowsSaved, replaceReading, setRowsSelected } from '../../lib/scanReview/editRows';
import { findOverviewCaptureIndex, locateRow } from '../../lib/scanReview/locateRows';
import { isValidRow, type ValidScanRow } from '../../lib/scanReview/scanRow';
import { confirmReading } from '../../lib/scanReview/scannedCoordinate';
import type { ScanMode } from '../../navigation/routes/scanRoutes';
import { spacing } from '../../theme';
import { Button, Chip, Row, StatusPill, Text } from '../../ui';
import { DatumChip } from '../coordinates';
import { CoordinateSheet } from './CoordinateSheet';
import { CAPTURES_PER_SCAN, type ScanProgress } from './createScanSession';
import { RowCrop } from './RowCrop';
import { SaveWaypointsSheet } from './SaveWaypointsSheet';
import { ScanActions } from './ScanActions';
import { ScanPanel } from './ScanPanel';
import { ScanRowCard } from './ScanRowCard';
import { ScanStage } from './ScanStage';
import { type ListedRow, useListedRows } from './useListedRows';
import type { ScanExits } from './useScanExits';
import type { ScanReview } from './useScanReview';

type ScanResultsProps = {
  mode: ScanMode;
  progress: ScanProgress;
  review: ScanReview;
  exits: ScanExits;
  headerHeight: number;
  onRestart: () => void;
};

/** The photo with its boxes, above the list in which the user checks and confirms each coordinate. */
export function ScanResults({
  mode,
  progress,
  review,
  exits,
  headerHeight,
  onRestart,
}: ScanResultsProps): ReactElement {
  const { t } = useTranslation(['scan', 'waypoints']);
  const listRef = useRef<FlatList<ListedRow>>(null);
  const [editedRowId, setEditedRowId] = useState<number | null>(null);
  const [isSaving, setIsSaving] = useState(false);
  const { captures } = progress;
  const { rows, datum, updateRows } = review;
  const listedRows = useListedRows(rows);
  const validRows = rows.filter(isValidRow);
  const selectableIds = rows.filter(isSelectable).map((row) => row.id);
  const selectedRows = validRows.filter((row) => row.isSelected);
  const selectedCoordinates = selectedRows.map((row) => confirmReading(row.reading, datum, row.label));
  const editedRow = listedRows.find(({ row }) => row.id === editedRowId);

  function selectRow(id: number, isSelected: boolean): void {
    const deselectedIds = mode === 'pickOne' ? selectableIds : [];
    updateRows((current) => setRowsSelected(setRowsSelected(current, deselectedIds, false), [id], isSelected));
  }

  function editRow(id: number): void {
    updateRows((current) => lockRow(current, id));
    setEditedRowId(id);
  }

  function handlePressBox(id: number): void {
    selectRow(id, true);
    listRef.current?.scrollToIndex({ index: rows.findIndex((row) => row.id === id) });
  }

  function handleSaved(savedRows: ValidScanRow[]): void {
    setIsSaving(false);
    const savedIds = savedRows.map((row) => row.id);
    updateRows((current) => markRowsSaved(current, savedIds));
    if (rows.every((row) => row.isSaved || savedIds.includes(row.id))) exits.close();
  }

  const captureIndex = findOverviewCaptureIndex(rows, captures.length);
  const rowBoxes = listedRows.flatMap(({ row, tone }) =>
    locateRow(row, captureIndex, captures[captureIndex]?.lines ?? []).map((box) => ({
      rowId: row.id,
      box,
      tone,
      isSelected: row.isSelected,
    })),
  );
  const isRefining = progress.status === 'running' && captures.length < CAPTURES_PER_SCAN;
  const canShowOnMap = mode === 'standalone' && selectedRows.length === 1 && !review.proposedDatum;
  const isAllSelected = selectedRows.length === selectableIds.length;

  return (
    <>
      <ScanStage
        headerHeight={headerHeight}
        image={captures[captureIndex]?.image ?? null}
        rowBoxes={rowBoxes}
        onPressRow={handlePressBox}
        controls={
          <>
            <DatumChip value={datum} position={validRows[0]?.reading.position ?? null} onChange={review.setDatum} />
            {isRefining && (
              <StatusPill
                isFloating
                icon="camera-burst"
                label={
                  progress.isTakingPhotos
                    ? t('holdStill')
                    : t('refining', { number: captures.length + 1, total: CAPTURES_PER_SCAN })
                }
              />
            )}
            {!isRefining && canShowOnMap && (
              <Chip
                icon="map-outline"
                label={t('waypoints:showOnMap')}
                onPress={() => exits.showOnMap(selectedCoordinates[0])}
              />
            )}
          </>
        }
      />
      <ScanPanel
        title={validRows.length > 0 ? t('found', { count: validRows.length }) : t('toCorrect', { count: rows.length })}
        trailing={
          <Button variant="text" isCompact label={t('scanAgain')} onPress={onRestart} style={styles.headerButton} />
        }
        footer={
          <ScanActions
            mode={mode}
            review={review}
            selectedRows={selectedRows}
            onUse={() => exits.confirm(selectedCoordinates)}
            onSave={() => setIsSaving(true)}
          />
        }
      >
        <FlatList
          ref={listRef}
          data={listedRows}
          keyExtractor={({ row }) => String(row.id)}
          // Each mounted row holds the decoded photo.
          initialNumToRender={4}
          windowSize={3}
          onScrollToIndexFailed={({ index, averageItemLength }) =>
            listRef.current?.scrollToOffset({ offset: index * averageItemLength })
          }
          style={styles.list}
          contentContainerStyle={styles.listContent}
          renderItem={({ item }) => (
            <ScanRowCard
              {...item}
              captures={captures}
              datum={datum}
              onSelect={(isSelected) => selectRow(item.row.id, isSelected)}
              onEdit={() => editRow(item.row.id)}
              onChooseReading={(reading) => updateRows((current) => replaceReading(current, item.row.id, reading))}
            />
          )}
          ListFooterComponent={
            mode !== 'pickOne' && selectableIds.length > 1 ? (
              <Row style={styles.selectionRow}>
                <Text variant="caption" color="textSecondary">
                  {t('selectHint')}
                </Text>
                <Button
                  variant="text"
                  isCompact
                  label={t(isAllSelected ? 'selectNone' : 'selectAll')}
                  onPress={() => updateRows((current) => setRowsSelected(current, selectableIds, !isAllSelected))}
                />
              </Row>
            ) : null
          }
        />
      </ScanPanel>
      {editedRow && (
        <CoordinateSheet
          title={t('edit', { name: editedRow.name })}
          submitLabel={t('apply')}
          initialText={editedRow.row.text}
          datum={datum}
          photo={<RowCrop row={editedRow.row} name={editedRow.name} captures={captures} />}
          onClose={() => setEditedRowId(null)}
          onSubmit={(reading, readingDatum) => {
            if (readingDatum.id !== datum.id) review.setDatum(readingDatum);
            updateRows((current) => replaceReading(current, editedRow.row.id, reading));
            selectRow(editedRow.row.id, true);
          }}
        />
      )}
      {isSaving && (
        <SaveWaypointsSheet
          rows={selectedRows}
          onClose={() => setIsSaving(false)}
          onSaved={handleSaved}
          onShowOnMap={exits.showOnMap}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  headerButton: { maxWidth: '45%' },
  list: { flexGrow: 0 },
  listContent: { gap: spacing.sm, paddingHorizontal: spacing.md },
  selectionRow: { justifyContent: 'space-between', paddingStart: spacing.xs },
});
