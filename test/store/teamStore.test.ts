import { getMemberFileName, MAX_TEAM_FILE_BYTES } from '../../src/lib/team';
import { applyStopEdit, resolveStops, reverseStops } from '../../src/lib/routes';
import { startRuntime } from '../support/startRuntime';
import { captureOwnFile, POSITION, startTeam, syncInOrder, TEAM, type Device } from '../support/teams';

const MINUTE_MS = 60_000;
const YEAR_MS = 365 * 86_400_000;

/** Alex has shared "Shelter", and every member has it. */
async function startSharing(names = ['Alex', 'Sam']) {
  const devices = await startTeam(names);
  await devices[0].shareNewWaypoint('Shelter');
  await syncInOrder(...devices, devices[0]);
  return devices;
}

function getFileUri({ services, memberId }: Device) {
  return `${services.directories.directory.uri}/${getMemberFileName(TEAM.id, memberId)}`;
}

async function readOwnFileText(device: Device) {
  return new TextDecoder().decode(await device.services.files.readBytes(getFileUri(device)));
}

function deleteWaypoint(device: Device, name: string) {
  return device.getWaypoints().deleteWaypoints([device.findWaypoint(name).id]);
}

describe('sharing', () => {
  it('puts a received waypoint into a folder named after the team', async () => {
    const [, sam] = await startSharing();
    const [folder] = sam.stores.folders.getState().folders;
    expect(folder.name).toBe('Ridge party');
    expect(sam.findWaypoint('Shelter')).toMatchObject({ position: POSITION, source: 'team', folderId: folder.id });
  });

  it('writes no private waypoint', async () => {
    const [alex] = await startSharing();
    await alex.getWaypoints().createWaypoint({ name: 'Home', position: POSITION });
    expect((await captureOwnFile(alex)).records.map(({ content }) => content?.name)).toEqual(['Shelter']);
  });

  it("never writes a teammate's file", async () => {
    const [alex, sam] = await startSharing();
    const textBefore = await readOwnFileText(alex);
    await sam.editNote('Shelter', 'Flooded');
    await sam.syncTeam();
    expect(await readOwnFileText(alex)).toBe(textBefore);
  });

  it('leaves out a waypoint of another team', async () => {
    const [alex] = await startSharing();
    const otherTeam = await alex.getTeams().createTeam('Valley party', 'Alex');
    const result = await alex.getTeams().shareWaypoints(otherTeam.id, [alex.findWaypoint('Shelter').id]);
    expect(result).toEqual({ sharedCount: 0, otherTeamCount: 1 });
  });

  it('keeps a withdrawn waypoint for its owner and deletes it for teammates', async () => {
    const [alex, sam] = await startSharing();
    await alex.getTeams().withdrawWaypoints(TEAM.id, [alex.findWaypoint('Shelter').id]);
    await syncInOrder(alex, sam, alex);
    expect([alex.listNames(), sam.listNames()]).toEqual([['Shelter'], []]);
  });

  it('relays waypoints through a member when files are exchanged manually', async () => {
    const [alex, sam, kim] = await startTeam(['Alex', 'Sam', 'Kim'], { hasDirectory: false });
    await alex.shareNewWaypoint('Shelter');
    await sam.getTeams().receiveFile(await captureOwnFile(alex));
    await kim.getTeams().receiveFile(await captureOwnFile(sam));
    expect(kim.listNames()).toEqual(['Shelter']);
  });
});

describe('conflicts', () => {
  it('keeps the later of two concurrent edits, also when it syncs first', async () => {
    const [alex, sam] = await startSharing();
    alex.services.clock.advanceMs(MINUTE_MS);
    await alex.editNote('Shelter', 'Earlier');
    sam.services.clock.advanceMs(2 * MINUTE_MS);
    await sam.editNote('Shelter', 'Later');
    alex.services.clock.advanceMs(10 * MINUTE_MS);
    await syncInOrder(sam, alex, sam);
    expect([alex, sam].map((device) => device.findWaypoint('Shelter').note)).toEqual(['Later', 'Later']);
  });

  it("does not let a move to another folder overwrite a teammate's edit", async () => {
    const [alex, sam] = await startSharing();
    await alex.editNote('Shelter', 'Flooded');
    sam.services.clock.advanceMs(MINUTE_MS);
    await sam.getWaypoints().updateWaypoint(sam.findWaypoint('Shelter').id, { folderId: null });
    await syncInOrder(alex, sam);
    expect(sam.findWaypoint('Shelter')).toMatchObject({ note: 'Flooded', folderId: null });
  });

  it('orders edits by correct clocks again after one from a clock a year ahead', async () => {
    const [alex, sam, kim] = await startSharing(['Alex', 'Sam', 'Kim']);
    alex.services.clock.advanceMs(YEAR_MS);
    await alex.editNote('Shelter', 'From the future');
    await syncInOrder(alex, sam, kim);
    sam.services.clock.advanceMs(2 * MINUTE_MS);
    await sam.editNote('Shelter', 'Later');
    kim.services.clock.advanceMs(MINUTE_MS);
    await kim.editNote('Shelter', 'Earlier');
    await syncInOrder(sam, kim, alex);
    expect([alex, sam, kim].map((device) => device.findWaypoint('Shelter').note)).toEqual(['Later', 'Later', 'Later']);
  });
});

describe('deletion', () => {
  it('propagates and is reported with its author', async () => {
    const [alex, sam] = await startSharing();
    await deleteWaypoint(alex, 'Shelter');
    await alex.syncTeam();
    expect((await sam.syncTeam()).deletedNames).toEqual(['Shelter']);
    expect(sam.getTeams().deletionNotices).toMatchObject([{ waypointName: 'Shelter', editorId: alex.memberId }]);
  });

  it('is not undone by an older file after a restart', async () => {
    const [alex] = await startSharing();
    await deleteWaypoint(alex, 'Shelter');
    const { stores } = await startRuntime({ services: alex.services });
    await stores.teams.getState().syncTeam(TEAM.id);
    expect(stores.waypoints.getState().waypoints).toEqual([]);
  });

  it('can be restored after a restart, at its index in a route', async () => {
    const [alex, sam] = await startSharing();
    const [start, end] = await sam.getWaypoints().createWaypoints([
      { name: 'Start', position: POSITION },
      { name: 'End', position: POSITION },
    ]);
    const shelterId = sam.findWaypoint('Shelter').id;
    const stops = [start.id, shelterId, end.id].map((waypointId) => ({ waypointId, shape: null }));
    await sam.stores.routes.getState().saveRoute({ name: 'Sweep', stops });
    await deleteWaypoint(alex, 'Shelter');
    await syncInOrder(alex, sam);

    const { stores } = await startRuntime({ services: sam.services });
    await stores.teams.getState().restoreWaypoints(TEAM.id, [shelterId]);
    const restoredStops = resolveStops(stores.routes.getState().routes[0], stores.waypoints.getState().waypointsById);
    expect(restoredStops.map(({ waypoint }) => waypoint.name)).toEqual(['Start', 'Shelter', 'End']);
  });

  it('can be restored into a route that was edited before a restart', async () => {
    const [alex, sam] = await startSharing();
    const drafts = ['Start', 'Ford', 'End'].map((name) => ({ name, position: POSITION }));
    const [start, ford, end] = await sam.getWaypoints().createWaypoints(drafts);
    const shelterId = sam.findWaypoint('Shelter').id;
    const storedStops = [start.id, shelterId, ford.id, end.id].map((waypointId) => ({ waypointId, shape: null }));
    const route = await sam.stores.routes.getState().saveRoute({ name: 'Sweep', stops: storedStops });
    await deleteWaypoint(alex, 'Shelter');
    await syncInOrder(alex, sam);
    const initialStops = resolveStops(route, sam.getWaypoints().waypointsById);
    const stops = applyStopEdit({ storedStops, initialStops, editedStops: reverseStops(initialStops) });
    await sam.stores.routes.getState().saveRoute({ ...route, stops });

    const { stores } = await startRuntime({ services: sam.services });
    await stores.teams.getState().restoreWaypoints(TEAM.id, [shelterId]);
    const restoredStops = resolveStops(stores.routes.getState().routes[0], stores.waypoints.getState().waypointsById);
    expect(restoredStops.map(({ waypoint }) => waypoint.name)).toEqual(['End', 'Ford', 'Shelter', 'Start']);
  });

  it('is reversed for the whole team by a restore', async () => {
    const [alex, sam] = await startSharing();
    await deleteWaypoint(alex, 'Shelter');
    await syncInOrder(alex, sam);
    await sam.getTeams().restoreWaypoints(TEAM.id, [sam.getTeams().deletionNotices[0].waypointId]);
    await syncInOrder(sam, alex);
    expect(alex.listNames()).toEqual(['Shelter']);
  });
});

describe('unusable files', () => {
  it.each<[string, (text: string) => string]>([
    ['damaged', (text) => text.slice(0, -40)],
    ['newerVersion', (text) => text.replace('"version":1', '"version":2')],
    ['tooLarge', (text) => text.padEnd(MAX_TEAM_FILE_BYTES + 1)],
  ])('reports a %s file and merges the others', async (error, changeText) => {
    const [alex, sam, kim] = await startSharing(['Alex', 'Sam', 'Kim']);
    await kim.shareNewWaypoint('Ford');
    await alex.shareNewWaypoint('Cairn');
    await syncInOrder(kim, alex);
    await alex.services.files.write(getFileUri(alex), changeText(await readOwnFileText(alex)));
    expect((await sam.syncTeam()).skippedFiles).toEqual([{ sourceName: 'Alex', error }]);
    expect(sam.listNames()).toEqual(['Ford', 'Shelter']);
  });

  it('rewrites the own file when it is damaged', async () => {
    const [alex] = await startSharing();
    await alex.services.files.write(getFileUri(alex), '{"format":');
    await alex.syncTeam();
    expect(await readOwnFileText(alex)).toContain('Shelter');
  });

  it('keeps changes unsent while the directory is read-only', async () => {
    const [alex] = await startSharing();
    await alex.editNote('Shelter', 'Flooded');
    jest.spyOn(alex.services.files, 'write').mockRejectedValue(new Error('The directory is read-only.'));
    expect((await alex.syncTeam()).failure).toBe('writeFailed');
    expect(alex.getTeams().teams[0].hasUnsentChanges).toBe(true);
  });
});

describe('leaving', () => {
  it("removes teammates' waypoints on request and keeps the own ones", async () => {
    const [, sam] = await startSharing();
    await sam.shareNewWaypoint('Ford');
    await sam.getTeams().leaveTeam(TEAM.id, { keepsTeammateWaypoints: false });
    expect(sam.getWaypoints().waypoints).toMatchObject([{ name: 'Ford', teamId: null }]);
  });

  it('tells teammates and deletes nothing of theirs', async () => {
    const [alex, sam] = await startSharing();
    await sam.getTeams().leaveTeam(TEAM.id, { keepsTeammateWaypoints: false });
    await alex.syncTeam();
    expect(alex.getTeams().teams[0].members).toContainEqual(expect.objectContaining({ name: 'Sam', hasLeft: true }));
    expect(alex.listNames()).toEqual(['Shelter']);
  });
});
