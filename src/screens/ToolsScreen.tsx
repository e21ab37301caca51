import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppStore } from '../store/StoresContext';
import { createStyles, iconSizes, radii, spacing } from '../theme';
import { Card, Icon, Row, Screen, StatusPill, Text } from '../ui';

const TOOLS = [
  { route: 'SunAndMoon', key: 'astronomy', icon: 'theme-light-dark' },
  { route: 'DeadReckoning', key: 'deadReckoning', icon: 'shoe-print' },
  { route: 'GridCamera', key: 'gridCamera', icon: 'camera-marker-outline' },
  { route: 'Finder', key: 'finder', icon: 'binoculars' },
] as const;

const BADGE_SIZE = 56;

export function ToolsScreen(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation(['tools', 'astronomy', 'deadReckoning', 'gridCamera', 'finder']);
  const navigation = useNavigation();
  const isReckoning = useAppStore('reckoning', (state) => state.reckoning !== null);

  return (
    <Screen title={t('title')}>
      {TOOLS.map(({ route, key, icon }) => (
        <Card key={route} onPress={() => navigation.navigate(route)}>
          <Row gap={spacing.lg}>
            <View style={styles.badge}>
              <Icon name={icon} size={spacing.xxl} color="primary" />
            </View>
            <View style={styles.text}>
              <Text variant="rowTitle">{t(`${key}:title`)}</Text>
              <Text variant="caption" color="textSecondary">
                {t(`summary.${key}`)}
              </Text>
              {route === 'DeadReckoning' && isReckoning && <StatusPill tone="primary" label={t('inProgress')} />}
            </View>
            <Icon name="chevron-right" size={iconSizes.medium} color="textSecondary" />
          </Row>
        </Card>
      ))}
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryContainer,
    borderRadius: radii.card,
  },
  text: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
}));
