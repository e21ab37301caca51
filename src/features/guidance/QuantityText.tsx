import type { ReactElement } from 'react';

import type { Quantity } from '../../i18n/formatters';
import { hasArabicLetters } from '../../lib/bidi';
import { Text, type TextProps } from '../../ui';

type QuantityTextProps = { quantity: Quantity; variant: TextProps['variant']; unitVariant?: TextProps['variant'] };

/** A heavy figure with a subdued unit. */
export function QuantityText({ quantity, variant, unitVariant = variant }: QuantityTextProps): ReactElement {
  // A north letter follows its bearing on the right in every language.
  const writingDirection = hasArabicLetters(quantity.unit) ? 'rtl' : 'ltr';
  return (
    <Text variant={variant} style={{ writingDirection }}>
      {quantity.value}
      <Text variant={unitVariant} color="textSecondary">{` ${quantity.unit}`}</Text>
    </Text>
  );
}
