import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Button, ProgressBar, Row, Text } from '../../ui';

type TaskProgressProps = { label: string; fraction: number; onCancel: () => void };

export function TaskProgress({ label, fraction, onCancel }: TaskProgressProps): ReactElement {
  const { t } = useTranslation('common');
  return (
    <Row gap={spacing.lg}>
      <View style={styles.progress}>
        <Text variant="bodyStrong">{label}</Text>
        <ProgressBar fraction={fraction} label={label} />
      </View>
      <Button variant="tonal" label={t('cancel')} onPress={onCancel} />
    </Row>
  );
}

const styles = StyleSheet.create({ progress: { flex: 1, gap: spacing.sm } });
