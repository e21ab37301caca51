import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MIN_SAMPLE_COUNT } from '../../lib/averaging/averaging';
import { resolveFormatOptions } from '../../lib/coordinates';
import { MAX_USABLE_ACCURACY_M } from '../../lib/location/fix';
import { useAppStore } from '../../store/StoresContext';
import { Card, ProgressBar, Readout, ReadoutRow, Row, StatusPill, Text } from '../../ui';
import { GridText, useCoordinateNames, useFormatOptions } from '../coordinates';
import { AccuracyPill } from '../location/AccuracyPill';
import { useFormatters } from '../units/useFormatters';
import { ScatterPlot } from './ScatterPlot';

/** The live result of the running average. */
export function AveragingPanel(): ReactElement {
  const { t } = useTranslation('position');
  const { formatAccuracy, formatFineDistance } = useFormatters();
  const { describeDatum } = useCoordinateNames();
  const options = useFormatOptions();
  const { isCollecting, samples, average } = useAppStore('averaging', (state) => state);

  const sampleCount = samples.offsets.length;
  const remainingCount = MIN_SAMPLE_COUNT - sampleCount;
  const cep = average && sampleCount > 1 ? formatFineDistance(average.cepM) : null;

  function getHint(): string {
    if (sampleCount === 0) return t('averaging.waiting', { accuracy: formatAccuracy(MAX_USABLE_ACCURACY_M).text });
    return remainingCount > 0 ? t('averaging.remaining', { count: remainingCount }) : t('averaging.cepLegend');
  }

  return (
    <>
      <Card>
        <Row isWrapping style={styles.spread}>
          <StatusPill
            label={t(isCollecting ? 'averaging.collecting' : 'averaging.stopped')}
            tone={isCollecting ? 'primary' : 'neutral'}
            icon={isCollecting ? undefined : 'stop'}
          />
          <AccuracyPill />
        </Row>
        <ScatterPlot offsets={samples.offsets} average={average} />
        {remainingCount > 0 && <ProgressBar fraction={sampleCount / MIN_SAMPLE_COUNT} label={t('averaging.count')} />}
        <Text variant="caption" color="textSecondary" align="center">
          {getHint()}
        </Text>
      </Card>
      <ReadoutRow>
        <Readout
          label={t('averaging.count')}
          value={String(sampleCount)}
          caption={samples.discardedCount > 0 ? t('averaging.discarded', { count: samples.discardedCount }) : undefined}
        />
        <Readout label={t('averaging.cep')} value={cep?.value ?? '–'} unit={cep?.unit} />
      </ReadoutRow>
      {average && (
        <Card>
          <Text variant="label">{t('averaging.mean')}</Text>
          <GridText size="large" position={average.position} options={options} />
          <Text variant="caption" color="textSecondary">
            {describeDatum(resolveFormatOptions(average.position, options))}
          </Text>
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  spread: { justifyContent: 'space-between' },
});
