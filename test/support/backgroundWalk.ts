import type { Position } from '../../src/lib/geodesy';
import type { FakeServices } from '../fakes';
import { simulateWalk, WALK_START, type WalkStage } from './simulatedWalk';

/** Delivers one fix a second through the background task, advancing the clock. Returns the last position. */
export async function walkInBackground(
  { backgroundLocation, clock }: Pick<FakeServices, 'backgroundLocation' | 'clock'>,
  stages: WalkStage[],
  start: Position = WALK_START,
): Promise<Position> {
  const fixes = simulateWalk(stages, { start, startTimeMs: clock.getNowMs() + 1000 });
  for (const fix of fixes) {
    clock.advanceMs(1000);
    await backgroundLocation.emitFixes([fix]);
  }
  return fixes[fixes.length - 1].position;
}
