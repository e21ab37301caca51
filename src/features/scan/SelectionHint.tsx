import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { isSelectable, setRowsSelected } from '../../lib/scanReview/editRows';
import { spacing } from '../../theme';
import { Button, Row, Text } from '../../ui';
import type { ScanReview } from './useScanReview';

/** Ends the list, so that "Select all" is reached only by scrolling past every row. */
export function SelectionHint({
  review,
  canSelectAll,
}: {
  review: ScanReview;
  canSelectAll: boolean;
}): ReactElement | null {
  const { t } = useTranslation('scan');
  const selectableRows = review.rows.filter(isSelectable);
  const isAllSelected = selectableRows.every((row) => row.isSelected);
  const ids = selectableRows.map((row) => row.id);
  if (ids.length === 0) return null;

  return (
    <Row style={styles.row}>
      <Text variant="caption" color="textSecondary">
        {t('selectHint')}
      </Text>
      {canSelectAll && ids.length > 1 && (
        <Button
          variant="text"
          isCompact
          label={t(isAllSelected ? 'selectNone' : 'selectAll')}
          onPress={() => review.updateRows((rows) => setRowsSelected(rows, ids, !isAllSelected))}
          style={styles.button}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between', paddingStart: spacing.xs },
  button: { maxWidth: '50%' },
});
