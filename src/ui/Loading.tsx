import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { spacing } from '../theme';
import { Button } from './Button';
import { Text } from './Text';

export function Loading({ label, onCancel }: { label?: string; onCancel?: () => void }): ReactElement {
  const { t } = useTranslation('common');
  const text = label ?? t('loading');
  return (
    <View style={styles.container}>
      <ActivityIndicator size={36} accessibilityLabel={text} />
      <Text color="textSecondary" align="center">
        {text}
      </Text>
      {onCancel && <Button variant="tonal" label={t('cancel')} onPress={onCancel} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg, padding: spacing.xl },
});
