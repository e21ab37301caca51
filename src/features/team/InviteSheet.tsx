import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { toFileName } from '../../lib/files/fileName';
import { buildInvitation, serializeInvitation, TEAM_MIME_TYPE, type Team } from '../../lib/team';
import { useServices } from '../../services/ServicesContext';
import { shareNewFile } from '../../store/shareNewFile';
import { Button, Sheet, Text, useSnackbar, type SheetVisibilityProps } from '../../ui';
import { QrCode } from '../qr/QrCode';

export function InviteSheet({ team, ...sheetProps }: SheetVisibilityProps & { team: Team }): ReactElement {
  const { t } = useTranslation(['team', 'common']);
  const { files, share } = useServices();
  const showSnackbar = useSnackbar();
  const invitationText = serializeInvitation(buildInvitation(team));

  async function sendInvitation(): Promise<void> {
    const name = toFileName(`Romer ${team.name}`, 'json');
    try {
      await shareNewFile(
        { files, share },
        { name, mimeType: TEAM_MIME_TYPE, write: (uri) => files.write(uri, invitationText) },
      );
    } catch {
      showSnackbar({ message: t('common:actionFailed'), tone: 'error' });
    }
  }

  return (
    <Sheet
      title={t('inviteTitle', { name: team.name })}
      footer={<Button icon="share-variant-outline" label={t('sendInvitation')} onPress={sendInvitation} />}
      {...sheetProps}
    >
      <Text color="textSecondary">{t('inviteHint')}</Text>
      <QrCode text={invitationText} />
    </Sheet>
  );
}
