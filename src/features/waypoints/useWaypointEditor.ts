import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Waypoint } from '../../lib/waypoints';
import { useStores } from '../../store/StoresContext';
import { useSnackbar } from '../../ui';
import { usePhotoEditor, type PhotoEditor } from '../photos/usePhotoEditor';
import { useConfirmDiscard } from './useConfirmDiscard';
import { usePositionField, type PositionField } from './usePositionField';
import { useWaypointForm, type WaypointForm } from './useWaypointForm';

type WaypointEditor = {
  form: WaypointForm;
  positionField: PositionField;
  photoEditor: PhotoEditor;
  /** Closes the screen after a successful save. */
  saveWaypoint: () => Promise<void>;
};

/** Edits `waypoint`, or creates one in `folderId`. Leaving the screen with unsaved changes asks first. */
export function useWaypointEditor(waypoint: Waypoint | undefined, folderId?: string): WaypointEditor {
  const { t } = useTranslation('waypoints');
  const navigation = useNavigation();
  const { waypoints } = useStores();
  const showSnackbar = useSnackbar();
  const confirmDiscard = useConfirmDiscard();
  const form = useWaypointForm(waypoint ?? { folderId });
  const positionField = usePositionField(waypoint);
  const photoEditor = usePhotoEditor(waypoint?.id);
  const [isFinished, setIsFinished] = useState(false);
  const isEdited = form.isEdited || positionField.input.isEdited || photoEditor.isEdited;

  usePreventRemove(isEdited && !isFinished, async ({ data }) => {
    if (!form.isSaving && (await confirmDiscard())) navigation.dispatch(data.action);
  });

  // Runs after the render that lifts usePreventRemove.
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  async function saveWaypoint(): Promise<void> {
    if (waypoint && !isEdited) {
      setIsFinished(true);
      return;
    }
    if (!form.validate() || !positionField.values) {
      // The field with the error may be scrolled out of view.
      showSnackbar({ message: t('checkFields'), tone: 'error' });
      return;
    }

    const { createWaypoint, updateWaypoint } = waypoints.getState();
    const values = { ...form.values, ...positionField.values };
    const savedWaypoint = await form.save(() =>
      waypoint ? updateWaypoint(waypoint.id, values, photoEditor.changes) : createWaypoint(values, photoEditor.changes),
    );
    if (!savedWaypoint) return;
    showSnackbar({ message: t('savedNamed', { name: savedWaypoint.name }) });
    setIsFinished(true);
  }

  return { form, positionField, photoEditor, saveWaypoint };
}
