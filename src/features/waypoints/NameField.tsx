import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../ui';

type NameFieldProps = {
  name: string;
  error?: string;
  /** Replaces the visible label, for a field that has a heading of its own. */
  hiddenLabel?: string;
  onChange: (name: string) => void;
};

export function NameField({ name, error, hiddenLabel, onChange }: NameFieldProps): ReactElement {
  const { t } = useTranslation('common');
  return (
    <TextField
      label={hiddenLabel ?? t('name')}
      isLabelHidden={hiddenLabel !== undefined}
      placeholder={hiddenLabel}
      value={name}
      error={error}
      onChangeText={onChange}
      selectTextOnFocus
      autoCorrect={false}
      returnKeyType="done"
    />
  );
}
