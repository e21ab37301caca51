import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getFormatLocale } from '../../lib/units/number';
import type { BackupSummary } from '../../store/backup/restoreBackup';
import { useAppStore } from '../../store/StoresContext';
import { spacing } from '../../theme';
import { Row, RowGroup, Text } from '../../ui';

const COUNTED_KINDS = ['waypoints', 'routes', 'tracks', 'photos'] as const;

/** A table of the record counts on this phone and in the backup. */
export function CountComparison({ counts }: Pick<BackupSummary, 'counts'>): ReactElement {
  const { t, i18n } = useTranslation(['backup', 'interchange']);
  const storedCounts = {
    waypoints: useAppStore('waypoints', (state) => state.waypoints.length),
    routes: useAppStore('routes', (state) => state.routes.length),
    tracks: useAppStore('tracks', (state) => state.tracks.length),
    photos: useAppStore('photos', (state) => state.photos.length),
  };
  return (
    <RowGroup>
      <Row style={styles.row}>
        <View style={styles.kind} />
        <Text variant="label" align="end" style={styles.count}>
          {t('onPhone')}
        </Text>
        <Text variant="label" align="end" style={styles.count}>
          {t('inBackup')}
        </Text>
      </Row>
      {COUNTED_KINDS.map((kind) => (
        <Row key={kind} style={styles.row}>
          <Text variant="row" style={styles.kind}>
            {t(`interchange:records.${kind}`)}
          </Text>
          <Text variant="row" color="textSecondary" align="end" style={styles.count}>
            {storedCounts[kind].toLocaleString(getFormatLocale(i18n.language))}
          </Text>
          <Text
            variant="rowTitle"
            color={counts[kind] < storedCounts[kind] ? 'warning' : 'text'}
            align="end"
            style={styles.count}
          >
            {counts[kind].toLocaleString(getFormatLocale(i18n.language))}
          </Text>
        </Row>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  kind: { flex: 4 },
  count: { flex: 3 },
});
