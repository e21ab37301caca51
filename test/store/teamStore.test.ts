import { getMemberFileName, MAX_TEAM_FILE_BYTES } from '../../src/lib/team';
import { applyStopEdit, resolveStops, reverseStops } from '../../src/lib/routes';
import { startRuntime } from '../support/startRuntime';
import { captureOwnFile, POSITION, startTeam, syncInOrder, TEAM, type Device } from '../support/teams';

const MINUTE_MS = 60_000;
const YEAR_MS = 365 * 86_400_000;

/** Alpha has shared "Shelter", and every member has it. */
async function startSharing(names = ['Alpha', 'Sierra']) {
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
    const [, sierra] = await startSharing();
    const [folder] = sierra.stores.folders.getState().folders;
    expect(folder.name).toBe('Ridge party');
    expect(sierra.findWaypoint('Shelter')).toMatchObject({ position: POSITION, source: 'team', folderId: folder.id });
  });

  it('writes no private waypoint', async () => {
    const [alpha] = await startSharing();
    await alpha.getWaypoints().createWaypoint({ name: 'Home', position: POSITION });
    expect((await captureOwnFile(alpha)).records.map(({ content }) => content?.name)).toEqual(['Shelter']);
  });

  it("never writes a teammate's file", async () => {
    const [alpha, sierra] = await startSharing();
    const textBefore = await readOwnFileText(alpha);
    await sierra.editNote('Shelter', 'Flooded');
    await sierra.syncTeam();
    expect(await readOwnFileText(alpha)).toBe(textBefore);
  });

  it('leaves out a waypoint of another team', async () => {
    const [alpha] = await startSharing();
    const otherTeam = await alpha.getTeams().createTeam('Valley party', 'Alpha');
    const result = await alpha.getTeams().shareWaypoints(otherTeam.id, [alpha.findWaypoint('Shelter').id]);
    expect(result).toEqual({ sharedCount: 0, otherTeamCount: 1 });
  });

  it('keeps a withdrawn waypoint for its owner and deletes it for teammates', async () => {
    const [alpha, sierra] = await startSharing();
    await alpha.getTeams().withdrawWaypoints(TEAM.id, [alpha.findWaypoint('Shelter').id]);
    await syncInOrder(alpha, sierra, alpha);
    expect([alpha.listNames(), sierra.listNames()]).toEqual([['Shelter'], []]);
  });

  it('relays waypoints through a member when files are exchanged manually', async () => {
    const [alpha, sierra, kilo] = await startTeam(['Alpha', 'Sierra', 'Kilo'], { hasDirectory: false });
    await alpha.shareNewWaypoint('Shelter');
    await sierra.getTeams().receiveFile(await captureOwnFile(alpha));
    await kilo.getTeams().receiveFile(await captureOwnFile(sierra));
    expect(kilo.listNames()).toEqual(['Shelter']);
  });
});

describe('conflicts', () => {
  it('keeps the later of two concurrent edits, also when it syncs first', async () => {
    const [alpha, sierra] = await startSharing();
    alpha.services.clock.advanceMs(MINUTE_MS);
    await alpha.editNote('Shelter', 'Earlier');
    sierra.services.clock.advanceMs(2 * MINUTE_MS);
    await sierra.editNote('Shelter', 'Later');
    alpha.services.clock.advanceMs(10 * MINUTE_MS);
    await syncInOrder(sierra, alpha, sierra);
    expect([alpha, sierra].map((device) => device.findWaypoint('Shelter').note)).toEqual(['Later', 'Later']);
  });

  it("does not let a move to another folder overwrite a teammate's edit", async () => {
    const [alpha, sierra] = await startSharing();
    await alpha.editNote('Shelter', 'Flooded');
    sierra.services.clock.advanceMs(MINUTE_MS);
    await sierra.getWaypoints().updateWaypoint(sierra.findWaypoint('Shelter').id, { folderId: null });
    await syncInOrder(alpha, sierra);
    expect(sierra.findWaypoint('Shelter')).toMatchObject({ note: 'Flooded', folderId: null });
  });

  it('orders edits by correct clocks again after one from a clock a year ahead', async () => {
    const [alpha, sierra, kilo] = await startSharing(['Alpha', 'Sierra', 'Kilo']);
    alpha.services.clock.advanceMs(YEAR_MS);
    await alpha.editNote('Shelter', 'From the future');
    await syncInOrder(alpha, sierra, kilo);
    sierra.services.clock.advanceMs(2 * MINUTE_MS);
    await sierra.editNote('Shelter', 'Later');
    kilo.services.clock.advanceMs(MINUTE_MS);
    await kilo.editNote('Shelter', 'Earlier');
    await syncInOrder(sierra, kilo, alpha);
    expect([alpha, sierra, kilo].map((device) => device.findWaypoint('Shelter').note)).toEqual([
      'Later',
      'Later',
      'Later',
    ]);
  });
});

describe('deletion', () => {
  it('propagates and is reported with its author', async () => {
    const [alpha, sierra] = await startSharing();
    await deleteWaypoint(alpha, 'Shelter');
    await alpha.syncTeam();
    expect((await sierra.syncTeam()).deletedNames).toEqual(['Shelter']);
    expect(sierra.getTeams().deletionNotices).toMatchObject([{ waypointName: 'Shelter', editorId: alpha.memberId }]);
  });

  it('is not undone by an older file after a restart', async () => {
    const [alpha] = await startSharing();
    await deleteWaypoint(alpha, 'Shelter');
    const { stores } = await startRuntime({ services: alpha.services });
    await stores.teams.getState().syncTeam(TEAM.id);
    expect(stores.waypoints.getState().waypoints).toEqual([]);
  });

  it('can be restored after a restart, at its index in a route', async () => {
    const [alpha, sierra] = await startSharing();
    const [start, end] = await sierra.getWaypoints().createWaypoints([
      { name: 'Start', position: POSITION },
      { name: 'End', position: POSITION },
    ]);
    const shelterId = sierra.findWaypoint('Shelter').id;
    const stops = [start.id, shelterId, end.id].map((waypointId) => ({ waypointId, shape: null }));
    await sierra.stores.routes.getState().saveRoute({ name: 'Sweep', stops });
    await deleteWaypoint(alpha, 'Shelter');
    await syncInOrder(alpha, sierra);

    const { stores } = await startRuntime({ services: sierra.services });
    await stores.teams.getState().restoreWaypoints(TEAM.id, [shelterId]);
    const restoredStops = resolveStops(stores.routes.getState().routes[0], stores.waypoints.getState().waypointsById);
    expect(restoredStops.map(({ waypoint }) => waypoint.name)).toEqual(['Start', 'Shelter', 'End']);
  });

  it('can be restored into a route that was edited before a restart', async () => {
    const [alpha, sierra] = await startSharing();
    const drafts = ['Start', 'Ford', 'End'].map((name) => ({ name, position: POSITION }));
    const [start, ford, end] = await sierra.getWaypoints().createWaypoints(drafts);
    const shelterId = sierra.findWaypoint('Shelter').id;
    const storedStops = [start.id, shelterId, ford.id, end.id].map((waypointId) => ({ waypointId, shape: null }));
    const route = await sierra.stores.routes.getState().saveRoute({ name: 'Sweep', stops: storedStops });
    await deleteWaypoint(alpha, 'Shelter');
    await syncInOrder(alpha, sierra);
    const initialStops = resolveStops(route, sierra.getWaypoints().waypointsById);
    const stops = applyStopEdit({ storedStops, initialStops, editedStops: reverseStops(initialStops) });
    await sierra.stores.routes.getState().saveRoute({ ...route, stops });

    const { stores } = await startRuntime({ services: sierra.services });
    await stores.teams.getState().restoreWaypoints(TEAM.id, [shelterId]);
    const restoredStops = resolveStops(stores.routes.getState().routes[0], stores.waypoints.getState().waypointsById);
    expect(restoredStops.map(({ waypoint }) => waypoint.name)).toEqual(['End', 'Ford', 'Shelter', 'Start']);
  });

  it('is reversed for the whole team by a restore', async () => {
    const [alpha, sierra] = await startSharing();
    await deleteWaypoint(alpha, 'Shelter');
    await syncInOrder(alpha, sierra);
    await sierra.getTeams().restoreWaypoints(TEAM.id, [sierra.getTeams().deletionNotices[0].waypointId]);
    await syncInOrder(sierra, alpha);
    expect(alpha.listNames()).toEqual(['Shelter']);
  });
});

describe('unusable files', () => {
  it.each<[string, (text: string) => string]>([
    ['damaged', (text) => text.slice(0, -40)],
    ['newerVersion', (text) => text.replace('"version":1', '"version":2')],
    ['tooLarge', (text) => text.padEnd(MAX_TEAM_FILE_BYTES + 1)],
  ])('reports a %s file and merges the others', async (error, changeText) => {
    const [alpha, sierra, kilo] = await startSharing(['Alpha', 'Sierra', 'Kilo']);
    await kilo.shareNewWaypoint('Ford');
    await alpha.shareNewWaypoint('Cairn');
    await syncInOrder(kilo, alpha);
    await alpha.services.files.write(getFileUri(alpha), changeText(await readOwnFileText(alpha)));
    expect((await sierra.syncTeam()).skippedFiles).toEqual([{ sourceName: 'Alpha', error }]);
    expect(sierra.listNames()).toEqual(['Ford', 'Shelter']);
  });

  it('rewrites the own file when it is damaged', async () => {
    const [alpha] = await startSharing();
    await alpha.services.files.write(getFileUri(alpha), '{"format":');
    await alpha.syncTeam();
    expect(await readOwnFileText(alpha)).toContain('Shelter');
  });

  it('keeps changes unsent while the directory is read-only', async () => {
    const [alpha] = await startSharing();
    await alpha.editNote('Shelter', 'Flooded');
    jest.spyOn(alpha.services.files, 'write').mockRejectedValue(new Error('The directory is read-only.'));
    expect((await alpha.syncTeam()).failure).toBe('writeFailed');
    expect(alpha.getTeams().teams[0].hasUnsentChanges).toBe(true);
  });
});

describe('leaving', () => {
  it("removes teammates' waypoints on request and keeps the own ones", async () => {
    const [, sierra] = await startSharing();
    await sierra.shareNewWaypoint('Ford');
    await sierra.getTeams().leaveTeam(TEAM.id, { keepsTeammateWaypoints: false });
    expect(sierra.getWaypoints().waypoints).toMatchObject([{ name: 'Ford', teamId: null }]);
  });

  it('tells teammates and deletes nothing of theirs', async () => {
    const [alpha, sierra] = await startSharing();
    await sierra.getTeams().leaveTeam(TEAM.id, { keepsTeammateWaypoints: false });
    await alpha.syncTeam();
    expect(alpha.getTeams().teams[0].members).toContainEqual(
      expect.objectContaining({ name: 'Sierra', hasLeft: true }),
    );
    expect(alpha.listNames()).toEqual(['Shelter']);
  });
});
