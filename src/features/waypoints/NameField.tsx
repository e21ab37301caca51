import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../ui';

type NameFieldProps = { name: string; error?: string; onChange: (name: string) => void };

export function NameField({ name, error, onChange }: NameFieldProps): ReactElement {
  const { t } = useTranslation('common');
  return (
    <TextField
      label={t('name')}
      value={name}
      error={error}
      onChangeText={onChange}
      selectTextOnFocus
      autoCorrect={false}
      returnKeyType="done"
    />
  );
}
