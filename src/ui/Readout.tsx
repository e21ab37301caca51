import type { ReactElement } from 'react';

import { createStyles, leftToRight, spacing } from '../theme';
import { Card } from './Card';
import { isForeignText } from './direction';
import { Row } from './Row';
import { Text } from './Text';

type ReadoutProps = { label: string; value: string; unit?: string; caption?: string; accessibilityLabel?: string };

/** An instrument tile: a heavy figure under a small label. */
export function Readout({ label, value, unit, caption, accessibilityLabel }: ReadoutProps): ReactElement {
  const styles = useStyles();
  const spokenText = [label, value, unit, caption].filter(Boolean).join(' ');
  // A north letter follows its bearing on the right in every language.
  const directionStyle = unit && isForeignText(unit) ? leftToRight : undefined;
  return (
    <Card isPadded={false} accessibilityLabel={accessibilityLabel ?? spokenText} style={styles.tile}>
      <Text variant="label">{label}</Text>
      <Row gap={spacing.xs} style={[styles.figure, directionStyle]}>
        <Text variant="readout">{value}</Text>
        {unit ? (
          <Text variant="caption" color="textSecondary">
            {unit}
          </Text>
        ) : null}
      </Row>
      {caption ? (
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
      ) : null}
    </Card>
  );
}

const useStyles = createStyles(() => ({
  tile: { flexGrow: 1, gap: 2, paddingHorizontal: 14, paddingVertical: spacing.md },
  figure: { alignItems: 'baseline', alignSelf: 'flex-start', maxWidth: '100%' },
}));
