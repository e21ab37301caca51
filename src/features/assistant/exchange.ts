import type { Candidate, Interpretation, Mention, Problem, Proposal } from '../../lib/assistant';
import type { Fix } from '../../lib/location/fix';
import type { LocationStatus } from '../../lib/location/locationStatus';

/** The fix at the time of a command. A proposal does not move with the user while it waits for confirmation. */
export type FixSnapshot = { fix: Fix; status: LocationStatus };

export type Request = {
  text: string;
  interpretation: Interpretation;
  /** The age of the fix that `text` was read with. Null without a fix. */
  referenceAgeMs: number | null;
  choices: ReadonlyMap<Mention, Candidate>;
};

export type TrackAction = 'startTrack' | 'resumeTrack' | 'stopTrack';

export type DoneReply = { kind: 'done'; message: string; open: () => void };

export type Reply =
  | { kind: 'problem'; problem: Problem | { code: 'alreadyRecording' } | { code: 'notRecording' } }
  | { kind: 'choice'; mention: Mention }
  | { kind: 'needsFix' }
  | { kind: 'answer' | 'create' | 'navigate'; proposal: Proposal }
  | { kind: 'track'; action: TrackAction; trackName: string }
  | DoneReply;

export type Exchange = { request: Request; snapshot: FixSnapshot | null; reply: Reply };
