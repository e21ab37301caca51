import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CREDITS } from '../features/about/credits';
import { RomerMark } from '../features/about/RomerMark';
import { useServices } from '../services/ServicesContext';
import { spacing } from '../theme';
import { Card, Divider, Icon, ListRow, Row, RowGroup, Screen, SectionHeader, Text } from '../ui';

export function AboutScreen(): ReactElement {
  const { t } = useTranslation('about');
  const navigation = useNavigation();
  const { system } = useServices();
  return (
    <Screen title={t('title')}>
      <Card style={styles.card}>
        <Row gap={spacing.lg}>
          <RomerMark />
          <View style={styles.text}>
            <Text variant="title">Romer</Text>
            <Text color="textSecondary">{t('version', { version: system.appVersion })}</Text>
          </View>
        </Row>
        <Divider />
        <Row gap={spacing.md}>
          <Icon name="shield-lock-outline" color="success" />
          <Text style={styles.text}>{t('privacy')}</Text>
        </Row>
      </Card>
      <RowGroup>
        <ListRow
          icon="scale-balance"
          title={t('licenses.title')}
          subtitle={t('licenses.summary')}
          hasChevron
          onPress={() => navigation.navigate('Licenses')}
        />
      </RowGroup>
      <SectionHeader title={t('creditsTitle')} />
      <RowGroup>
        {CREDITS.map(({ key, icon, notice }) => (
          <ListRow key={key} icon={icon} title={t(`credits.${key}`)} subtitle={notice} />
        ))}
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  text: { flex: 1 },
});
