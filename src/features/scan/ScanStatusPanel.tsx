import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { spacing } from '../../theme';
import { Button, ButtonRow, Card, Icon, Text } from '../../ui';
import type { ScanProgress } from './createScanSession';
import { ScanPanel } from './ScanPanel';

type ScanStatusPanelProps = { progress: ScanProgress; onRestart: () => void; onType: () => void };

/** The panel of a scan that has no rows: it is still running, found nothing or failed. */
export function ScanStatusPanel({ progress, onRestart, onType }: ScanStatusPanelProps): ReactElement {
  const { t } = useTranslation(['scan', 'common']);
  const { status, failure, isTakingPhotos, captures } = progress;

  if (status === 'running') {
    return (
      <ScanPanel
        title={t(isTakingPhotos ? 'holdStill' : 'reading')}
        leading={<ActivityIndicator aria-hidden />}
        footer={<Button variant="tonal" label={t('common:cancel')} onPress={onRestart} />}
      />
    );
  }

  const textKey = failure ? (`failure.${failure}` as const) : 'empty';
  const recognizedText = captures
    .map(({ lines }) => lines.map((line) => line.text).join('\n'))
    .reduce((longestText, text) => (text.length > longestText.length ? text : longestText), '');

  return (
    <ScanPanel
      title={t(`${textKey}.title`)}
      leading={<Icon name={failure ? 'alert-circle-outline' : 'text-search'} color={failure ? 'error' : 'primary'} />}
      footer={
        <ButtonRow>
          <Button variant="tonal" label={t('typeCoordinate')} onPress={onType} />
          <Button icon="refresh" label={t('tryAgain')} onPress={onRestart} />
        </ButtonRow>
      }
    >
      <ScrollView contentContainerStyle={styles.content}>
        <Text color="textSecondary">{t(`${textKey}.message`)}</Text>
        {!failure && (
          <Card>
            <Text variant="label">{t('empty.recognizedText')}</Text>
            {recognizedText.trim() ? (
              <Text variant="coordinateSmall" selectable>
                {recognizedText}
              </Text>
            ) : (
              <Text>{t('empty.noText')}</Text>
            )}
          </Card>
        )}
      </ScrollView>
    </ScanPanel>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md, paddingHorizontal: spacing.lg } });
