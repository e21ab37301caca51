import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, radii, spacing } from '../theme';
import { Icon, Text, Touchable } from '../ui';
import { HOME_ROUTES } from './homeRoutes';

/** Five labels share the width, so they grow less than other text. */
const MAX_LABEL_SCALE = 1.15;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation('shell');
  const styles = useStyles();

  function selectTab(index: number): void {
    const route = state.routes[index];
    // The selected tab's stack returns to its first screen on this event.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (index !== state.index) navigation.navigate(route.name);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {HOME_ROUTES.map(({ name, icon }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={name}
            role="tab"
            accessibilityLabel={t(`tabs.${name}`)}
            aria-selected={isSelected}
            onPress={() => selectTab(index)}
            style={styles.tab}
          >
            <View collapsable={false} style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon name={icon} color={color} />
            </View>
            <Text
              variant="tab"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
              style={isSelected && styles.selectedLabel}
            >
              {t(`tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.outline, backgroundColor: colors.surface },
  tab: { flex: 1, alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
  indicator: { width: 56, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  selectedIndicator: { backgroundColor: colors.primaryContainer },
  selectedLabel: { fontWeight: '700' },
}));
