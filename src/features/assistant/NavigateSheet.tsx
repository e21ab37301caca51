import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createCoordinatePlan, createWaypointPlan } from '../../lib/guidance/plans';
import { useStartGuidance } from '../guidance/useStartGuidance';
import { ConfirmationSheet } from './ConfirmationSheet';
import { ProposalView, type ProposalViewProps } from './ProposalView';

type NavigateSheetProps = ProposalViewProps & { onStarted: () => void; onCancel: () => void };

export function NavigateSheet({ onStarted, onCancel, ...viewProps }: NavigateSheetProps): ReactElement {
  const { t } = useTranslation('assistant');
  const startGuidance = useStartGuidance();
  const { target } = viewProps.proposal;

  async function navigateToTarget(): Promise<void> {
    const plan = target.waypoint ? createWaypointPlan(target.waypoint) : createCoordinatePlan(target);
    if (await startGuidance(plan)) onStarted();
  }

  return (
    <ConfirmationSheet
      title={t('question.navigate')}
      confirmLabel={t('confirm.navigate')}
      confirmIcon="navigation"
      onConfirm={navigateToTarget}
      onCancel={onCancel}
    >
      <ProposalView {...viewProps} />
    </ConfirmationSheet>
  );
}
