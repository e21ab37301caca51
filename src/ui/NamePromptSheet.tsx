import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { useConfirm } from './ConfirmProvider';
import { Sheet, type SheetVisibilityProps } from './Sheet';
import { TextField } from './TextField';

type NamePromptSheetProps = SheetVisibilityProps & {
  title: string;
  label?: string;
  initialName?: string;
  submitLabel?: string;
  maxLength?: number;
  /** Receives the trimmed name. If it rejects, the sheet stays open and shows an error. */
  onSubmit: (name: string) => unknown;
};

export function NamePromptSheet(props: NamePromptSheetProps): ReactElement | null {
  // Remounting resets the name each time the sheet opens.
  return props.isVisible ? <NamePrompt {...props} /> : null;
}

function NamePrompt({
  title,
  label,
  initialName = '',
  submitLabel,
  maxLength = 64,
  onSubmit,
  onClose,
}: NamePromptSheetProps): ReactElement {
  const { t } = useTranslation('common');
  const confirm = useConfirm();
  const [name, setName] = useState(initialName);
  const [error, setError] = useState<string>();
  const [isSubmitting, setIsSubmitting] = useState(false);

  async function submitName(): Promise<void> {
    if (isSubmitting) return;
    if (name.trim() === '') {
      setError(t('nameRequired'));
      return;
    }
    setIsSubmitting(true);
    try {
      await onSubmit(name.trim());
      onClose();
    } catch {
      setError(t('saveFailed'));
    }
    setIsSubmitting(false);
  }

  async function requestClose(): Promise<void> {
    const question = {
      title: t('discardTitle'),
      confirmLabel: t('discard'),
      cancelLabel: t('keepEditing'),
      isDestructive: true,
    };
    if (name === initialName || (await confirm(question))) onClose();
  }

  return (
    <Sheet
      isVisible
      title={title}
      onClose={requestClose}
      footer={<Button label={submitLabel ?? t('save')} isLoading={isSubmitting} onPress={submitName} />}
    >
      <TextField
        autoFocus
        selectTextOnFocus
        label={label ?? t('name')}
        value={name}
        error={error}
        maxLength={maxLength}
        returnKeyType="done"
        onChangeText={(text) => {
          setName(text);
          setError(undefined);
        }}
        onSubmitEditing={submitName}
      />
    </Sheet>
  );
}
