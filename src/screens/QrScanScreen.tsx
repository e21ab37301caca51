import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CameraGate } from '../features/camera/CameraGate';
import { useCameraAccess } from '../features/camera/useCameraAccess';
import { useTorch } from '../features/camera/useTorch';
import { useReferencePosition } from '../features/location/useLocation';
import { QrViewfinder } from '../features/qr/QrViewfinder';
import { ReceivedCoordinateSheet } from '../features/qr/ReceivedCoordinateSheet';
import { ReceivedWaypointsSheet } from '../features/qr/ReceivedWaypointsSheet';
import { RefusedCodeSheet } from '../features/qr/RefusedCodeSheet';
import { JoinTeamSheet } from '../features/team/JoinTeamSheet';
import { useNewWaypointSheet } from '../features/waypoints/useNewWaypointSheet';
import { readScannedCode, type ScannedCode } from '../lib/qr/scannedCode';
import { useOpenTab } from '../navigation/useOpenTab';
import { useServices } from '../services/ServicesContext';
import { Screen } from '../ui';

/** A code that is still in view after its sheet was closed is not reported again within this time. */
const REPEAT_DELAY_MS = 2_000;

export function QrScanScreen(): ReactElement {
  const { t } = useTranslation('qr');
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const { clock, haptics } = useServices();
  const access = useCameraAccess();
  const referencePosition = useReferencePosition();
  const { openNewWaypoint, newWaypointSheet } = useNewWaypointSheet();
  const [scan, setScan] = useState<{ text: string; code: ScannedCode } | null>(null);
  const closedScanRef = useRef<{ text?: string; closedAtMs: number }>({ closedAtMs: 0 });
  const torch = useTorch(access.status === 'granted' && scan === null);
  const code = scan?.code;

  function receiveCode(text: string): void {
    const { text: closedText, closedAtMs } = closedScanRef.current;
    if (scan || (text === closedText && clock.getNowMs() - closedAtMs < REPEAT_DELAY_MS)) return;
    haptics.playTick();
    setScan({ text, code: readScannedCode(text, referencePosition ?? undefined) });
  }

  function resumeScanning(): void {
    closedScanRef.current = { text: scan?.text, closedAtMs: clock.getNowMs() };
    setScan(null);
  }

  return (
    <Screen
      title={t('scan')}
      actions={access.status === 'granted' ? [torch.action] : []}
      isScrollable={false}
      isPadded={false}
    >
      <CameraGate access={access} reason={t('cameraReason')}>
        <QrViewfinder access={access} isTorchOn={torch.isOn} onQrCode={receiveCode} />
      </CameraGate>
      {code?.kind === 'waypoints' && (
        <ReceivedWaypointsSheet waypoints={code.waypoints} onSaved={navigation.goBack} onClose={resumeScanning} />
      )}
      {code?.kind === 'coordinate' && (
        <ReceivedCoordinateSheet
          text={code.text}
          onShowOnMap={(received) => openTab('Map', { ...received, name: code.name })}
          onSave={(received) => openNewWaypoint({ ...received, name: code.name, source: 'import' }, navigation.goBack)}
          onClose={resumeScanning}
        />
      )}
      {code?.kind === 'invitation' && <JoinTeamSheet invitation={code.invitation} onClose={resumeScanning} />}
      {code && 'error' in code && <RefusedCodeSheet code={code} onClose={resumeScanning} />}
      {newWaypointSheet}
    </Screen>
  );
}
