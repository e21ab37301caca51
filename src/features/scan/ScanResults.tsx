import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import type { CoordinateReading } from '../../lib/coordinates';
import { isSelectable, lockRow, markRowsSaved, replaceReading, setRowsSelected } from '../../lib/scanReview/editRows';
import { findOverviewCaptureIndex, locateRow } from '../../lib/scanReview/locateRows';
import { isValidRow, type ValidScanRow } from '../../lib/scanReview/scanRow';
import { confirmReading } from '../../lib/scanReview/scannedCoordinate';
import type { ScanMode } from '../../navigation/routes/scanRoutes';
import { spacing } from '../../theme';
import { Banner, Button, IconButton } from '../../ui';
import { CoordinateSheet } from './CoordinateSheet';
import type { ScanProgress } from './createScanSession';
import { PhotoControls } from './PhotoControls';
import { RowCrop } from './RowCrop';
import { SaveWaypointsSheet } from './SaveWaypointsSheet';
import { ScanActions } from './ScanActions';
import { ScanPanel } from './ScanPanel';
import { ScanRowCard } from './ScanRowCard';
import { ScanStage } from './ScanStage';
import { SelectionHint } from './SelectionHint';
import { useIsCompact } from './useIsCompact';
import { type ListedRow, useListedRows } from './useListedRows';
import { useRowScrolling } from './useRowScrolling';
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
  const { t } = useTranslation('scan');
  const isCompact = useIsCompact();
  const { listRef, scrollToIndex, handleScrollToIndexFailed } = useRowScrolling<ListedRow>(review.rows.length);
  const [editedRowId, setEditedRowId] = useState<number | null>(null);
  const [isSaving, setIsSaving] = useState(false);
  const { captures } = progress;
  const { rows, datum, proposedDatum, updateRows } = review;
  const listedRows = useListedRows(rows);
  const validRows = rows.filter(isValidRow);
  const invalidCount = rows.length - validRows.length;
  const selectableIds = rows.filter(isSelectable).map((row) => row.id);
  const selectedRows = validRows.filter((row) => row.isSelected);
  const selectedCoordinates = selectedRows.map((row) => confirmReading(row.reading, datum, row.label));
  const editedRow = listedRows.find(({ row }) => row.id === editedRowId);

  function selectRow(id: number, isSelected: boolean): void {
    const deselectedIds = mode === 'pickOne' ? selectableIds : [];
    updateRows((current) => setRowsSelected(setRowsSelected(current, deselectedIds, false), [id], isSelected));
  }

  function chooseReading(id: number, reading: CoordinateReading): void {
    updateRows((current) => replaceReading(current, id, reading));
    selectRow(id, true);
  }

  function editRow(id: number): void {
    updateRows((current) => lockRow(current, id));
    setEditedRowId(id);
  }

  function handlePressBox(id: number): void {
    selectRow(id, true);
    scrollToIndex(rows.findIndex((row) => row.id === id));
  }

  function handleSaved(savedRows: ValidScanRow[]): void {
    setIsSaving(false);
    const savedIds = savedRows.map((row) => row.id);
    updateRows((current) => markRowsSaved(current, savedIds));
    if (rows.every((row) => row.isSaved || savedIds.includes(row.id))) exits.close();
  }

  const captureIndex = findOverviewCaptureIndex(rows, captures.length);
  const rowBoxes = listedRows.flatMap(({ row, tone }) =>
    locateRow(row, captureIndex, captures[captureIndex].lines).map((box) => ({
      rowId: row.id,
      box,
      tone,
      isSelected: row.isSelected,
    })),
  );

  const canShowOnMap = mode === 'standalone' && selectedRows.length === 1 && !proposedDatum;

  return (
    <>
      <ScanStage
        headerHeight={headerHeight}
        image={captures[captureIndex].image}
        rowBoxes={rowBoxes}
        onPressRow={handlePressBox}
        controls={
          <PhotoControls
            progress={progress}
            review={review}
            onShowOnMap={canShowOnMap ? () => exits.showOnMap(selectedCoordinates[0]) : undefined}
          />
        }
      />
      <ScanPanel
        title={t('found', { count: rows.length })}
        subtitle={invalidCount > 0 ? t('toCorrect', { count: invalidCount }) : undefined}
        trailing={
          isCompact ? (
            <IconButton icon="camera-retake-outline" color="primary" label={t('scanAgain')} onPress={onRestart} />
          ) : (
            <Button variant="text" isCompact label={t('scanAgain')} onPress={onRestart} style={styles.headerButton} />
          )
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
          // Each row that mounts crops the photo.
          initialNumToRender={4}
          windowSize={3}
          onScrollToIndexFailed={handleScrollToIndexFailed}
          style={styles.list}
          contentContainerStyle={styles.listContent}
          renderItem={({ item }) => (
            <ScanRowCard
              {...item}
              captures={captures}
              datum={datum}
              referenceAgeMs={review.referenceAgeMs}
              onSelect={(isSelected) => selectRow(item.row.id, isSelected)}
              onEdit={() => editRow(item.row.id)}
              onChooseReading={(reading) => chooseReading(item.row.id, reading)}
            />
          )}
          ListHeaderComponent={
            proposedDatum && <Banner tone="warning" message={t('datum.question', { datum: proposedDatum.name })} />
          }
          ListFooterComponent={<SelectionHint review={review} canSelectAll={mode !== 'pickOne'} />}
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
            chooseReading(editedRow.row.id, reading);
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
});
