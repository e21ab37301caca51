import type { ReactElement } from 'react';

import type { Quantity } from '../../i18n/formatters';
import { Text, type TextProps } from '../../ui';

type QuantityTextProps = { quantity: Quantity; variant: TextProps['variant']; unitVariant?: TextProps['variant'] };

/** A heavy figure with a subdued unit. */
export function QuantityText({ quantity, variant, unitVariant = variant }: QuantityTextProps): ReactElement {
  return (
    <Text variant={variant}>
      {quantity.value}
      <Text variant={unitVariant} color="textSecondary">{` ${quantity.unit}`}</Text>
    </Text>
  );
}
