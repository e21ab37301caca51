import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { createSpokenText } from '../../i18n/spokenText';
import type { Proposal } from '../../lib/assistant';
import { ignoreError } from '../../lib/concurrency/ignoreError';
import { formatPosition, resolveFormatOptions } from '../../lib/coordinates';
import { hasPosition } from '../../lib/location/locationStatus';
import { useServices } from '../../services/ServicesContext';
import { useSetting } from '../../store/StoresContext';
import { useLocationStatus } from '../location/useLocation';
import type { Exchange } from './exchange';
import { useReplyText } from './useReplyText';

/** Speaks each new reply while voice is on in the settings. */
export function useSpokenReply(exchange: Exchange | null): void {
  const { t, i18n } = useTranslation(['guidance', 'position']);
  const { speech } = useServices();
  const isVoiceEnabled = useSetting('isVoiceEnabled');
  const unitSystem = useSetting('unitSystem');
  const locationStatus = useLocationStatus();
  const replyText = useReplyText();

  function listProposalSentences(proposal: Proposal): string[] {
    const { command, target } = proposal;
    const spokenText = createSpokenText(i18n, unitSystem);
    const name = target.waypoint ? [`${target.waypoint.name}.`] : [];
    const measurement = replyText.measureProposal(proposal);
    if (measurement && (command.intent === 'measure' || command.intent === 'navigate')) {
      return [...name, spokenText.speakRangeAndBearing(measurement.distanceM, measurement.bearing)];
    }
    const options = resolveFormatOptions(target.position, replyText.getTargetOptions(proposal));
    return [...name, t('speech.grid', { grid: spokenText.speakGrid(formatPosition(target.position, options)) })];
  }

  const speakReply = useEffectEvent(({ reply, snapshot }: Exchange) => {
    if (!isVoiceEnabled) return;
    const proposal = 'proposal' in reply ? reply.proposal : null;
    const status = proposal?.dependsOnFix ? snapshot?.status : undefined;
    const sentences = [
      reply.kind === 'needsFix' && !hasPosition(locationStatus) ? t(`position:location.title.${locationStatus}`) : null,
      status === 'stale' || status === 'approximate' ? t(`position:location.message.${status}`) : null,
      ...(proposal ? listProposalSentences(proposal) : []),
      replyText.getMessage(reply),
    ];
    speech.speak(sentences.filter(Boolean).join(' '), i18n.language).catch(ignoreError);
  });

  useEffect(() => {
    if (exchange) speakReply(exchange);
  }, [exchange]);
}
