import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, type ChipProps } from './Chip';
import { OptionSheet, type OptionListProps } from './OptionSheet';

type OptionChipProps<Value> = OptionListProps<Value> &
  Partial<Pick<ChipProps, 'label' | 'icon' | 'isSelected' | 'isDisabled'>>;

/** A dropdown chip that shows the selected option, or `label`, and opens the list of options. */
export function OptionChip<Value>({
  label,
  icon,
  isSelected,
  isDisabled,
  ...listProps
}: OptionChipProps<Value>): ReactElement {
  const { t } = useTranslation('common');
  const [isOpen, setIsOpen] = useState(false);
  const { title, options, value } = listProps;
  const chipLabel = label ?? options.find((option) => option.value === value)?.label ?? title;
  return (
    <>
      <Chip
        isDropdown
        label={chipLabel}
        icon={icon}
        isSelected={isSelected}
        isDisabled={isDisabled}
        accessibilityLabel={chipLabel === title ? title : t('labelledValue', { label: title, value: chipLabel })}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet isVisible={isOpen} onClose={() => setIsOpen(false)} {...listProps} />
    </>
  );
}
