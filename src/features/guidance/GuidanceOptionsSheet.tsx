import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getPointName } from '../../i18n/activityText';
import type { GuidancePlan } from '../../lib/guidance/types';
import { useAppStore, useStores } from '../../store/StoresContext';
import { ListRow, RowGroup, Sheet, type SheetVisibilityProps, useSnackbar } from '../../ui';
import { useRecordingControls } from '../tracks/useRecordingControls';
import { useReportedWrite } from '../waypoints/useReportedWrite';
import { GuidanceSettings } from './GuidanceSettings';

type GuidanceOptionsSheetProps = SheetVisibilityProps & { plan: GuidancePlan; pointIndex: number };

export function GuidanceOptionsSheet({
  plan,
  pointIndex,
  isVisible,
  onClose,
}: GuidanceOptionsSheetProps): ReactElement {
  const { t, i18n } = useTranslation(['guidance', 'tracks']);
  const { guidance } = useStores();
  const reportWrite = useReportedWrite();
  const showSnackbar = useSnackbar();
  const recordingControls = useRecordingControls();
  const canStartRecording = useAppStore('tracks', (state) => state.activeTrack === null);

  const neighbours = (
    [
      { index: pointIndex + 1, labelKey: 'nextPoint', icon: 'skip-next-outline' },
      { index: pointIndex - 1, labelKey: 'previousPoint', icon: 'skip-previous-outline' },
    ] as const
  ).filter(({ index }) => plan.kind === 'route' && index in plan.points);

  function selectPoint(index: number): void {
    onClose();
    void reportWrite(guidance.getState().selectPoint(index));
  }

  async function startRecording(): Promise<void> {
    onClose();
    if (await recordingControls.start()) showSnackbar({ message: t('tracks:recording') });
  }

  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={t('options')}>
      {(neighbours.length > 0 || canStartRecording) && (
        <RowGroup>
          {neighbours.map(({ index, labelKey, icon }) => (
            <ListRow
              key={labelKey}
              icon={icon}
              title={t(labelKey, { name: getPointName(i18n, plan, index) })}
              onPress={() => selectPoint(index)}
            />
          ))}
          {canStartRecording && (
            <ListRow
              icon="record-circle-outline"
              title={t('tracks:start')}
              subtitle={t('tracks:empty.message')}
              onPress={startRecording}
            />
          )}
        </RowGroup>
      )}
      <GuidanceSettings />
    </Sheet>
  );
}
