import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Proposal } from '../../lib/assistant';
import { LocationNotice } from '../location/LocationNotice';
import { useRecordingControls } from '../tracks/useRecordingControls';
import { ConfirmationSheet } from './ConfirmationSheet';
import type { DoneReply, FixSnapshot, TrackAction } from './exchange';
import { ProposalView } from './ProposalView';
import { toUserCandidate } from './useAssistant';

type TrackSheetProps = {
  action: TrackAction;
  trackName: string;
  snapshot: FixSnapshot | null;
  onRefresh: () => void;
  onDone: (reply: DoneReply) => void;
  onCancel: () => void;
};

function createOwnPositionProposal(snapshot: FixSnapshot): Proposal {
  const user = toUserCandidate(snapshot);
  const command = { intent: 'locate', target: { mention: null, offset: null } } as const;
  return { command, target: user, origin: user, offset: null, dependsOnFix: true };
}

export function TrackSheet({
  action,
  trackName,
  snapshot,
  onRefresh,
  onDone,
  onCancel,
}: TrackSheetProps): ReactElement {
  const { t } = useTranslation('assistant');
  const navigation = useNavigation();
  const controls = useRecordingControls();
  const proposal = useMemo(() => snapshot && createOwnPositionProposal(snapshot), [snapshot]);

  async function startRecording(): Promise<void> {
    const isRecording = await (action === 'resumeTrack' ? controls.resume() : controls.start());
    if (isRecording) onDone({ kind: 'done', message: t('done.recording'), open: () => navigation.navigate('Tracks') });
  }

  async function stopRecording(): Promise<void> {
    const track = await controls.stop();
    if (!track) return onCancel();
    const open = (): void => navigation.navigate('TrackDetail', { trackId: track.id });
    onDone({ kind: 'done', message: t('done.saved', { name: track.name }), open });
  }

  return (
    <ConfirmationSheet
      title={t(`question.${action}`, { name: trackName })}
      confirmLabel={t(`confirm.${action}`)}
      confirmIcon={action === 'stopTrack' ? 'stop' : 'record-circle-outline'}
      onConfirm={action === 'stopTrack' ? stopRecording : startRecording}
      onCancel={onCancel}
    >
      {proposal ? <ProposalView proposal={proposal} snapshot={snapshot} onRefresh={onRefresh} /> : <LocationNotice />}
    </ConfirmationSheet>
  );
}
