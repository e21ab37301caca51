import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Row, Text, type IconName } from '../../ui';
import { Avatar } from './Avatar';

type CardHeadingProps = { icon: IconName; title: string; caption: string };

export function CardHeading({ icon, title, caption }: CardHeadingProps): ReactElement {
  return (
    <Row gap={spacing.md} style={styles.heading}>
      <Avatar icon={icon} />
      <View accessible style={styles.text}>
        <Text variant="rowTitle">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ heading: { flexGrow: 1, minWidth: 190 }, text: { flex: 1 } });
