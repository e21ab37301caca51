import { useState, type ReactElement } from 'react';

import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { OptionSheet, type OptionListProps } from './OptionSheet';

/** A settings row that shows the selected option and opens the list of options. */
export function OptionRow<Value>({ icon, ...listProps }: OptionListProps<Value> & { icon?: IconName }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { title, options, value } = listProps;
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <ListRow hasChevron icon={icon} title={title} subtitle={selectedOption?.label} onPress={() => setIsOpen(true)} />
      <OptionSheet isVisible={isOpen} onClose={() => setIsOpen(false)} {...listProps} />
    </>
  );
}
