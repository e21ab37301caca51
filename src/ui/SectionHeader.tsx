import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radii, spacing, TOUCH_TARGET } from '../theme';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

type SectionHeaderProps = {
  title: string;
  detail?: string;
  /** With `onPress`, the header opens and closes its section. */
  isExpanded?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
};

export function SectionHeader({ title, detail, isExpanded, onPress, onLongPress }: SectionHeaderProps): ReactElement {
  const detailText = detail ? (
    <Text variant="caption" color="textSecondary">
      {detail}
    </Text>
  ) : null;

  if (!onPress) {
    return (
      <Row style={styles.label}>
        <Text variant="label" role="heading" style={styles.title}>
          {title}
        </Text>
        {detailText}
      </Row>
    );
  }
  return (
    <Touchable aria-expanded={isExpanded} onPress={onPress} onLongPress={onLongPress} style={styles.toggle}>
      <Icon name={isExpanded ? 'chevron-down' : 'chevron-right'} />
      <Text variant="rowTitle" style={styles.title}>
        {title}
      </Text>
      {detailText}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: spacing.xs, paddingTop: spacing.sm },
  toggle: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingEnd: spacing.xs,
    borderRadius: radii.control,
  },
  title: { flex: 1 },
});
