import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, radii, spacing } from '../../theme';
import { Card, Icon, Row, Text } from '../../ui';

export function Introduction(): ReactElement {
  const { t } = useTranslation('assistant');
  const styles = useStyles();
  return (
    <Card>
      <Row gap={spacing.lg}>
        <View style={styles.badge}>
          <Icon name="message-processing-outline" color="primary" />
        </View>
        <View style={styles.text}>
          <Text variant="section">{t('intro.title')}</Text>
          <Text variant="caption" color="textSecondary">
            {t('intro.message')}
          </Text>
        </View>
      </Row>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  badge: { padding: spacing.md, borderRadius: radii.pill, backgroundColor: colors.primaryContainer },
  text: { flex: 1, gap: spacing.xs },
}));
