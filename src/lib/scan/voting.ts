// Combines what the captures saw of one coordinate, character by character.
import { isNearAny } from '../coordinates/parse/proximity';
import type { CoordinateMatch, CoordinateReading } from '../coordinates/parse/types';
import { alignCharacters } from './alignment';
import type { Sighting } from './captureReader';
import { listCompletionMarks, listDisputeMarks, listRepairMarks, mergeMarks } from './characterMarks';
import { FAR_DISTANCE_M } from './distanceFlags';
import type { PageContext } from './pageContext';
import type { CharacterMark } from './types';

export type Verdict = {
  reading: CoordinateReading;
  alternatives: CoordinateReading[];
  marks: CharacterMark[];
  /** At least two captures read exactly this without repair, and no capture read anything else. */
  isUnanimous: boolean;
};

function getReading({
  span: _span,
  alternatives: _alternatives,
  ...reading
}: Partial<CoordinateMatch> & CoordinateReading): CoordinateReading {
  return reading;
}

/** Orders by agreement, then by closeness to an anchor, then by length, as characters are lost more often than added. */
function rankSightings(sightings: Sighting[], { anchors }: PageContext): Sighting[] {
  const computeRank = ({ match, cost }: Sighting): number =>
    100 * sightings.filter((other) => other.match.text === match.text).length +
    120 * Number(isNearAny(match.position, anchors, FAR_DISTANCE_M)) +
    2 * match.text.length -
    cost;
  return [...sightings].sort((first, second) => computeRank(second) - computeRank(first));
}

/** Replaces each character of `text` on which the other captures outvote it. */
function voteCharacters(text: string, otherTexts: string[]): string {
  const alignments = otherTexts.map((otherText) => alignCharacters(text, otherText).others);
  return text.replace(/[^ ]/g, (character, index: number) => {
    const votes = [character, ...alignments.map((others) => others[index])].filter((vote) => vote !== '');
    return votes.find((vote) => 2 * votes.filter((other) => other === vote).length > votes.length) ?? character;
  });
}

/** The vote can give a text that no capture has; it stands only if it is valid and no less plausible. */
function electMatch(best: CoordinateMatch, otherTexts: string[], context: PageContext): CoordinateMatch {
  const votedText = voteCharacters(best.text, otherTexts);
  if (votedText === best.text) return best;
  const [voted] = context.parse(`position: ${votedText}`).matches;
  if (voted?.text !== votedText) return best;
  const isNear = ({ position }: CoordinateMatch): boolean => isNearAny(position, context.anchors, FAR_DISTANCE_M);
  if (isNear(best) && !isNear(voted)) return best;
  return { ...voted, completedPrefix: best.completedPrefix && votedText.slice(0, best.completedPrefix.length) };
}

export function voteOnSightings(sightings: Sighting[], context: PageContext): Verdict {
  const isAgreed = sightings.every(({ match }) => match.text === sightings[0].match.text);
  const ranked = isAgreed
    ? [...sightings].sort((first, second) => first.cost - second.cost)
    : rankSightings(sightings, context);
  const [best, ...others] = ranked;
  const match = isAgreed
    ? best.match
    : electMatch(
        best.match,
        others.map((other) => other.match.text),
        context,
      );
  const { text, completedPrefix = '' } = match;

  const dissenting = ranked.map((sighting) => sighting.match).filter((other) => other.text !== text);
  const alternatives = new Map([...match.alternatives, ...dissenting].map((other) => [other.text, getReading(other)]));
  const marks = mergeMarks([
    ...listDisputeMarks(
      text,
      dissenting.map((other) => other.text),
    ),
    ...(best.cost > 0 ? listRepairMarks(text, best.recognizedText, completedPrefix.length) : []),
    ...listCompletionMarks(completedPrefix),
  ]);
  const isUnanimous = isAgreed && sightings.filter(({ cost, isDoubtful }) => cost === 0 && !isDoubtful).length >= 2;
  return { reading: getReading(match), alternatives: [...alternatives.values()], marks, isUnanimous };
}
