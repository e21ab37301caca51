import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSetting } from '../../store/StoresContext';
import { spacing } from '../../theme';
import { LocationNotice } from '../location/LocationNotice';
import { useLocationStatus } from '../location/useLocation';

/** Says why the list's ranges are doubtful, or why it cannot be sorted by distance. */
export function RangeNotice(): ReactElement | null {
  const status = useLocationStatus();
  const isSortedByDistance = useSetting('waypointSortOrder') === 'distance';
  const hasDoubtfulRanges = status === 'stale' || status === 'approximate';
  const needsAccess = status === 'notAsked' || status === 'denied' || status === 'servicesOff';
  if (!hasDoubtfulRanges && !(needsAccess && isSortedByDistance)) return null;
  return (
    <View style={styles.notice}>
      <LocationNotice />
    </View>
  );
}

const styles = StyleSheet.create({ notice: { paddingBottom: spacing.sm } });
