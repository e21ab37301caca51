import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { hasPosition, type LocationStatus } from '../../lib/location/locationStatus';
import { spacing, TOUCH_TARGET } from '../../theme';
import { Button, IconButton, Text } from '../../ui';
import { GridText } from '../coordinates';
import { useFix, useLocationStatus } from '../location/useLocation';
import { useLocationAction } from '../location/useLocationAction';
import { useOwnFormatOptions } from '../position/useOwnFormatOptions';
import { useSaveOwnPosition } from '../position/useSaveOwnPosition';

const MIN_WIDTH_FOR_MARK_LABEL = 370;

function OwnGrid({ status }: { status: LocationStatus }): ReactElement {
  const { t } = useTranslation('position');
  const fix = useFix();
  const options = useOwnFormatOptions();
  if (!fix || !hasPosition(status))
    return <Text variant="rowTitle">{t(`location.title.${status === 'fresh' ? 'searching' : status}`)}</Text>;
  return (
    <>
      <GridText position={fix.position} options={options} size="medium" />
      {status !== 'fresh' && (
        <Text variant="captionStrong" color="warning">
          {t(status === 'stale' ? 'location.message.stale' : 'location.title.approximate')}
        </Text>
      )}
    </>
  );
}

/** Drops its text where the grid would otherwise wrap between easting and northing. */
function MarkButton(props: { isDisabled: boolean; onPress: () => void }): ReactElement {
  const { t } = useTranslation('map');
  const { width, fontScale } = useWindowDimensions();
  const buttonProps = { ...props, icon: 'map-marker-plus-outline', label: t('mark') } as const;
  if (width / fontScale < MIN_WIDTH_FOR_MARK_LABEL) return <IconButton variant="tonal" {...buttonProps} />;
  return <Button isCompact {...buttonProps} />;
}

/** The user's own grid with Mark, or the reason why there is none with the action that resolves it. */
export function OwnGridRow(): ReactElement {
  const status = useLocationStatus();
  const locationAction = useLocationAction();
  const { saveOwnPosition, newWaypointSheet } = useSaveOwnPosition();
  const isLocated = hasPosition(status);
  return (
    <View style={styles.row}>
      <View style={styles.grid}>
        <OwnGrid status={status} />
      </View>
      {locationAction && !isLocated ? (
        <Button isCompact variant="tonal" label={locationAction.label} onPress={locationAction.run} />
      ) : (
        <MarkButton isDisabled={!isLocated} onPress={saveOwnPosition} />
      )}
      {newWaypointSheet}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  grid: { flex: 1 },
});
