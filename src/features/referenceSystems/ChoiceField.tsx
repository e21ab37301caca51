import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { spacing } from '../../theme';
import { FieldMessage, ListRow, OptionSheet, RowGroup, Text, type Option } from '../../ui';

type ChoiceFieldProps<Value> = {
  title: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  error?: string;
  hint?: string;
};

/** A labelled form field that opens a list of options, and can start without a choice. */
export function ChoiceField<Value>({ error, hint, ...listProps }: ChoiceFieldProps<Value>): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const [isOpen, setIsOpen] = useState(false);
  const { title, options, value } = listProps;
  const selectedOption = options.find((option) => option.value === value);
  const label = selectedOption?.label ?? t('choose');
  return (
    <View style={{ gap: spacing.xs }}>
      <Text variant="label">{title}</Text>
      <RowGroup>
        <ListRow
          hasChevron
          title={label}
          subtitle={selectedOption?.description}
          accessibilityLabel={t('common:labelledValue', { label: title, value: label })}
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
      <FieldMessage error={error} hint={hint} />
      <OptionSheet isVisible={isOpen} onClose={() => setIsOpen(false)} {...listProps} />
    </View>
  );
}
