import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Quantity } from '../../i18n/formatters';
import { spacing } from '../../theme';
import { Text } from '../../ui';
import { QuantityText } from './QuantityText';
import { useIsCompact } from './useIsCompact';

/** Labelled figures side by side inside a card. They wrap when they do not fit. */
export function FigureRow({ figures }: { figures: { label: string; quantity: Quantity }[] }): ReactElement {
  const variant = useIsCompact() ? 'readoutSmall' : 'readout';
  return (
    <View style={styles.row}>
      {figures.map(({ label, quantity }) => (
        <View key={label} accessible accessibilityLabel={`${label} ${quantity.text}`.trim()}>
          <Text variant="label">{label}</Text>
          <QuantityText quantity={quantity} variant={variant} unitVariant="caption" />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
});
