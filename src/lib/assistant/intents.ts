import { MAX_NAME_LENGTH } from '../waypoints';
import { isAmbiguousReading } from './ambiguities';
import { splitNewName } from './newName';
import { splitOffset } from './offset';
import {
  findNeighbour,
  getPhraseText,
  hasPhrase,
  isFollowedBy,
  selectPhrases,
  type Phrase,
  type PhraseKind,
  type Sentence,
} from './phrase';
import { hasDanglingAdposition, hasDetachedNoun, hasUserInRole, listMarkedMentions } from './roles';
import type { Interpretation, Offset, Place, Refusal } from './types';

const UNCLEAR: Refusal = { problem: { code: 'unclear' } };
const MISSING_PLACE: Refusal = { problem: { code: 'missingPlace' } };
const USER_PLACE: Place = { mention: null, offset: null };

const COMMON_KINDS: PhraseKind[] = ['filler', 'me', 'here', 'to', 'at', 'of', 'from'];
const PLACE_KINDS: PhraseKind[] = ['waypoint', 'position', 'mention', 'length'];
/** A command with any other kind of phrase is only half understood. */
const ALLOWED_KINDS = {
  startTrack: ['start', 'startTrack', 'track'],
  stopTrack: ['stop', 'stopTrack', 'track'],
  create: ['create', ...PLACE_KINDS],
  navigate: ['navigate', 'start', ...PLACE_KINDS],
  locate: ['question', 'where', 'precision', ...PLACE_KINDS],
  measure: [
    'question',
    'where',
    'distance',
    'bearing',
    'north',
    'angleUnit',
    'distanceUnit',
    'waypoint',
    'position',
    'mention',
  ],
} satisfies Record<string, PhraseKind[]>;

function fitsIntent(phrases: Phrase[], intent: keyof typeof ALLOWED_KINDS): boolean {
  const allowedKinds: PhraseKind[] = [...COMMON_KINDS, ...ALLOWED_KINDS[intent]];
  return phrases.every(({ kind }) => allowedKinds.includes(kind));
}

function readTrackCommand(phrases: Phrase[]): Interpretation {
  const hasTrack = hasPhrase(phrases, 'track');
  const isStart = hasPhrase(phrases, 'startTrack') || (hasTrack && hasPhrase(phrases, 'start'));
  const isStop = hasPhrase(phrases, 'stopTrack') || (hasTrack && hasPhrase(phrases, 'stop'));
  if (isStart && fitsIntent(phrases, 'startTrack')) return { command: { intent: 'startTrack' } };
  return isStop && fitsIntent(phrases, 'stopTrack') ? { command: { intent: 'stopTrack' } } : UNCLEAR;
}

/** Reads the one place of a command: a mention or the user, with or without an offset. */
function readTarget(phrases: Phrase[], offset: Offset | null): Place | Refusal {
  const [first, second] = listMarkedMentions(phrases);
  if (!first) return { mention: null, offset };
  const hasOtherOrigin = offset && (hasUserInRole(phrases, 'from', 'of') || hasPhrase(phrases, 'here'));
  const hasWrongRole = offset ? !first.canBeOrigin : first.role === 'from';
  return second || hasOtherOrigin || hasWrongRole ? UNCLEAR : { mention: first.mention, offset };
}

function readCreateCommand(phrases: Phrase[], target: Place, name: string | null): Interpretation {
  const hasVerb = hasPhrase(phrases, 'create');
  const hasNoun = hasPhrase(phrases, 'waypoint');
  const hasPlace = hasPhrase(phrases, 'mention', 'length', 'here') || (hasPhrase(phrases, 'position') && hasVerb);
  const isComplete = hasVerb ? hasNoun || hasPlace || name !== null : hasNoun && hasPlace;
  // "Mark the cairn" does not ask for a copy of the waypoint "Cairn".
  const isExistingWaypoint = !target.offset && target.mention?.candidates.some(({ waypoint }) => waypoint);
  const hasOwnPosition = selectPhrases(phrases, 'me').some((phrase) => isFollowedBy(phrases, phrase, 'position'));
  const hasTwoPlaces = target.mention && (hasOwnPosition || hasPhrase(phrases, 'here'));
  if (!isComplete || isExistingWaypoint || hasTwoPlaces || !fitsIntent(phrases, 'create')) return UNCLEAR;
  if (name !== null && name.length > MAX_NAME_LENGTH) return { problem: { code: 'tooLong' } };
  return { command: { intent: 'create', target, name } };
}

function readMeasureCommand(phrases: Phrase[]): Interpretation {
  const mentions = listMarkedMentions(phrases);
  if (mentions.length === 0) return MISSING_PLACE;
  const norths = selectPhrases(phrases, 'north');
  if (mentions.length > 2 || norths.length > 1 || !fitsIntent(phrases, 'measure')) return UNCLEAR;
  const units = {
    north: norths[0]?.north,
    angleUnit: selectPhrases(phrases, 'angleUnit')[0]?.unit,
    distanceUnit: selectPhrases(phrases, 'distanceUnit')[0]?.unit,
  };
  const [first, second = USER_PLACE] = mentions.map(({ mention }) => ({ mention, offset: null }));
  const [firstRole, secondRole] = mentions.map(({ role }) => role);

  let isFirstOrigin: boolean;
  if (mentions.length === 1) {
    // "How far am I from Cairn" is about the way there, but "bearing from Cairn" is not.
    isFirstOrigin = firstRole === 'from' && (hasPhrase(phrases, 'bearing') || hasUserInRole(phrases, 'to'));
  } else {
    isFirstOrigin = firstRole === 'from' || secondRole === 'to';
    const isSecondOrigin = secondRole === 'from' || firstRole === 'to';
    if (isFirstOrigin === isSecondOrigin) return UNCLEAR;
  }
  const [origin, target] = isFirstOrigin ? [first, second] : [second, first];
  return { command: { intent: 'measure', origin, target, units } };
}

function readPlaceCommand(phrases: Phrase[], offset: Offset | null, name: string | null): Interpretation {
  const isQuestion = hasPhrase(phrases, 'question', 'where');
  const isMeasurement =
    hasPhrase(phrases, 'distance', 'bearing') ||
    (hasPhrase(phrases, 'where') && hasPhrase(phrases, 'mention')) ||
    (isQuestion && hasPhrase(phrases, 'distanceUnit'));
  if (isMeasurement && name === null) return readMeasureCommand(phrases);

  const target = readTarget(phrases, offset);
  if ('problem' in target) return target;
  const isUser = !target.mention && !offset;
  if (name !== null || hasPhrase(phrases, 'create')) return readCreateCommand(phrases, target, name);
  if (hasPhrase(phrases, 'navigate')) {
    // "Move the waypoint 50 m east" is about the waypoint, not the user.
    const hasDirectObject = offset && hasPhrase(phrases, 'waypoint') && !hasPhrase(phrases, 'to');
    if (hasDirectObject || (target.mention && hasDetachedNoun(phrases)) || !fitsIntent(phrases, 'navigate'))
      return UNCLEAR;
    return isUser ? MISSING_PLACE : { command: { intent: 'navigate', target } };
  }

  const isCoordinate = !offset && target.mention?.candidates.some(({ reading }) => reading);
  const isNounFirst = hasPhrase(phrases, 'waypoint') && !isQuestion && (isCoordinate || offset || isUser);
  if (isNounFirst) return readCreateCommand(phrases, target, null);
  const asksForGrid =
    hasPhrase(phrases, 'position') || (hasPhrase(phrases, 'where') && hasPhrase(phrases, 'me', 'here'));
  const isAboutUnnamedWaypoint = isUser && hasPhrase(phrases, 'waypoint');
  // "My position is 100 m north of Cairn" is a statement.
  const isStatement = !isUser && hasPhrase(phrases, 'me') && !hasUserInRole(phrases, 'from', 'of') && offset;
  if (!asksForGrid || isCoordinate || isAboutUnnamedWaypoint || isStatement) return UNCLEAR;
  const precisionDigits = selectPhrases(phrases, 'precision')[0]?.precisionDigits;
  return fitsIntent(phrases, 'locate') ? { command: { intent: 'locate', target, precisionDigits } } : UNCLEAR;
}

function findUnknownWords(sentence: Sentence, phrases: Phrase[]): Refusal | undefined {
  const startIndex = phrases.findIndex(({ kind }) => kind === 'unknown' || kind === 'quotation');
  if (startIndex < 0) return undefined;
  let endIndex = startIndex + 1;
  while (['unknown', 'number'].includes(phrases[endIndex]?.kind)) endIndex++;
  const text = getPhraseText(sentence, phrases.slice(startIndex, endIndex));
  const isOnlyGap = !hasPhrase(phrases.slice(endIndex), 'unknown') && !hasPhrase(phrases, 'mention');
  const needsPlace = hasPhrase(phrases, 'navigate', 'distance', 'bearing', 'where') && !hasPhrase(phrases, 'length');
  return { problem: { code: isOnlyGap && needsPlace ? 'unknownPlace' : 'unknownWords', text } };
}

/** In "go 300 m north and mark it", the first verb only introduces the offset of the new waypoint. */
function omitOffsetVerb(phrases: Phrase[]): Phrase[] {
  const isOffsetVerb = (phrase: Phrase): boolean =>
    phrase.kind === 'navigate' &&
    findNeighbour(phrases, phrase, 1, ['filler'])?.kind === 'length' &&
    selectPhrases(phrases, 'create').some(({ startIndex }) => startIndex > phrase.startIndex);
  return phrases.filter((phrase) => !isOffsetVerb(phrase));
}

/** Builds the command that uses every one of `allPhrases`, in which adpositions precede their nouns. */
export function interpretPhrases(sentence: Sentence, allPhrases: Phrase[]): Interpretation {
  if (hasPhrase(allPhrases, 'negation')) return { problem: { code: 'negated' } };
  if (hasPhrase(allPhrases, 'unsupported')) return UNCLEAR;
  const { name, phrases } = splitNewName(sentence, allPhrases);
  const [invalidCoordinate] = selectPhrases(phrases, 'invalidCoordinate');
  if (invalidCoordinate) return { problem: { code: 'invalidCoordinate', error: invalidCoordinate.error } };
  const unknownWords = findUnknownWords(sentence, phrases);
  if (unknownWords) return unknownWords;
  if (hasPhrase(phrases, 'track', 'startTrack', 'stopTrack'))
    return name === null ? readTrackCommand(phrases) : UNCLEAR;
  if (isAmbiguousReading(sentence, phrases)) return UNCLEAR;

  const split = splitOffset(sentence, phrases);
  if ('problem' in split) return split;
  if (hasDanglingAdposition(split.phrases)) return MISSING_PLACE;
  return readPlaceCommand(omitOffsetVerb(split.phrases), split.offset, name);
}
