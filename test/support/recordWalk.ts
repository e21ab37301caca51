import type { Fix } from '../../src/lib/location/fix';
import { changeRecordingState, createRecording, recordFix, type RecordingChange } from '../../src/lib/tracks/recording';

/** Records `fixes` without a database, and stops at the last one. */
export function recordWalk(fixes: readonly Fix[]) {
  let recording = createRecording('walk', 'Walk', fixes[0].timeMs);
  const changes: RecordingChange[] = [];
  for (const fix of fixes) {
    const change = recordFix(recording, fix);
    if (change) changes.push(change);
    recording = change?.recording ?? recording;
  }
  const lastChange = changeRecordingState(recording, 'stopped', fixes[fixes.length - 1].timeMs);
  changes.push(lastChange);
  return {
    track: lastChange.recording.track,
    points: changes.flatMap(({ points }) => points),
    outline: changes.flatMap(({ vertices }) => vertices),
  };
}
