import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { type Action, Button } from '../../ui';

/** The actions of an empty state that asks for a place. The first is the primary one. */
export function PlaceSourceButtons({ actions }: { actions: readonly Action[] }): ReactElement {
  return (
    <View style={styles.buttons}>
      {actions.map((action, index) => (
        <Button key={action.label} variant={index === 0 ? 'primary' : 'tonal'} {...action} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ buttons: { width: '100%', maxWidth: 320, gap: spacing.sm, marginTop: spacing.lg } });
