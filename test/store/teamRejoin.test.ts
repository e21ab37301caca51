import { POSITION, startTeam, syncInOrder, TEAM, type Device } from '../support/teams';

/** Alpha shared "Shelter" and Sierra shared "Ford". Sierra then left and kept both. */
async function startAfterLeaving() {
  const [alpha, sierra] = await startTeam(['Alpha', 'Sierra']);
  await alpha.shareNewWaypoint('Shelter');
  await sierra.shareNewWaypoint('Ford');
  await syncInOrder(alpha, sierra);
  await sierra.getTeams().leaveTeam(TEAM.id, { keepsTeammateWaypoints: true });
  await alpha.syncTeam();
  return [alpha, sierra];
}

async function rejoinTeam(device: Device) {
  await device.getTeams().joinTeam(TEAM, 'Sierra');
  await device.getTeams().setDirectory(TEAM.id, device.services.directories.directory);
  await device.syncTeam();
}

describe('joining a team again', () => {
  it('returns the kept waypoints to the team, with the edits made meanwhile', async () => {
    const [alpha, sierra] = await startAfterLeaving();
    await alpha.editNote('Shelter', 'Flooded');
    await alpha.syncTeam();
    await rejoinTeam(sierra);
    expect(sierra.getWaypoints().waypoints).toMatchObject([
      { name: 'Ford', teamId: TEAM.id },
      { name: 'Shelter', teamId: TEAM.id, note: 'Flooded' },
    ]);
  });

  it('shows teammates the same member', async () => {
    const [alpha, sierra] = await startAfterLeaving();
    await rejoinTeam(sierra);
    await alpha.syncTeam();
    expect(alpha.getTeams().teams[0].members).toMatchObject([
      { name: 'Alpha' },
      { id: sierra.memberId, hasLeft: false },
    ]);
  });

  it('keeps a private edit private, beside the version of the team', async () => {
    const [, sierra] = await startAfterLeaving();
    await sierra.editNote('Shelter', 'Private');
    await rejoinTeam(sierra);
    expect(sierra.getWaypoints().waypoints.filter(({ name }) => name === 'Shelter')).toMatchObject([
      { note: 'Private', teamId: null },
      { note: '', teamId: TEAM.id },
    ]);
  });

  it("never takes over a private waypoint that only equals a teammate's", async () => {
    const [alpha, sierra] = await startAfterLeaving();
    await sierra.getWaypoints().createWaypoint({ name: 'Cairn', position: POSITION });
    await alpha.shareNewWaypoint('Cairn');
    await alpha.syncTeam();
    await rejoinTeam(sierra);
    expect(sierra.findWaypoint('Cairn').teamId).toBeNull();
  });
});
