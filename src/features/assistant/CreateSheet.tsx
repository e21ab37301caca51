import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getSeaLevelAltitudeM } from '../../lib/altitude/altitudes';
import { findNameError } from '../../lib/waypoints';
import { useServices } from '../../services/ServicesContext';
import { useStores } from '../../store/StoresContext';
import { NameField } from '../waypoints/NameField';
import { useDefaultWaypointName } from '../waypoints/useDefaultWaypointName';
import { useNameError } from '../waypoints/useNameError';
import { useReportedWrite } from '../waypoints/useReportedWrite';
import { ConfirmationSheet } from './ConfirmationSheet';
import type { DoneReply } from './exchange';
import { ProposalView, type ProposalViewProps } from './ProposalView';

type CreateSheetProps = ProposalViewProps & { onDone: (reply: DoneReply) => void; onCancel: () => void };

export function CreateSheet({ onDone, onCancel, ...viewProps }: CreateSheetProps): ReactElement {
  const { t } = useTranslation(['assistant', 'common']);
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { waypoints } = useStores();
  const reportWrite = useReportedWrite();
  const getDefaultName = useDefaultWaypointName();
  const { proposal, snapshot } = viewProps;
  const { command, target, offset } = proposal;
  const [name, setName] = useState(() => (command.intent === 'create' && command.name) || getDefaultName());
  const [isSubmitted, setIsSubmitted] = useState(false);
  const nameError = useNameError(name, isSubmitted);

  async function saveWaypoint(): Promise<void> {
    setIsSubmitted(true);
    if (findNameError(name)) return;
    const isAtUser = !command.target.mention && !offset;
    const write = waypoints.getState().createWaypoint({
      name,
      position: target.position,
      precisionDigits: target.precisionDigits,
      altitudeM: isAtUser && snapshot ? getSeaLevelAltitudeM(snapshot.fix) : null,
      source: 'assistant',
    });
    if (!(await reportWrite(write))) return;
    const waypoint = await write;
    haptics.playTick();
    onDone({
      kind: 'done',
      message: t('done.saved', { name: waypoint.name }),
      open: () => navigation.navigate('WaypointDetail', { waypointId: waypoint.id }),
    });
  }

  return (
    <ConfirmationSheet
      title={t('question.create')}
      confirmLabel={t('common:save')}
      confirmIcon="map-marker-plus-outline"
      onConfirm={saveWaypoint}
      onCancel={onCancel}
    >
      <ProposalView {...viewProps} />
      <NameField name={name} error={nameError} onChange={setName} />
    </ConfirmationSheet>
  );
}
