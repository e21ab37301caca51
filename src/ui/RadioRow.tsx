import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { RowContent, rowStyles, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

type RadioRowProps = Omit<RowContentProps, 'color'> & { isSelected: boolean; onPress: () => void };

export function RadioRow({ isSelected, onPress, ...contentProps }: RadioRowProps): ReactElement {
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress} style={rowStyles.row}>
      <RowContent {...contentProps} color={isSelected ? 'primary' : undefined} />
      <Icon name={isSelected ? 'radiobox-marked' : 'radiobox-blank'} color={isSelected ? 'primary' : 'textSecondary'} />
    </Touchable>
  );
}
