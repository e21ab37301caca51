import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { spacing } from '../../theme';
import { type Action, Button, Row } from '../../ui';

type PairedAction = Action & { isDisabled?: boolean };

const MIN_WIDTH_FOR_ICONS = 375;

/** Two buttons that drop their icons on a small screen rather than stack and push the instrument out of view. */
export function ButtonPair({ secondary, primary }: { secondary: PairedAction; primary: PairedAction }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const hasIcons = width / fontScale >= MIN_WIDTH_FOR_ICONS;
  return (
    <Row gap={spacing.md} isWrapping>
      <Button {...secondary} variant="tonal" icon={hasIcons ? secondary.icon : undefined} style={styles.button} />
      <Button {...primary} icon={hasIcons ? primary.icon : undefined} style={styles.button} />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1 },
});
