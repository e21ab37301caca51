import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Screen, TextField } from '../../ui';
import type { EditorForm } from './useEditorForm';

type EditorScreenProps = {
  title: string;
  editor: EditorForm<{ name: string }>;
  /** Absent for a record that is not stored yet. */
  onDelete?: () => void;
  children: ReactNode;
};

/** The frame of the datum and local grid editors: the name, the other fields, Save and Delete. */
export function EditorScreen({ title, editor, onDelete, children }: EditorScreenProps): ReactElement {
  const { t } = useTranslation('common');
  return (
    <Screen
      title={title}
      actions={onDelete && [{ icon: 'delete-outline', label: t('delete'), onPress: onDelete }]}
      footer={<Button label={t('save')} icon="check" isLoading={editor.isWriting} onPress={editor.save} />}
    >
      <TextField
        label={t('name')}
        value={editor.form.name}
        error={editor.getError('name')}
        autoCorrect={false}
        onChangeText={(name) => editor.updateForm({ name })}
      />
      {children}
    </Screen>
  );
}
