import type { ReactElement } from 'react';

import { createStyles, radii, spacing, TOUCH_TARGET, withOpacity } from '../theme';
import { Button } from './Button';
import type { Action } from './types';

/** Bottom padding that lets the last row of a list scroll clear of a floating button. */
export const FLOATING_BUTTON_CLEARANCE = 96;

/** The main action of a list screen. Pass it as the `floatingAction` of Screen, which positions it. */
export function FloatingButton(action: Action): ReactElement {
  return <Button {...action} style={useStyles().button} />;
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    minHeight: TOUCH_TARGET + spacing.sm,
    paddingHorizontal: spacing.xl - spacing.xs,
    borderRadius: radii.card,
    boxShadow: `0 4px 12px ${withOpacity(colors.shadow, 0.18)}`,
  },
}));
