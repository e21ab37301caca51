import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { createStyles, spacing } from '../../theme';
import { OptionChip, Row, Text } from '../../ui';
import type { MapController } from '../map/mapController';
import { useFormatters } from '../units/useFormatters';
import type { RegionSelection } from './useRegionSelection';
import { ViewDownloadButton } from './ViewDownloadButton';

type PickerPanelProps = { controller: MapController; selection: RegionSelection };

const MIN_ZOOMS = [0, 4, 6, 8, 10, 12] as const;
const MAX_ZOOMS = [8, 10, 12, 13, 14] as const;

function Figure({ label, text }: { label: string; text: string }): ReactElement {
  const styles = useStyles();
  return (
    <View accessible accessibilityLabel={`${label} ${text}`} style={styles.figure}>
      <Text variant="label" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
      <Text variant="readoutSmall" numberOfLines={1} adjustsFontSizeToFit>
        {text}
      </Text>
    </View>
  );
}

export function PickerPanel({ controller, selection }: PickerPanelProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('regions');
  const { formatByteSize, formatNumber } = useFormatters();
  const { area, plan, freeSpaceBytes, setZoomRange } = selection;

  return (
    <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
      <Row>
        <Figure label={t('tiles')} text={formatNumber(plan.tileCount, 0)} />
        <Figure label={t('estimatedSize')} text={formatByteSize(plan.sizeBytes).text} />
        <Figure label={t('freeSpace')} text={freeSpaceBytes === null ? '–' : formatByteSize(freeSpaceBytes).text} />
      </Row>
      <Row isWrapping>
        <OptionChip<number>
          title={t('picker.minZoom')}
          options={MIN_ZOOMS.map((zoom) => ({
            value: zoom,
            label: t('picker.fromZoom', { zoom }),
            description: t(`zoom.${zoom}`),
          }))}
          value={area.minZoom}
          onChange={(minZoom) => setZoomRange({ minZoom, maxZoom: Math.max(minZoom, area.maxZoom) })}
        />
        <OptionChip<number>
          title={t('picker.maxZoom')}
          options={MAX_ZOOMS.map((zoom) => ({
            value: zoom,
            label: t('picker.toZoom', { zoom }),
            description: t(`zoom.${zoom}`),
          }))}
          value={area.maxZoom}
          onChange={(maxZoom) => setZoomRange({ minZoom: Math.min(maxZoom, area.minZoom), maxZoom })}
        />
      </Row>
      <ViewDownloadButton controller={controller} />
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: { flexGrow: 0, maxHeight: '45%', borderColor: colors.outline, borderTopWidth: 1 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  figure: { flex: 1, gap: 2, paddingBottom: spacing.xs },
}));
