import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RomerDrawing } from '../features/welcome/RomerDrawing';
import { spacing } from '../theme';
import { Button, ListRow, RowGroup, Screen, Text } from '../ui';

export function WelcomeScreen({ onStart }: { onStart: () => void }): ReactElement {
  const { t } = useTranslation('shell');
  return (
    <Screen footer={<Button label={t('welcome.start')} onPress={onStart} />}>
      <View style={styles.content}>
        <RomerDrawing />
        <View style={styles.heading}>
          <Text variant="title" role="heading">
            Romer
          </Text>
          <Text variant="section" color="textSecondary">
            {t('welcome.tagline')}
          </Text>
        </View>
        <RowGroup>
          <ListRow icon="crosshairs-gps" title={t('welcome.readTitle')} subtitle={t('welcome.readText')} />
          <ListRow icon="line-scan" title={t('welcome.scanTitle')} subtitle={t('welcome.scanText')} />
          <ListRow icon="shield-lock-outline" title={t('welcome.privateTitle')} subtitle={t('welcome.privateText')} />
        </RowGroup>
        <Text variant="caption" color="textSecondary" align="center">
          {t('welcome.caution')}
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl, paddingTop: spacing.lg },
  heading: { gap: spacing.xs },
});
