import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Row, Text, type IconName } from '../../ui';
import { Avatar } from './Avatar';

type CardHeadingProps = { icon: IconName; title: string; caption: string; trailing?: ReactNode };

export function CardHeading({ icon, title, caption, trailing }: CardHeadingProps): ReactElement {
  return (
    <Row gap={spacing.md}>
      <Avatar icon={icon} />
      <View accessible style={styles.text}>
        <Text variant="rowTitle">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
      </View>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
