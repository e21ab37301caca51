import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { FieldError, FormResult } from '../../lib/referenceSystems';
import { MAX_NAME_LENGTH } from '../../lib/waypoints';
import { useServices } from '../../services/ServicesContext';
import { useConfirm, useSnackbar } from '../../ui';
import { useLeaveGuard } from '../editing/useLeaveGuard';

type EditorOptions<Form, Draft> = {
  initialForm: Form;
  readForm: (form: Form) => FormResult<Form, Draft>;
  /** Resolves to the id of the record. */
  saveDraft: (draft: Draft) => Promise<string>;
  /** Makes the saved record the user's current datum or format. */
  selectRecord: (id: string) => void;
};

type Deletion = { name: string; consequences: string[]; deleteRecord: () => Promise<void> };

export type EditorForm<Form> = {
  form: Form;
  updateForm: (changes: Partial<Form>) => void;
  /** Errors show from the first attempt to save. */
  getError: (field: keyof Form) => string | undefined;
  isWriting: boolean;
  save: () => Promise<void>;
  confirmDeletion: (deletion: Deletion) => Promise<void>;
};

/** The state of the datum and local grid editors. It closes the screen after a write, and asks before losing edits. */
export function useEditorForm<Form extends { name: string }, Draft>(
  options: EditorOptions<Form, Draft>,
): EditorForm<Form> {
  const { t } = useTranslation(['settings', 'common']);
  const { haptics } = useServices();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const [initialForm] = useState(options.initialForm);
  const [form, setForm] = useState(initialForm);
  const [status, setStatus] = useState<'editing' | 'refused' | 'writing'>('editing');
  const { draft, errors } = options.readForm(form);

  const isEdited = JSON.stringify(form) !== JSON.stringify(initialForm);
  const { closeScreen } = useLeaveGuard({ isEdited, isSaving: status === 'writing' });

  function describeError(error: FieldError): string {
    if (error.code === 'nameRequired') return t('common:nameRequired');
    if (error.code === 'nameTooLong') return t('errors.nameTooLong', { maximum: MAX_NAME_LENGTH });
    return error.code === 'outOfRange' ? t('errors.outOfRange', error.range) : t(`errors.${error.code}`);
  }

  async function runWrite(write: () => Promise<void>, failureMessage: string): Promise<void> {
    setStatus('writing');
    try {
      await write();
      closeScreen();
    } catch {
      setStatus('editing');
      showSnackbar({ message: failureMessage, tone: 'error' });
    }
  }

  async function save(): Promise<void> {
    if (draft === null) {
      setStatus('refused');
      showSnackbar({ message: t('errors.checkFields'), tone: 'error' });
      return;
    }
    await runWrite(async () => {
      const id = await options.saveDraft(draft);
      haptics.playTick();
      showSnackbar({
        message: t('itemSaved', { name: form.name.trim() }),
        action: { label: t('use'), onPress: () => options.selectRecord(id) },
      });
    }, t('common:saveFailed'));
  }

  async function confirmDeletion({ name, consequences, deleteRecord }: Deletion): Promise<void> {
    const isConfirmed = await confirm({
      title: t('deleteTitle', { name }),
      message: consequences.join('\n\n') || undefined,
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await runWrite(async () => {
      await deleteRecord();
      showSnackbar({ message: t('itemDeleted', { name }) });
    }, t('common:actionFailed'));
  }

  return {
    form,
    updateForm: (changes) => setForm((currentForm) => ({ ...currentForm, ...changes })),
    getError: (field) => {
      const error = errors[field];
      return status === 'refused' && error ? describeError(error) : undefined;
    },
    isWriting: status === 'writing',
    save,
    confirmDeletion,
  };
}
