import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../ui';
import { LocationStateView } from '../location/LocationStateView';
import { CandidateList } from './CandidateList';
import { CreateSheet } from './CreateSheet';
import type { Exchange } from './exchange';
import { NavigateSheet } from './NavigateSheet';
import { ProposalView } from './ProposalView';
import { TrackSheet } from './TrackSheet';
import type { Assistant } from './useAssistant';
import { useReplyText } from './useReplyText';

type ReplyViewProps = { exchange: Exchange; assistant: Assistant; onCancel: () => void };

export function ReplyView({
  exchange: { request, reply, snapshot },
  assistant,
  onCancel,
}: ReplyViewProps): ReactElement {
  const { t } = useTranslation('assistant');
  const { getMessage } = useReplyText();
  const fixProps = { snapshot, referenceAgeMs: request.referenceAgeMs, onRefresh: assistant.refresh };

  switch (reply.kind) {
    case 'problem':
      return (
        <Banner
          tone="warning"
          icon="help-circle-outline"
          title={t('problem.title')}
          message={getMessage(reply) ?? ''}
        />
      );
    case 'choice':
      return (
        <CandidateList
          mention={reply.mention}
          userPosition={snapshot?.fix.position}
          onChoose={(candidate) => assistant.choose(reply.mention, candidate)}
        />
      );
    case 'needsFix':
      return <LocationStateView />;
    case 'answer':
      return <ProposalView proposal={reply.proposal} {...fixProps} />;
    case 'create':
      return <CreateSheet proposal={reply.proposal} {...fixProps} onDone={assistant.complete} onCancel={onCancel} />;
    case 'navigate':
      return (
        <NavigateSheet proposal={reply.proposal} {...fixProps} onStarted={assistant.dismiss} onCancel={onCancel} />
      );
    case 'track':
      return (
        <TrackSheet
          action={reply.action}
          trackName={reply.trackName}
          {...fixProps}
          onDone={assistant.complete}
          onCancel={onCancel}
        />
      );
    case 'done':
      return <Banner tone="success" message={reply.message} action={{ label: t('done.open'), onPress: reply.open }} />;
  }
}
