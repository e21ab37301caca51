import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_QR_WAYPOINT_COUNT } from '../../lib/qr/waypointPayload';
import type { Waypoint } from '../../lib/waypoints';
import type { Action, SheetAction } from '../../ui';
import { WaypointPickerSheet } from '../waypoints/WaypointPickerSheet';

/** Returns a function that builds the action that shows the code of `waypoints`. */
export function useShowQrAction(): (waypoints: readonly Waypoint[]) => Required<Action> {
  const { t } = useTranslation('qr');
  const navigation = useNavigation();
  return (waypoints) => ({
    icon: 'qrcode',
    label: t('show'),
    onPress: () => navigation.navigate('QrCode', { waypointIds: waypoints.map(({ id }) => id) }),
  });
}

/** Show and scan, for a screen without a selection. Render `qrPickerSheet` in it. */
export function useQrActions(): { qrActions: SheetAction[]; qrPickerSheet: ReactElement } {
  const { t } = useTranslation('qr');
  const navigation = useNavigation();
  const createShowAction = useShowQrAction();
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  const qrActions: SheetAction[] = [
    {
      icon: 'qrcode',
      label: t('show'),
      description: t('showDescription', { maximum: MAX_QR_WAYPOINT_COUNT }),
      onPress: () => setIsPickerVisible(true),
    },
    {
      icon: 'qrcode-scan',
      label: t('scan'),
      description: t('scanDescription'),
      onPress: () => navigation.navigate('QrScan'),
    },
  ];
  const qrPickerSheet = (
    <WaypointPickerSheet
      isMultiple
      isVisible={isPickerVisible}
      onPick={(waypoints) => createShowAction(waypoints).onPress()}
      onClose={() => setIsPickerVisible(false)}
    />
  );
  return { qrActions, qrPickerSheet };
}
