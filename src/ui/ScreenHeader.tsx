import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useContext, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing, type ColorName } from '../theme';
import { IconButton, type IconButtonProps } from './IconButton';
import { Text } from './Text';

export type ScreenHeaderProps = {
  title: string;
  /** Replaces the default of going back, which applies to any screen above the first of its stack. */
  onBack?: () => void;
  actions?: readonly IconButtonProps[];
  color?: ColorName;
};

function useDefaultBackAction(): (() => void) | undefined {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const state = navigation?.getState();
  const isPushed = state?.type === 'stack' && state.routes[0]?.key !== route?.key;
  return isPushed ? () => navigation?.goBack() : undefined;
}

export function ScreenHeader({ title, onBack, actions = [], color }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation('common');
  const defaultBackAction = useDefaultBackAction();
  const goBack = onBack ?? defaultBackAction;
  return (
    <View style={styles.header}>
      {goBack && <IconButton icon="arrow-left" label={t('back')} color={color} onPress={goBack} />}
      <Text
        role="heading"
        variant={goBack ? 'heading' : 'title'}
        color={color}
        numberOfLines={2}
        style={[styles.title, !goBack && styles.rootTitle]}
      >
        {title}
      </Text>
      {actions.map((action) => (
        <IconButton key={action.label} color={color} {...action} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 60, flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
  title: { flex: 1, marginHorizontal: spacing.xs },
  rootTitle: { marginHorizontal: spacing.md },
});
