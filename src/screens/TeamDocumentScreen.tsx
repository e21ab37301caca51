import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useJoinForm } from '../features/team/useJoinForm';
import { useTeamMessages } from '../features/team/useTeamText';
import type { Invitation, TeamDocument, TeamFile } from '../lib/team';
import { useRouteParams } from '../navigation/useRouteParams';
import { useServices } from '../services/ServicesContext';
import { getAuthorName, readTeamDocument } from '../store/teams/teamFiles';
import { EmptyState, Loading, Screen } from '../ui';

/** Opens an invitation or a teammate's file. */
export function TeamDocumentScreen(): ReactElement {
  const { uri } = useRouteParams<'TeamDocument'>().document;
  return <OpenedDocument key={uri} uri={uri} />;
}

function OpenedDocument({ uri }: { uri: string }): ReactElement {
  const { t } = useTranslation(['team', 'common']);
  const navigation = useNavigation();
  const { files } = useServices();
  const { describeFileError } = useTeamMessages();
  const [document, setDocument] = useState<TeamDocument | null>(null);
  useEffect(() => void readTeamDocument(files, uri).then(setDocument), [files, uri]);

  if (document?.kind === 'invitation') return <Confirmation invitation={document.invitation} />;
  if (document?.kind === 'teamFile') {
    const { file } = document;
    const invitation = { team: file.team, inviterName: getAuthorName(file), directoryName: null };
    return <Confirmation invitation={invitation} file={file} />;
  }
  return (
    <Screen title={t('title')}>
      {document ? (
        <EmptyState
          kind="error"
          icon="file-alert-outline"
          title={t('file.refusedTitle')}
          message={describeFileError(document.error)}
          action={{ label: t('common:close'), onPress: navigation.goBack }}
        />
      ) : (
        <Loading />
      )}
    </Screen>
  );
}

function Confirmation({ invitation, file }: { invitation: Invitation; file?: TeamFile }): ReactElement {
  const { t } = useTranslation('team');
  const { content, submitButton } = useJoinForm(invitation, file);
  return (
    <Screen title={t('title')} footer={submitButton}>
      {content}
    </Screen>
  );
}
