import { POSITION, startTeam, syncInOrder, TEAM, type Device } from '../support/teams';

/** Alex shared "Shelter" and Sam shared "Ford". Sam then left and kept both. */
async function startAfterLeaving() {
  const [alex, sam] = await startTeam(['Alex', 'Sam']);
  await alex.shareNewWaypoint('Shelter');
  await sam.shareNewWaypoint('Ford');
  await syncInOrder(alex, sam);
  await sam.getTeams().leaveTeam(TEAM.id, { keepsTeammateWaypoints: true });
  await alex.syncTeam();
  return [alex, sam];
}

async function rejoinTeam(device: Device) {
  await device.getTeams().joinTeam(TEAM, 'Sam');
  await device.getTeams().setDirectory(TEAM.id, device.services.directories.directory);
  await device.syncTeam();
}

describe('joining a team again', () => {
  it('returns the kept waypoints to the team, with the edits made meanwhile', async () => {
    const [alex, sam] = await startAfterLeaving();
    await alex.editNote('Shelter', 'Flooded');
    await alex.syncTeam();
    await rejoinTeam(sam);
    expect(sam.getWaypoints().waypoints).toMatchObject([
      { name: 'Ford', teamId: TEAM.id },
      { name: 'Shelter', teamId: TEAM.id, note: 'Flooded' },
    ]);
  });

  it('shows teammates the same member', async () => {
    const [alex, sam] = await startAfterLeaving();
    await rejoinTeam(sam);
    await alex.syncTeam();
    expect(alex.getTeams().teams[0].members).toMatchObject([{ name: 'Alex' }, { id: sam.memberId, hasLeft: false }]);
  });

  it('keeps a private edit private, beside the version of the team', async () => {
    const [, sam] = await startAfterLeaving();
    await sam.editNote('Shelter', 'Private');
    await rejoinTeam(sam);
    expect(sam.getWaypoints().waypoints.filter(({ name }) => name === 'Shelter')).toMatchObject([
      { note: 'Private', teamId: null },
      { note: '', teamId: TEAM.id },
    ]);
  });

  it("never takes over a private waypoint that only equals a teammate's", async () => {
    const [alex, sam] = await startAfterLeaving();
    await sam.getWaypoints().createWaypoint({ name: 'Cairn', position: POSITION });
    await alex.shareNewWaypoint('Cairn');
    await alex.syncTeam();
    await rejoinTeam(sam);
    expect(sam.findWaypoint('Cairn').teamId).toBeNull();
  });
});
