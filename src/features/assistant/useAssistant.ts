import { useEffect, useEffectEvent, useState } from 'react';

import { resolveCommand, type Candidate, type Mention } from '../../lib/assistant';
import { getFixAgeMs, getLocationStatus, hasPosition, limitFixPrecision } from '../../lib/location/locationStatus';
import { useServices } from '../../services/ServicesContext';
import { useSetting, useStores } from '../../store/StoresContext';
import { useLocationWatch } from '../location/useLocation';
import { useFormatters } from '../units/useFormatters';
import type { DoneReply, Exchange, FixSnapshot, Reply, Request } from './exchange';
import { useCommandParser } from './useCommandParser';

export type Assistant = {
  exchange: Exchange | null;
  submit: (text: string) => Reply;
  choose: (mention: Mention, candidate: Candidate) => void;
  /** Answers the same request from the latest fix. */
  refresh: () => void;
  complete: (reply: DoneReply) => void;
  dismiss: () => void;
};

const FULL_PRECISION_DIGITS = 5;
const REPLY_KINDS = { create: 'create', navigate: 'navigate', measure: 'answer', locate: 'answer' } as const;

export function toUserCandidate({ fix, status }: FixSnapshot): Candidate {
  return { position: fix.position, precisionDigits: limitFixPrecision(FULL_PRECISION_DIGITS, status) };
}

/** Holds the latest command and the reply to it. It never saves or starts anything. */
export function useAssistant(): Assistant {
  const { clock } = useServices();
  const { location, tracks } = useStores();
  const { getBearingFrame } = useFormatters();
  const paceCountPer100m = useSetting('paceCountPer100m');
  const parseText = useCommandParser();
  const [exchange, setExchange] = useState<Exchange | null>(null);
  useLocationWatch();

  function takeSnapshot(): FixSnapshot | null {
    const { access, fix } = location.getState();
    const status = getLocationStatus({ access, fix }, clock.getNowMs());
    return fix && hasPosition(status) ? { fix, status } : null;
  }

  function getTrackReply(intent: 'startTrack' | 'stopTrack'): Reply {
    const { activeTrack } = tracks.getState();
    if (!activeTrack) {
      if (intent === 'stopTrack') return { kind: 'problem', problem: { code: 'notRecording' } };
      return { kind: 'track', action: 'startTrack', trackName: '' };
    }
    if (intent === 'stopTrack') return { kind: 'track', action: 'stopTrack', trackName: activeTrack.name };
    if (activeTrack.state === 'paused') return { kind: 'track', action: 'resumeTrack', trackName: activeTrack.name };
    return { kind: 'problem', problem: { code: 'alreadyRecording' } };
  }

  function getReply({ interpretation, choices }: Request, snapshot: FixSnapshot | null): Reply {
    if ('problem' in interpretation) return { kind: 'problem', problem: interpretation.problem };
    const { command } = interpretation;
    if (!('target' in command)) return getTrackReply(command.intent);
    const user = snapshot && toUserCandidate(snapshot);
    const resolution = resolveCommand(command, { user, choices, paceCountPer100m, getBearingFrame });
    if ('problem' in resolution) return { kind: 'problem', problem: resolution.problem };
    if ('ambiguousMention' in resolution) return { kind: 'choice', mention: resolution.ambiguousMention };
    if ('needsFix' in resolution) return { kind: 'needsFix' };
    return { kind: REPLY_KINDS[command.intent], proposal: resolution.proposal };
  }

  function answerRequest(request: Request): Reply {
    const snapshot = takeSnapshot();
    const reply = getReply(request, snapshot);
    setExchange({ request, snapshot, reply });
    return reply;
  }

  function submitText(text: string): Reply {
    const { fix } = location.getState();
    const referenceAgeMs = fix && getFixAgeMs(fix, clock.getNowMs());
    return answerRequest({ text, interpretation: parseText(text), referenceAgeMs, choices: new Map() });
  }

  function refresh(): void {
    if (exchange) answerRequest(exchange.request);
  }

  const isWaitingForFix = exchange?.reply.kind === 'needsFix';
  const handleLocationChange = useEffectEvent(() => takeSnapshot() && refresh());
  useEffect(
    () => (isWaitingForFix ? location.subscribe(() => handleLocationChange()) : undefined),
    [isWaitingForFix, location],
  );

  return {
    exchange,
    submit: submitText,
    choose: (mention, candidate) => {
      if (!exchange) return;
      answerRequest({ ...exchange.request, choices: new Map(exchange.request.choices).set(mention, candidate) });
    },
    refresh,
    complete: (reply) => setExchange((current) => current && { ...current, reply }),
    dismiss: () => setExchange(null),
  };
}
