import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { isolateLeftToRight } from '../../lib/bidi';
import { joinCaption } from '../../i18n/coordinateNames';
import { getStoredPrecision } from '../../lib/conversion';
import type { CoordinateReading, FormatOptions } from '../../lib/coordinates';
import { iconSizes, spacing } from '../../theme';
import { Button, ButtonRow, Card, FieldMessage, IconButton, Text } from '../../ui';
import { GridText, useCoordinateNames } from '../coordinates';
import type { ResultActions } from './ConversionRowView';

const MIN_WIDTH_FOR_ICONS = 360;

type MainResultCardProps = ResultActions & {
  reading: CoordinateReading;
  options: FormatOptions;
  onShowOnMap: () => void;
  onSave: () => void;
};

export function MainResultCard({
  reading,
  options,
  onCopy,
  onShare,
  onShowOnMap,
  onSave,
}: MainResultCardProps): ReactElement {
  const { t } = useTranslation(['convert', 'common']);
  const names = useCoordinateNames();
  const { width, fontScale } = useWindowDimensions();
  const hasIcons = width / fontScale >= MIN_WIDTH_FOR_ICONS;
  const name = names.getFormatName(options);
  const inputPrecision = getStoredPrecision(reading);
  const isFinerThanInput = options.precisionDigits > inputPrecision;
  return (
    <Card style={styles.card}>
      <View>
        <Text variant="label" style={styles.label}>
          {joinCaption(name, names.describeDatum(options))}
        </Text>
        <GridText position={reading.position} options={options} size="large" style={styles.grid} />
        {isFinerThanInput && <FieldMessage hint={t('centreOfSquare', { text: isolateLeftToRight(reading.text) })} />}
      </View>
      <IconButton
        icon="share-variant-outline"
        label={t('shareRow', { name })}
        size={iconSizes.medium}
        color="textSecondary"
        onPress={() => onShare(options)}
        style={styles.shareButton}
      />
      <ButtonRow>
        <Button
          isCompact
          variant="tonal"
          icon={hasIcons ? 'content-copy' : undefined}
          label={t('common:copy')}
          accessibilityLabel={t('copyRow', { name })}
          onPress={() => onCopy(options)}
        />
        <Button
          isCompact
          variant="tonal"
          icon={hasIcons ? 'map-outline' : undefined}
          label={t('map')}
          onPress={onShowOnMap}
        />
        <Button
          isCompact
          variant="tonal"
          icon={hasIcons ? 'map-marker-plus' : undefined}
          label={t('common:save')}
          onPress={onSave}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  label: { marginEnd: spacing.xxl },
  grid: { marginTop: spacing.xs },
  shareButton: { position: 'absolute', top: 0, end: 0 },
});
