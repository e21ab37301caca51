import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Button, ButtonRow, Text } from '../../ui';
import { useScanner } from '../scan/useScanner';
import type { StopList } from './useStopList';

type AddStopButtonsProps = Pick<StopList, 'addDrafts'> & { onOpenList: () => void; onOpenMap: () => void };

export function AddStopButtons({ addDrafts, onOpenList, onOpenMap }: AddStopButtonsProps): ReactElement {
  const { t } = useTranslation('routes');
  const { scanCoordinates } = useScanner();

  async function addScannedPage(): Promise<void> {
    const coordinates = await scanCoordinates();
    addDrafts(
      coordinates.map(({ name, position, precisionDigits }) => ({ name, position, precisionDigits, source: 'scan' })),
    );
  }

  const sources = [
    { key: 'List', icon: 'format-list-bulleted', onPress: onOpenList },
    { key: 'Map', icon: 'map-outline', onPress: onOpenMap },
    { key: 'Scan', icon: 'line-scan', onPress: addScannedPage },
  ] as const;
  return (
    <View style={styles.section}>
      <Text variant="label">{t('addWaypoints')}</Text>
      <ButtonRow>
        {sources.map(({ key, icon, onPress }) => (
          <Button
            key={key}
            isCompact
            variant="tonal"
            icon={icon}
            label={t(`editor.from${key}`)}
            accessibilityLabel={t(`editor.addFrom${key}`)}
            onPress={onPress}
          />
        ))}
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm, paddingTop: spacing.sm } });
