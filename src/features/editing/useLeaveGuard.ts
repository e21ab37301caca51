import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useConfirmDiscard } from '../waypoints/useConfirmDiscard';

type LeaveGuard = {
  /** Closes the screen without asking, as after a save. */
  closeScreen: (onClosed?: () => void) => void;
};

/** Asks before the user leaves an editor screen with unsaved changes, and keeps it open while they are being saved. */
export function useLeaveGuard({ isEdited, isSaving }: { isEdited: boolean; isSaving: boolean }): LeaveGuard {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const [closeRequest, setCloseRequest] = useState<{ onClosed?: () => void } | null>(null);

  usePreventRemove(isEdited && closeRequest === null, async ({ data }) => {
    if (!isSaving && (await confirmDiscard())) navigation.dispatch(data.action);
  });

  // Runs after the render that lifts usePreventRemove.
  useEffect(() => {
    if (closeRequest === null) return;
    navigation.goBack();
    closeRequest.onClosed?.();
  }, [closeRequest, navigation]);

  return { closeScreen: (onClosed) => setCloseRequest((request) => request ?? { onClosed }) };
}
