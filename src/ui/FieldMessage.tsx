import type { ReactElement } from 'react';

import { iconSizes } from '../theme';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

/** The error of a field or, when it has none, its hint. */
export function FieldMessage({ error, hint }: { error?: string; hint?: string }): ReactElement | null {
  if (error) {
    return (
      <Row accessible role="alert" aria-live="polite" gap={6} style={{ alignItems: 'flex-start' }}>
        <Icon name="alert-circle" size={iconSizes.small} color="error" style={{ marginTop: 1 }} />
        <Text variant="captionStrong" color="error">
          {error}
        </Text>
      </Row>
    );
  }
  return hint ? (
    <Text variant="caption" color="textSecondary">
      {hint}
    </Text>
  ) : null;
}
