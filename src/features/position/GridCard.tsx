import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { joinCaption } from '../../i18n/coordinateNames';
import { formatPositionParts, getFormatDatum, resolveFormatOptions, spellPosition } from '../../lib/coordinates';
import { WGS84_DATUM } from '../../lib/geodesy';
import type { Fix } from '../../lib/location/fix';
import { iconSizes, leftToRight, spacing } from '../../theme';
import { ActionSheet, Card, Icon, Row, Text } from '../../ui';
import { useCoordinateNames } from '../coordinates';
import { AccuracyPill } from '../location/AccuracyPill';
import { useFixAgeMs } from '../location/useFixAge';
import { useLocationStatus } from '../location/useLocation';
import { useFormatters } from '../units/useFormatters';
import { LargeGrid } from './LargeGrid';
import { useOwnFormatOptions } from './useOwnFormatOptions';
import { useSharePosition } from './useSharePosition';

/** Fixes come about once a second, so a smaller age is not worth showing. */
const CURRENT_FIX_AGE_MS = 3_000;

export function GridCard({ fix }: { fix: Fix }): ReactElement {
  const { t } = useTranslation(['position', 'common']);
  const { formatAccuracy, formatDuration } = useFormatters();
  const { describeDatum, getFormatName } = useCoordinateNames();
  const { formatGrid, copyFix, shareFix } = useSharePosition();
  const options = resolveFormatOptions(fix.position, useOwnFormatOptions());
  const isStale = useLocationStatus() === 'stale';
  const ageMs = useFixAgeMs(CURRENT_FIX_AGE_MS);
  // The sheet holds the fix that was tapped, so that the text copied is the text shown.
  const [tappedFix, setTappedFix] = useState<Fix | null>(null);

  const parts = formatPositionParts(fix.position, options);
  const age = ageMs === null ? t('updatedNow') : t('updatedAgo', { age: formatDuration(ageMs).text });
  const accuracy = t('location.pill.accuracy', { accuracy: formatAccuracy(fix.accuracyM).text });
  const datumCaption = getFormatDatum(options) !== WGS84_DATUM && describeDatum(options);
  const spokenText = joinCaption(spellPosition(fix.position, options), datumCaption, accuracy, age, t('tapHint'));

  return (
    <>
      <Card tone={isStale ? 'warning' : 'neutral'} accessibilityLabel={spokenText} onPress={() => setTappedFix(fix)}>
        <Row isWrapping style={[styles.spread, leftToRight]}>
          <Text variant={parts.prefix === '' ? 'rowTitle' : 'coordinateLarge'} color="textSecondary">
            {parts.prefix === '' ? getFormatName(options) : parts.prefix}
          </Text>
          <AccuracyPill />
        </Row>
        <LargeGrid parts={parts} format={options.format} color={isStale ? 'textSecondary' : 'text'} />
        {datumCaption && (
          <Text variant="captionStrong" color="textSecondary">
            {datumCaption}
          </Text>
        )}
        <Row isWrapping style={styles.spread}>
          <Row gap={spacing.xs} style={styles.hint}>
            <Icon name="content-copy" size={iconSizes.small} color="textSecondary" />
            <Text variant="caption" color="textSecondary">
              {t('tapHint')}
            </Text>
          </Row>
          <Text variant={isStale ? 'captionStrong' : 'caption'} color={isStale ? 'warning' : 'textSecondary'}>
            {age}
          </Text>
        </Row>
      </Card>
      {tappedFix && (
        <ActionSheet
          isVisible
          title={formatGrid(tappedFix)}
          onClose={() => setTappedFix(null)}
          actions={[
            { label: t('common:copy'), icon: 'content-copy', onPress: () => copyFix(tappedFix) },
            { label: t('common:share'), icon: 'share-variant-outline', onPress: () => shareFix(tappedFix) },
          ]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  spread: { justifyContent: 'space-between' },
  hint: { flexShrink: 1 },
});
