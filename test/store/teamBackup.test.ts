import { loadStores } from '../../src/store/createStores';
import { startDevice, startTeam, syncInOrder, type Device } from '../support/teams';

/** Alex has shared "Shelter" and "Ford" with Sam, and has then made a backup. */
async function startWithBackup() {
  const [alex, sam] = await startTeam(['Alex', 'Sam']);
  await alex.shareNewWaypoint('Shelter');
  await alex.shareNewWaypoint('Ford');
  await syncInOrder(alex, sam, alex);
  await alex.stores.backup.getState().shareBackup();
  return [alex, sam];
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
    const [alex, sam] = await startWithBackup();
    await syncInOrder(await restoreOnNewPhone(alex), sam);
    expect(sam.getTeams().teams[0].members.map(({ name }) => name)).toEqual(['Sam', 'Alex']);
  });

  it('undoes no addition, edit or deletion made after the backup', async () => {
    const [alex, sam] = await startWithBackup();
    await alex.shareNewWaypoint('Cairn');
    await alex.editNote('Shelter', 'Flooded');
    await sam.getWaypoints().deleteWaypoints([sam.findWaypoint('Ford').id]);
    await syncInOrder(alex, sam);

    const newPhone = await restoreOnNewPhone(alex);
    await syncInOrder(newPhone, sam);
    const expected = [{ name: 'Cairn' }, { name: 'Shelter', note: 'Flooded' }];
    expect([newPhone.listSharedContent(), sam.listSharedContent()]).toMatchObject([expected, expected]);
  });

  it('loses no edit of the old phone when it overwrites their common file', async () => {
    const [alex, sam] = await startWithBackup();
    const newPhone = await restoreOnNewPhone(alex);
    await alex.editNote('Shelter', 'Flooded');
    await alex.syncTeam();
    // The provider has not yet delivered the old phone's file.
    jest.spyOn(newPhone.services.directories, 'listFiles').mockResolvedValueOnce([]);
    await syncInOrder(newPhone, alex, sam);
    expect(sam.findWaypoint('Shelter').note).toBe('Flooded');
  });
});
