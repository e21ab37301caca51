import { createStore, type StoreApi } from 'zustand/vanilla';

import { readThinnedTrackOutline, readTrackOutline } from '../db/trackPointRepository';
import { deleteTrack, readRecording, readTracks, writeRecordingChange, writeTrackName } from '../db/trackRepository';
import type { Fix } from '../lib/location/fix';
import { getFixAgeMs, STALE_FIX_AGE_MS } from '../lib/location/locationStatus';
import {
  changeRecordingState,
  createRecording,
  getElapsedTimeMs,
  MAX_RECEPTION_LOSS_MS,
  MAX_RESTART_LOSS_MS,
  recordFix,
  type Recording,
  type RecordingChange,
} from '../lib/tracks/recording';
import type { Track, TrackVertex } from '../lib/tracks/types';
import { nameSchema } from '../lib/waypoints';
import type { StoreDependencies } from './dependencies';
import type { LocationStore } from './locationStore';
import { createTaskQueue } from '../lib/concurrency/taskQueue';

export type TrackState = {
  /** The stopped tracks, newest first. */
  tracks: Track[];
  /** The track that is recording or paused. */
  activeTrack: Track | null;
  recording: Recording | null;
  /** True while fixes wait in memory because the database refuses them. Each new fix tries again. */
  hasUnsavedFixes: boolean;
  load: () => Promise<void>;
  /** Does nothing while there is an active track. */
  startRecording: (name: string) => Promise<void>;
  pauseRecording: () => Promise<void>;
  resumeRecording: () => Promise<void>;
  /** Resolves to null, and keeps nothing, if no point was recorded. */
  stopRecording: () => Promise<Track | null>;
  renameTrack: (id: string, name: string) => Promise<void>;
  deleteTrack: (id: string) => Promise<void>;
  readOutline: (id: string, startIndex?: number) => Promise<TrackVertex[]>;
  readThinnedOutline: (track: Track, count: number) => Promise<TrackVertex[]>;
  /** Resolves once the fixes received so far are written. */
  waitForWrites: () => Promise<void>;
};

export type TrackStore = StoreApi<TrackState>;

type Dependencies = Pick<StoreDependencies, 'database' | 'clock' | 'ids'> & { locationStore: LocationStore };

export function isRecording({ activeTrack }: TrackState): boolean {
  return activeTrack?.state === 'recording';
}

export function getRecordingTimeMs({ recording }: TrackState, nowMs: number): number {
  return recording ? getElapsedTimeMs(recording, nowMs) : 0;
}

export function findTrack({ tracks, activeTrack }: TrackState, id: string): Track | undefined {
  return activeTrack?.id === id ? activeTrack : tracks.find((track) => track.id === id);
}

export function createTrackStore({ database, clock, ids, locationStore }: Dependencies): TrackStore {
  return createStore<TrackState>((set, get) => {
    const enqueueTask = createTaskQueue();
    const unsavedFixes: Fix[] = [];
    let maxLossMs = MAX_RESTART_LOSS_MS;

    async function reloadTracks(): Promise<void> {
      const tracks = (await readTracks(database)).filter(({ state }) => state === 'stopped');
      const recording = await readRecording(database);
      set({ tracks, recording, activeTrack: recording?.track ?? null });
    }

    async function storeChange(change: RecordingChange): Promise<void> {
      await database.runTransaction((transaction) => writeRecordingChange(transaction, change));
      const { recording } = change;
      if (recording.track.state === 'stopped') await reloadTracks();
      else set({ recording, activeTrack: recording.track });
    }

    async function storeUnsavedFixes(): Promise<void> {
      while (unsavedFixes.length > 0) {
        const { recording } = get();
        const change = recording && recordFix(recording, unsavedFixes[0], maxLossMs);
        if (change) {
          await storeChange(change);
          maxLossMs = MAX_RECEPTION_LOSS_MS;
        }
        unsavedFixes.shift();
      }
      if (get().hasUnsavedFixes) set({ hasUnsavedFixes: false });
    }

    function receiveFix(fix: Fix | null): void {
      if (fix === null || !isRecording(get())) return;
      // The receiver first reports its cached position, which must not start a segment.
      const isOld = getFixAgeMs(fix, clock.getNowMs()) > STALE_FIX_AGE_MS;
      if (isOld && !get().recording?.meter.segment) return;
      unsavedFixes.push(fix);
      enqueueTask(storeUnsavedFixes).catch(() => set({ hasUnsavedFixes: true }));
    }
    locationStore.subscribe(({ fix }, previous) => {
      if (fix !== previous.fix) receiveFix(fix);
    });

    async function changeState(state: Track['state']): Promise<void> {
      await storeUnsavedFixes();
      const { recording } = get();
      if (recording === null || recording.track.state === state) return;
      await storeChange(changeRecordingState(recording, state, clock.getNowMs()));
      receiveFix(locationStore.getState().fix);
    }

    async function startRecording(name: string): Promise<void> {
      if (get().recording !== null) return;
      const recording = createRecording(ids.createId(), nameSchema.parse(name), clock.getNowMs());
      await storeChange({ recording, points: [], vertices: [] });
      receiveFix(locationStore.getState().fix);
    }

    async function removeTrack(id: string): Promise<void> {
      await deleteTrack(database, id);
      await reloadTracks();
    }

    async function stopRecording(): Promise<Track | null> {
      await storeUnsavedFixes();
      const { activeTrack } = get();
      if (activeTrack === null) return null;
      await (activeTrack.pointCount === 0 ? removeTrack(activeTrack.id) : changeState('stopped'));
      return findTrack(get(), activeTrack.id) ?? null;
    }

    async function renameTrack(id: string, name: string): Promise<void> {
      await writeTrackName(database, id, nameSchema.parse(name));
      await reloadTracks();
    }

    return {
      tracks: [],
      activeTrack: null,
      recording: null,
      hasUnsavedFixes: false,
      load: () => enqueueTask(reloadTracks),
      startRecording: (name) => enqueueTask(() => startRecording(name)),
      pauseRecording: () => enqueueTask(() => changeState('paused')),
      resumeRecording: () => enqueueTask(() => changeState('recording')),
      stopRecording: () => enqueueTask(stopRecording),
      renameTrack: (id, name) => enqueueTask(() => renameTrack(id, name)),
      deleteTrack: (id) => enqueueTask(() => removeTrack(id)),
      readOutline: (id, startIndex) => readTrackOutline(database, id, startIndex),
      readThinnedOutline: (track, count) => readThinnedTrackOutline(database, track, count),
      waitForWrites: () => enqueueTask(async () => undefined),
    };
  });
}
