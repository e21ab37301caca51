import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CoordinateReading } from '../../lib/coordinates';
import type { Datum } from '../../lib/geodesy';
import { isSelectable } from '../../lib/scanReview/editRows';
import { getDoubtfulMarks } from '../../lib/scanReview/rowStatus';
import { isValidRow } from '../../lib/scanReview/scanRow';
import { createStyles, iconSizes, leftToRight, spacing, TOUCH_TARGET } from '../../theme';
import { Card, Checkbox, IconButton, Row, StatusPill, Text } from '../../ui';
import { useParseErrorMessage } from '../coordinateInput';
import { AlternativeButton } from './AlternativeButton';
import type { Capture } from './createScanSession';
import { MarkedText } from './MarkedText';
import { RowCrop } from './RowCrop';
import { RowNotes } from './RowNotes';
import type { ListedRow } from './useListedRows';

type ScanRowCardProps = ListedRow & {
  captures: Capture[];
  datum: Datum;
  referenceAgeMs: number | null;
  onSelect: (isSelected: boolean) => void;
  onEdit: () => void;
  onChooseReading: (reading: CoordinateReading) => void;
};

export function ScanRowCard({
  row,
  name,
  flags,
  status,
  tone,
  captures,
  datum,
  referenceAgeMs,
  onSelect,
  onEdit,
  onChooseReading,
}: ScanRowCardProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('scan');
  const getErrorMessage = useParseErrorMessage();

  return (
    <Card isPadded={false} tone={row.isSelected ? 'primary' : 'neutral'} style={styles.card}>
      <Row isWrapping gap={0} style={styles.heading}>
        {isSelectable(row) ? (
          <Checkbox label={name} isChecked={row.isSelected} onChange={onSelect} style={styles.name} />
        ) : (
          <Text variant="rowTitle" style={styles.name}>
            {name}
          </Text>
        )}
        <View style={styles.status}>
          <StatusPill label={t(`status.${status}`, { count: getDoubtfulMarks(row).length })} tone={tone} />
        </View>
      </Row>
      <RowCrop row={row} name={name} captures={captures} />
      <Row gap={0} style={styles.reading}>
        <MarkedText text={row.text} marks={row.marks} />
        {!row.isSaved && (
          <IconButton
            icon="pencil-outline"
            size={iconSizes.medium}
            color={row.error ? 'error' : 'textSecondary'}
            label={t('edit', { name })}
            onPress={onEdit}
          />
        )}
      </Row>
      {isValidRow(row) && <RowNotes row={row} flags={flags} datum={datum} referenceAgeMs={referenceAgeMs} />}
      {row.error && (
        <Text variant="captionStrong" color="error">
          {getErrorMessage(row.error)}
        </Text>
      )}
      {!row.isSaved &&
        row.alternatives.map((reading) => (
          <AlternativeButton
            key={reading.text}
            reading={reading}
            currentText={row.text}
            onPress={() => onChooseReading(reading)}
          />
        ))}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { paddingHorizontal: spacing.md, paddingBottom: spacing.md, backgroundColor: colors.background },
  heading: { minHeight: TOUCH_TARGET, alignContent: 'center' },
  name: { flexGrow: 1, paddingEnd: spacing.sm },
  status: { flexShrink: 1, paddingVertical: spacing.xs },
  // The edit button's touch area is taller and wider than its icon, so it may overlap the card's padding.
  reading: {
    ...leftToRight,
    justifyContent: 'space-between',
    minHeight: TOUCH_TARGET,
    marginEnd: -spacing.md,
    marginVertical: -spacing.xs,
  },
}));
