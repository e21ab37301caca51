import type { IconName } from './Icon';

export type Action = { label: string; onPress: () => void; icon?: IconName };

export type Option<Value> = {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  /** Heading shown above the first of consecutive options that share it. */
  section?: string;
};
