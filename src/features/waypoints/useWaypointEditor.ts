import { useTranslation } from 'react-i18next';

import type { Waypoint } from '../../lib/waypoints';
import { useStores } from '../../store/StoresContext';
import { useSnackbar } from '../../ui';
import { useLeaveGuard } from '../editing/useLeaveGuard';
import { usePhotoEditor, type PhotoEditor } from '../photos/usePhotoEditor';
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
  const { waypoints } = useStores();
  const showSnackbar = useSnackbar();
  const form = useWaypointForm(waypoint ?? { folderId });
  const positionField = usePositionField(waypoint);
  const photoEditor = usePhotoEditor(waypoint?.id);
  const isEdited = form.isEdited || positionField.input.isEdited || photoEditor.isEdited;
  const { closeScreen } = useLeaveGuard({ isEdited, isSaving: form.isSaving });

  async function saveWaypoint(): Promise<void> {
    if (waypoint && !isEdited) {
      closeScreen();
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
    closeScreen();
  }

  return { form, positionField, photoEditor, saveWaypoint };
}
