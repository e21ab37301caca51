import { computeDestination } from '../../../src/lib/geodesy';
import {
  createNextVersion,
  getMemberFileName,
  parseTeamDocument,
  serializeInvitation,
  serializeTeamFile,
  type SharedContent,
  type TeamFile,
  type TeamIdentity,
  type TeamRecord,
} from '../../../src/lib/team';
import { readReplica } from '../../../src/db/teamRepository';
import { navigationRef } from '../../../src/navigation/navigationRef';
import type { Runtime } from '../../../src/shell/runtime';
import { createPreviewDirectories } from '../standIns/directories';
import { reportDeviceEvent, simulator } from './simulator';

const MEMBER = { id: 'simulated-teammate', name: 'Alpha 1' };
const INVITING_TEAM = { id: 'b1e55ed0-simulated-team', name: 'Ridge party' };
const FINDS = [
  { name: 'Boot print', symbolCode: 'unknown-unit' },
  { name: 'Stream crossing', symbolCode: 'water' },
  { name: 'Shelter', symbolCode: 'camp' },
];
const YEAR_MS = 365 * 86_400_000;

export const TEAMMATE_ACTIONS = {
  invite: 'Sends an invitation',
  add: 'Adds a waypoint',
  move: 'Moves a waypoint',
  delete: 'Deletes a waypoint',
  moveWithWrongClock: 'Moves one, clock a year ahead',
  truncate: 'Leaves a half-written file',
  upgrade: 'Writes a newer file version',
} as const;

export type TeammateAction = keyof typeof TEAMMATE_ACTIONS;

function createFind(index: number, nowMs: number): TeamRecord {
  const position = computeDestination(simulator.getState().position, 70 * index + 20, 600 + 250 * index);
  const content = { ...FINDS[index % FINDS.length], position, precisionDigits: 5, altitudeM: null, note: '' } as const;
  return { id: crypto.randomUUID(), ownerId: MEMBER.id, editorId: MEMBER.id, epoch: 0, updatedAt: nowMs, content };
}

function editRecords(records: TeamRecord[], action: TeammateAction, updatedAt: number): TeamRecord[] {
  if (action === 'add') {
    return [...records, createFind(records.filter(({ ownerId }) => ownerId === MEMBER.id).length, updatedAt)];
  }
  const target = records.find(({ content }) => content !== null);
  if (!target?.content || action === 'truncate' || action === 'upgrade') return records;
  const moved: SharedContent = { ...target.content, position: computeDestination(target.content.position, 0, 200) };
  const edit = { editorId: MEMBER.id, updatedAt, content: action === 'delete' ? null : moved };
  return records.map((record) => (record === target ? createNextVersion(record, edit) : record));
}

/** Alpha knows all that the app knows, and also what only Alpha's previous file holds. */
async function buildFile(runtime: Runtime, team: TeamIdentity, uri: string, action: TeammateAction): Promise<TeamFile> {
  const { files, clock } = runtime.services;
  const { entries } = await readReplica(runtime.database, team.id);
  const previousBytes = (await files.getSizeBytes(uri)) === null ? undefined : await files.readBytes(uri);
  const previous = parseTeamDocument(new TextDecoder().decode(previousBytes));
  const records = [
    ...(previous.kind === 'teamFile' ? previous.file.records : []),
    ...entries.map((entry) => entry.record),
  ];
  const nowMs = clock.getNowMs() + (action === 'moveWithWrongClock' ? YEAR_MS : 0);
  return {
    team: { id: team.id, name: team.name },
    authorId: MEMBER.id,
    members: [{ ...MEMBER, sequence: Date.now(), syncedAt: nowMs, hasLeft: false }],
    records: editRecords([...new Map(records.map((record) => [record.id, record])).values()], action, nowMs),
  };
}

function openDocument(uri: string): void {
  navigationRef.navigate('TeamDocument', { document: { uri, name: 'Romer.json' } });
}

/**
 * Acts as a member of the user's latest team. The result is a file in the simulated cloud directory; when the team
 * uses none, the file is opened in the app as if it had arrived in a message.
 */
export async function simulateTeammate(runtime: Runtime, action: TeammateAction): Promise<void> {
  const { files } = runtime.services;
  const { directory } = createPreviewDirectories(files);
  if (action === 'invite') {
    const uri = files.getCacheUri('invitation.json');
    await files.write(
      uri,
      serializeInvitation({ team: INVITING_TEAM, inviterName: MEMBER.name, directoryName: directory.name }),
    );
    return openDocument(uri);
  }

  const team = runtime.stores.teams.getState().teams.at(-1);
  if (!team) return reportDeviceEvent({ source: 'Teammate', text: 'Create or join a team first.' });
  const uri = `${directory.uri}/${getMemberFileName(team.id, MEMBER.id)}`;
  let text = serializeTeamFile(await buildFile(runtime, team, uri, action));
  if (action === 'truncate') text = text.slice(0, text.length / 2);
  if (action === 'upgrade') text = text.replace('"version":1', '"version":2');
  await files.write(uri, text);
  if (!team.directory) return openDocument(uri);
  reportDeviceEvent({
    source: 'Teammate',
    text: `${MEMBER.name} wrote to the cloud folder. Tap Sync in ${team.name}.`,
  });
}
