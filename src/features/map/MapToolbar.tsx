import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, TOUCH_TARGET } from '../../theme';
import { Icon, Text, Touchable } from '../../ui';

const TOOLBAR_ITEMS = [
  { route: 'Waypoints', labelKey: 'toolbar.waypoints', icon: 'map-marker-multiple-outline' },
  { route: 'Routes', labelKey: 'toolbar.routes', icon: 'map-marker-path' },
  { route: 'Tracks', labelKey: 'toolbar.tracks', icon: 'record-circle-outline' },
  { route: 'Tools', labelKey: 'toolbar.tools', icon: 'toolbox-outline' },
] as const;

export function MapToolbar(): ReactElement {
  const { t } = useTranslation('map');
  const navigation = useNavigation();
  return (
    <View style={styles.toolbar}>
      {TOOLBAR_ITEMS.map(({ route, labelKey, icon }) => (
        <Touchable
          key={route}
          accessibilityLabel={t(labelKey)}
          onPress={() => navigation.navigate(route)}
          style={styles.item}
        >
          <Icon name={icon} />
          <Text variant="tab" align="center" numberOfLines={1} adjustsFontSizeToFit>
            {t(labelKey)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row' },
  item: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
});
