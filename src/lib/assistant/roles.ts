import { findNeighbour, hasPhrase, isFollowedBy, selectPhrases, type Phrase, type PhraseKind } from './phrase';
import type { Mention } from './types';

export type Role = 'to' | 'at' | 'from' | 'of';
export type MarkedMention = { mention: Mention; role: Role | null; canBeOrigin: boolean };

const ROLES: Role[] = ['to', 'at', 'from', 'of'];
/** Can stand between an adposition and its noun: "from the waypoint Cairn". */
const DETERMINER_KINDS: PhraseKind[] = ['filler', 'waypoint', 'position'];
const PLACE_KINDS: PhraseKind[] = ['mention', 'me', 'here'];

function getRole(phrases: Phrase[], phrase: Phrase): Role | null {
  const kind = findNeighbour(phrases, phrase, -1, DETERMINER_KINDS)?.kind;
  return ROLES.find((role) => role === kind) ?? null;
}

/** Without an adposition, an origin has to follow its offset: "move Cairn 50 m north" names no origin. */
export function listMarkedMentions(phrases: Phrase[]): MarkedMention[] {
  return selectPhrases(phrases, 'mention').map((phrase) => {
    const role = getRole(phrases, phrase);
    const isAfterOffset = findNeighbour(phrases, phrase, -1, ['waypoint', 'position'])?.kind === 'length';
    return { mention: phrase.mention, role, canBeOrigin: role === null ? isAfterOffset : role !== 'to' };
  });
}

/** Whether the command has "from me", "to here" or the like, with one of `roles`. */
export function hasUserInRole(phrases: Phrase[], ...roles: Role[]): boolean {
  return selectPhrases(phrases, 'me', 'here').some((phrase) => roles.some((role) => role === getRole(phrases, phrase)));
}

/** Whether a word for "waypoint" has neither an adposition nor a name beside it, as "mark" in "mark here and go to Cairn". */
export function hasDetachedNoun(phrases: Phrase[]): boolean {
  return selectPhrases(phrases, 'waypoint').some((noun) => {
    const neighbours = [findNeighbour(phrases, noun, -1, []), findNeighbour(phrases, noun, 1, [])];
    const isAfterAdposition = findNeighbour(phrases, noun, -1, [...DETERMINER_KINDS, 'me'])?.kind === 'to';
    return (
      !isAfterAdposition && getRole(phrases, noun) === null && !neighbours.some((phrase) => phrase?.kind === 'mention')
    );
  });
}

/** Whether an adposition has lost its noun, as in speech that was cut off after "100 m north of". */
export function hasDanglingAdposition(phrases: Phrase[]): boolean {
  return selectPhrases(phrases, ...ROLES).some((adposition) => {
    const noun = findNeighbour(phrases, adposition, 1, [...DETERMINER_KINDS, ...ROLES]);
    // A question may end in one: "what grid am I at".
    if (!noun) return adposition.kind !== 'at' || !hasPhrase(phrases, 'question', 'where');
    // "Of my waypoint" is not "of me".
    if (noun.kind === 'me' && adposition.kind !== 'at' && isFollowedBy(phrases, noun, 'waypoint')) return true;
    if (adposition.kind === 'from') return !PLACE_KINDS.includes(noun.kind);
    return adposition.kind === 'of' && ![...PLACE_KINDS, 'length'].includes(noun.kind);
  });
}
