import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/shallow';

import { GENERIC_SYMBOL_CODE } from '../../lib/symbols/catalog';
import { DEFAULT_LAYER_ID, findNameError, MAX_NOTE_LENGTH, type Waypoint } from '../../lib/waypoints';
import { useServices } from '../../services/ServicesContext';
import { useStores } from '../../store/StoresContext';
import { useDefaultWaypointName } from './useDefaultWaypointName';
import { useNameError } from './useNameError';
import { useReportedWrite } from './useReportedWrite';

export type WaypointFormValues = Pick<Waypoint, 'name' | 'symbolCode' | 'folderId' | 'layerId' | 'note'>;

export type WaypointForm = {
  values: WaypointFormValues;
  errors: { name?: string; note?: string };
  isEdited: boolean;
  isSubmitted: boolean;
  isSaving: boolean;
  changeValues: (changes: Partial<WaypointFormValues>) => void;
  /** Shows the errors of empty fields, and returns whether the values can be saved. */
  validate: () => boolean;
  /** Runs `write` at most once successfully. Resolves to undefined after a failure, which keeps the values. */
  save: (write: () => Promise<Waypoint>) => Promise<Waypoint | undefined>;
};

/** The fields that the new-waypoint sheet and the editor share. */
export function useWaypointForm(initial: Partial<WaypointFormValues>): WaypointForm {
  const { t } = useTranslation('waypoints');
  const { haptics } = useServices();
  const { layers } = useStores();
  const reportWrite = useReportedWrite();
  const getDefaultName = useDefaultWaypointName();
  const [initialValues] = useState<WaypointFormValues>(() => ({
    name: initial.name || getDefaultName(),
    symbolCode: initial.symbolCode ?? GENERIC_SYMBOL_CODE,
    folderId: initial.folderId ?? null,
    layerId: initial.layerId ?? DEFAULT_LAYER_ID,
    note: initial.note ?? '',
  }));
  const [values, setValues] = useState(initialValues);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isSaving, setIsSaving] = useState(false);
  // A second tap can arrive before `isSaving` has disabled the button.
  const isSavingRef = useRef(false);
  const nameError = useNameError(values.name, isSubmitted);
  const noteError = values.note.length > MAX_NOTE_LENGTH ? t('tooLong', { maximum: MAX_NOTE_LENGTH }) : undefined;

  function validate(): boolean {
    setIsSubmitted(true);
    return findNameError(values.name) === null && noteError === undefined;
  }

  /** A waypoint saved to a hidden layer would seem to be lost. */
  async function showLayer(): Promise<void> {
    const isHidden = layers.getState().layers.some((layer) => layer.id === values.layerId && !layer.isVisible);
    if (isHidden) await reportWrite(layers.getState().updateLayer(values.layerId, { isVisible: true }));
  }

  async function save(write: () => Promise<Waypoint>): Promise<Waypoint | undefined> {
    if (isSavingRef.current) return undefined;
    isSavingRef.current = true;
    setIsSaving(true);
    const pendingWrite = write();
    if (await reportWrite(pendingWrite)) {
      haptics.playTick();
      if (initial.layerId !== values.layerId) await showLayer();
      return pendingWrite;
    }
    isSavingRef.current = false;
    setIsSaving(false);
    return undefined;
  }

  return {
    values,
    errors: { name: nameError, note: noteError },
    isEdited: !shallow(values, initialValues),
    isSubmitted,
    isSaving,
    changeValues: (changes) => setValues((current) => ({ ...current, ...changes })),
    validate,
    save,
  };
}
