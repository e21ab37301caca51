import { toTrueBearingDeg, type BearingFrame } from '../bearing';
import { computeDestination, type Position } from '../geodesy';
import { METRES_PER_UNIT } from '../units';
import type { Candidate, DistanceUnit, Mention, Offset, Place, PlaceCommand, Refusal } from './types';

export type ProposalContext = {
  /** Null without a fix. */
  user: Candidate | null;
  choices: ReadonlyMap<Mention, Candidate>;
  paceCountPer100m: number;
  getBearingFrame: (origin: Position) => BearingFrame;
};

/** An offset with the settings filled in. */
export type AppliedOffset = Offset & { origin: Candidate; frame: BearingFrame };

export type Proposal = {
  command: PlaceCommand;
  target: Candidate;
  offset: AppliedOffset | null;
  /** Where range and bearing are measured from. Null without a fix. */
  origin: Candidate | null;
  /** Whether the result is only as good as the user's fix. */
  dependsOnFix: boolean;
};

export type Resolution = { proposal: Proposal } | { ambiguousMention: Mention } | { needsFix: true } | Refusal;

const MAX_OFFSET_M = 1_000_000;
const METRES_PER_YARD = 0.9144;

export function getMetresPerUnit(unit: DistanceUnit, paceCountPer100m: number): number {
  return { ...METRES_PER_UNIT, yd: METRES_PER_YARD, pace: 100 / paceCountPer100m }[unit];
}

function getAnchor({ mention }: Place, { user, choices }: ProposalContext): Candidate | null {
  return mention ? (choices.get(mention) ?? mention.candidates[0]) : user;
}

/** Turns the places of a command into positions, or says what is still needed. */
export function resolveCommand(command: PlaceCommand, context: ProposalContext): Resolution {
  const places = command.intent === 'measure' ? [command.target, command.origin] : [command.target];
  const ambiguousMention = places
    .map(({ mention }) => mention)
    .find((mention) => mention && mention.candidates.length > 1 && !context.choices.has(mention));
  if (ambiguousMention) return { ambiguousMention };

  const anchor = getAnchor(command.target, context);
  const origin = command.intent === 'measure' ? getAnchor(command.origin, context) : context.user;
  if (!anchor || (command.intent === 'measure' && !origin)) return { needsFix: true };
  const proposal = {
    command,
    target: anchor,
    offset: null,
    origin,
    dependsOnFix: places.some(({ mention }) => !mention),
  };
  const { offset } = command.target;
  if (!offset) return { proposal };

  const { distance, bearing } = offset;
  const distanceM = distance.value * getMetresPerUnit(distance.unit, context.paceCountPer100m);
  if (distanceM > MAX_OFFSET_M) return { problem: { code: 'invalidDistance' } };
  const userFrame = context.getBearingFrame(anchor.position);
  const frame = { ...userFrame, north: bearing.north ?? userFrame.north, unit: bearing.unit ?? userFrame.unit };
  const position = computeDestination(anchor.position, toTrueBearingDeg(bearing.value, frame), distanceM);
  const target = { position, precisionDigits: anchor.precisionDigits };
  return { proposal: { ...proposal, target, offset: { ...offset, origin: anchor, frame } } };
}
