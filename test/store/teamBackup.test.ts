import { loadStores } from '../../src/store/createStores';
import { startDevice, startTeam, syncInOrder, type Device } from '../support/teams';

/** Alpha has shared "Shelter" and "Ford" with Sierra, and has then made a backup. */
async function startWithBackup() {
  const [alpha, sierra] = await startTeam(['Alpha', 'Sierra']);
  await alpha.shareNewWaypoint('Shelter');
  await alpha.shareNewWaypoint('Ford');
  await syncInOrder(alpha, sierra, alpha);
  await alpha.stores.backup.getState().shareBackup();
  return [alpha, sierra];
}

async function restoreOnNewPhone({ services }: Device) {
  const newPhone = await startDevice({ deviceIndex: 9, name: 'New phone', files: services.files });
  newPhone.services.clock.advanceMs(60_000);
  await newPhone.stores.backup.getState().restoreBackup(services.share.sharedFiles[0].uri);
  await loadStores(newPhone.stores);
  return newPhone;
}

describe('a phone restored from the backup of a team member', () => {
  it('continues as the same member', async () => {
    const [alpha, sierra] = await startWithBackup();
    await syncInOrder(await restoreOnNewPhone(alpha), sierra);
    expect(sierra.getTeams().teams[0].members.map(({ name }) => name)).toEqual(['Sierra', 'Alpha']);
  });

  it('undoes no addition, edit or deletion made after the backup', async () => {
    const [alpha, sierra] = await startWithBackup();
    await alpha.shareNewWaypoint('Cairn');
    await alpha.editNote('Shelter', 'Flooded');
    await sierra.getWaypoints().deleteWaypoints([sierra.findWaypoint('Ford').id]);
    await syncInOrder(alpha, sierra);

    const newPhone = await restoreOnNewPhone(alpha);
    await syncInOrder(newPhone, sierra);
    const expected = [{ name: 'Cairn' }, { name: 'Shelter', note: 'Flooded' }];
    expect([newPhone.listSharedContent(), sierra.listSharedContent()]).toMatchObject([expected, expected]);
  });

  it('loses no edit of the old phone when it overwrites their common file', async () => {
    const [alpha, sierra] = await startWithBackup();
    const newPhone = await restoreOnNewPhone(alpha);
    await alpha.editNote('Shelter', 'Flooded');
    await alpha.syncTeam();
    // The provider has not yet delivered the old phone's file.
    jest.spyOn(newPhone.services.directories, 'listFiles').mockResolvedValueOnce([]);
    await syncInOrder(newPhone, alpha, sierra);
    expect(sierra.findWaypoint('Shelter').note).toBe('Flooded');
  });
});
