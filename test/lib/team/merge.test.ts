import {
  buildTeam,
  compareVersions,
  createNextVersion,
  getSharedContent,
  MAX_TEAM_RECORD_COUNT,
  mergeMembers,
  planMerge,
  type Replica,
  type TeamFile,
  type TeamRecord,
} from '../../../src/lib/team';
import { createTestWaypoint } from '../../support/waypoints';

const NOW_MS = Date.UTC(2027, 5, 14);
const YEAR_MS = 365 * 86_400_000;
const CONTENT = getSharedContent(createTestWaypoint('Shelter'));
const CONTEXT = { nowMs: NOW_MS, createId: () => 'new-id' };
const team = buildTeam({ id: 'team', name: 'Ridge party' }, 'sierra', 'Sierra', NOW_MS);
const EMPTY_REPLICA: Replica = { team, entries: [], waypoints: [], deletedWaypoints: [], keptWaypoints: [] };

function createRecord(fields: Partial<TeamRecord> = {}): TeamRecord {
  return {
    id: 'record',
    ownerId: 'alpha',
    editorId: 'alpha',
    epoch: 0,
    updatedAt: NOW_MS,
    content: CONTENT,
    ...fields,
  };
}

function createFile(records: TeamRecord[], teamId = team.id): TeamFile {
  return { team: { id: teamId, name: team.name }, authorId: 'alpha', members: [], records };
}

describe('compareVersions', () => {
  it.each<[string, Partial<TeamRecord>, Partial<TeamRecord>]>([
    ['the later time', { updatedAt: NOW_MS + 1 }, { editorId: 'zoe' }],
    ['the greater editor id at the same time', { editorId: 'zoe' }, {}],
    ['an edit over a deletion by the same editor at the same time', {}, { content: null }],
    ['the later epoch over a later time', { epoch: 1 }, { updatedAt: NOW_MS + YEAR_MS }],
  ])('prefers %s', (_, winner, loser) => {
    expect(compareVersions(createRecord(winner), createRecord(loser))).toBeGreaterThan(0);
    expect(compareVersions(createRecord(loser), createRecord(winner))).toBeLessThan(0);
  });
});

describe('createNextVersion', () => {
  const edit = { editorId: 'sierra', updatedAt: NOW_MS, content: CONTENT };

  it('dates an edit just after a version from a clock that is slightly ahead', () => {
    const previous = createRecord({ updatedAt: NOW_MS + 30_000 });
    expect(createNextVersion(previous, edit)).toMatchObject({ epoch: 0, updatedAt: NOW_MS + 30_001 });
  });

  it('starts an epoch at the current time after a version from the far future', () => {
    const previous = createRecord({ updatedAt: 8.64e15 });
    expect(createNextVersion(previous, edit)).toMatchObject({ epoch: 1, updatedAt: NOW_MS });
  });
});

describe('planMerge', () => {
  it('gives a received waypoint a new id, so that a file cannot name a private waypoint', () => {
    const { addedWaypoints } = planMerge(EMPTY_REPLICA, [createFile([createRecord({ id: 'private-id' })])], CONTEXT);
    expect(addedWaypoints).toMatchObject([{ id: 'new-id', teamId: 'team', source: 'team' }]);
  });

  it('ignores the file of another team', () => {
    expect(planMerge(EMPTY_REPLICA, [createFile([createRecord()], 'other')], CONTEXT).records).toEqual([]);
  });

  it('keeps the deletion marker of a waypoint that it never had, without a notice', () => {
    const record = createRecord({ content: null });
    expect(planMerge(EMPTY_REPLICA, [createFile([record])], CONTEXT).changedEntries).toEqual([
      { record, waypointId: null, hasDeletionNotice: false },
    ]);
  });

  it('refuses the file that would exceed the record limit', () => {
    const markers = Array.from({ length: MAX_TEAM_RECORD_COUNT }, (_, index) =>
      createRecord({ id: `marker-${index}`, content: null }),
    );
    const excessFile = createFile([createRecord()]);
    const plan = planMerge(EMPTY_REPLICA, [createFile(markers), excessFile], CONTEXT);
    expect(plan.refusedFiles).toEqual([excessFile]);
    expect(plan.addedWaypoints).toEqual([]);
  });
});

describe('mergeMembers', () => {
  it('orders entries by sequence number and not by time', () => {
    const older = { id: 'alpha', name: 'Alpha', sequence: 1, syncedAt: NOW_MS + YEAR_MS, hasLeft: false };
    const newer = { ...older, sequence: 2, syncedAt: NOW_MS };
    expect(mergeMembers([newer], [older])).toEqual([newer]);
  });
});
