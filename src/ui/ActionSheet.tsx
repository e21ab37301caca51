import type { ReactElement } from 'react';

import { spacing } from '../theme';
import { ListRow } from './ListRow';
import { Sheet, type SheetVisibilityProps } from './Sheet';
import { Text } from './Text';
import type { Action } from './types';

export type SheetAction = Action & { description?: string; isDestructive?: boolean; isDisabled?: boolean };

type ActionSheetProps = SheetVisibilityProps & { title?: string; message?: string; actions: readonly SheetAction[] };

export function ActionSheet({ message, actions, ...sheetProps }: ActionSheetProps): ReactElement {
  function runAction(action: SheetAction): void {
    sheetProps.onClose();
    action.onPress();
  }

  return (
    <Sheet isPadded={false} {...sheetProps}>
      {message ? (
        <Text color="textSecondary" style={{ paddingHorizontal: spacing.lg, paddingBottom: spacing.sm }}>
          {message}
        </Text>
      ) : null}
      {actions.map((action, index) => (
        <ListRow
          key={index}
          title={action.label}
          subtitle={action.description}
          icon={action.icon}
          isDestructive={action.isDestructive}
          isDisabled={action.isDisabled}
          onPress={() => runAction(action)}
        />
      ))}
    </Sheet>
  );
}
