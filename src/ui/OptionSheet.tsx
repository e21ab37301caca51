import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';

import { spacing } from '../theme';
import { RadioRow } from './RadioRow';
import { SectionHeader } from './SectionHeader';
import { Sheet, type SheetVisibilityProps } from './Sheet';
import type { Option } from './types';

export type OptionListProps<Value> = {
  title: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
};

export function OptionSheet<Value>({
  options,
  value,
  onChange,
  ...sheetProps
}: SheetVisibilityProps & OptionListProps<Value>): ReactElement {
  function selectOption(option: Option<Value>): void {
    sheetProps.onClose();
    onChange(option.value);
  }

  return (
    <Sheet isPadded={false} {...sheetProps}>
      <View role="radiogroup" accessibilityLabel={sheetProps.title}>
        {options.map((option, index) => (
          <Fragment key={index}>
            {option.section && option.section !== options[index - 1]?.section ? (
              <View style={{ paddingHorizontal: spacing.md, paddingVertical: spacing.xs }}>
                <SectionHeader title={option.section} />
              </View>
            ) : null}
            <RadioRow
              title={option.label}
              subtitle={option.description}
              icon={option.icon}
              isSelected={option.value === value}
              onPress={() => selectOption(option)}
            />
          </Fragment>
        ))}
      </View>
    </Sheet>
  );
}
