import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Invitation } from '../../lib/team';
import { Sheet } from '../../ui';
import { useJoinForm } from './useJoinForm';

/** Open while mounted. */
export function JoinTeamSheet({ invitation, onClose }: { invitation: Invitation; onClose: () => void }): ReactElement {
  const { t } = useTranslation('team');
  const { content, submitButton } = useJoinForm(invitation);
  return (
    <Sheet isVisible title={t('join')} footer={submitButton} onClose={onClose}>
      {content}
    </Sheet>
  );
}
