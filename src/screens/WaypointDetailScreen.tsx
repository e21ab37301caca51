import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingRecord } from '../features/errors/MissingRecord';
import { useStartGuidance } from '../features/guidance/useStartGuidance';
import { LocationNotice } from '../features/location/LocationNotice';
import { PhotoThumbnails } from '../features/photos/PhotoThumbnails';
import { useWaypointPhotos } from '../features/photos/useWaypointPhotos';
import { RangeReadouts } from '../features/waypoints/RangeReadouts';
import { useWaypointActions } from '../features/waypoints/useWaypointActions';
import { WaypointGridCard } from '../features/waypoints/WaypointGridCard';
import { WaypointMapCard } from '../features/waypoints/WaypointMapCard';
import { WaypointProperties } from '../features/waypoints/WaypointProperties';
import { createWaypointPlan } from '../lib/guidance/plans';
import type { Waypoint } from '../lib/waypoints';
import { useOpenTab } from '../navigation/useOpenTab';
import { useRouteParams } from '../navigation/useRouteParams';
import { useAppStore } from '../store/StoresContext';
import { ActionSheet, Button, ButtonRow, Card, Screen, Text } from '../ui';

export function WaypointDetailScreen(): ReactElement {
  const { waypointId } = useRouteParams<'WaypointDetail'>();
  const waypoint = useAppStore('waypoints', (state) => state.waypointsById.get(waypointId));
  return waypoint ? <WaypointDetail waypoint={waypoint} /> : <MissingRecord kind="waypoint" />;
}

function WaypointDetail({ waypoint }: { waypoint: Waypoint }): ReactElement {
  const { t } = useTranslation(['waypoints', 'guidance', 'common']);
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const startGuidance = useStartGuidance();
  const photos = useWaypointPhotos(waypoint.id);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const { actions, actionSheets } = useWaypointActions([waypoint], { onDeleted: () => navigation.goBack() });
  const { id: waypointId, name, position, precisionDigits, note } = waypoint;

  return (
    <Screen
      title={name}
      actions={[
        {
          icon: 'pencil-outline',
          label: t('common:edit'),
          onPress: () => navigation.navigate('WaypointEditor', { waypointId }),
        },
        { icon: 'dots-vertical', label: t('common:moreActions'), onPress: () => setIsMenuVisible(true) },
      ]}
      footer={
        <ButtonRow>
          <Button
            variant="tonal"
            icon="map-outline"
            label={t('showOnMap')}
            onPress={() => openTab('Map', { position, name, precisionDigits })}
          />
          <Button
            icon="navigation"
            label={t('guidance:navigateTo')}
            onPress={() => void startGuidance(createWaypointPlan(waypoint))}
          />
        </ButtonRow>
      }
    >
      <WaypointGridCard waypoint={waypoint} />
      <LocationNotice />
      <RangeReadouts position={position} />
      {note.trim() !== '' && (
        <Card>
          <Text variant="label">{t('note')}</Text>
          <Text>{note}</Text>
        </Card>
      )}
      <WaypointMapCard waypoint={waypoint} />
      <PhotoThumbnails uris={photos.map((photo) => photo.uri)} />
      <WaypointProperties waypoint={waypoint} />
      <ActionSheet isVisible={isMenuVisible} title={name} actions={actions} onClose={() => setIsMenuVisible(false)} />
      {actionSheets}
    </Screen>
  );
}
