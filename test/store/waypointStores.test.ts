import { readDeletedWaypoints, writeWaypoints } from '../../src/db/waypointRepository';
import { DEFAULT_LAYER_ID } from '../../src/lib/waypoints';
import { startRuntime } from '../support/startRuntime';
import { getNames } from '../support/waypoints';

const position = { latitude: 51.884012345678912, longitude: -3.436798765432109 };
const CAPTURE_URI = 'file:///cache/capture.jpg';

async function startStores(options: Parameters<typeof startRuntime>[0] = {}) {
  const { stores, services, database } = await startRuntime(options);
  await services.files.write(CAPTURE_URI, 'image');
  return {
    services,
    database,
    getWaypoints: stores.waypoints.getState,
    getFolders: stores.folders.getState,
    getLayers: stores.layers.getState,
    getPhotos: stores.photos.getState,
    listPhotoFiles: () => services.files.listFileNames(services.files.getDataUri('photos')),
  };
}

describe('saving', () => {
  it('reads every field back unchanged after a restart', async () => {
    const { getWaypoints, services } = await startStores();
    const waypoint = await getWaypoints().createWaypoint({
      name: "O'Neill'); DROP TABLE waypoints; --",
      position,
      precisionDigits: 3,
      altitudeM: 886.2,
      symbolCode: 'camp',
      note: 'Line 1\nLine 2',
      source: 'scan',
    });
    expect((await startStores({ services })).getWaypoints().waypoints).toEqual([waypoint]);
  });

  it('stores more waypoints than one statement holds', async () => {
    const { getWaypoints } = await startStores();
    await getWaypoints().createWaypoints(Array.from({ length: 3000 }, (_, index) => ({ name: `P${index}`, position })));
    await getWaypoints().reload();
    expect(getWaypoints().waypoints).toHaveLength(3000);
  });

  it('stores no waypoint of a batch whose last row fails', async () => {
    const { getWaypoints } = await startStores();
    const drafts = Array.from({ length: 300 }, () => ({ name: 'A', position }));
    await expect(
      getWaypoints().createWaypoints([...drafts, { name: 'B', position, folderId: 'missing' }]),
    ).rejects.toBeDefined();
    await getWaypoints().reload();
    expect(getWaypoints().waypoints).toEqual([]);
  });

  it('applies both of two overlapping updates', async () => {
    const { getWaypoints } = await startStores();
    const { id } = await getWaypoints().createWaypoint({ name: 'A', position });
    await Promise.all([
      getWaypoints().updateWaypoint(id, { name: 'B' }),
      getWaypoints().updateWaypoint(id, { note: 'C' }),
    ]);
    expect(getWaypoints().waypoints).toMatchObject([{ name: 'B', note: 'C' }]);
  });

  it('rejects an update of a deleted waypoint', async () => {
    const { getWaypoints } = await startStores();
    const { id } = await getWaypoints().createWaypoint({ name: 'A', position });
    await getWaypoints().deleteWaypoints([id]);
    await expect(getWaypoints().updateWaypoint(id, { name: 'B' })).rejects.toThrow('No waypoint');
  });
});

describe('photos', () => {
  const photoChanges = { added: [{ sourceUri: CAPTURE_URI }] };

  it('stores a photo by its relative path', async () => {
    const { getWaypoints, getPhotos, listPhotoFiles } = await startStores();
    const { id } = await getWaypoints().createWaypoint({ name: 'A', position }, photoChanges);
    const [fileName] = await listPhotoFiles();
    expect(getPhotos().photos).toMatchObject([{ waypointId: id, filePath: `photos/${fileName}` }]);
  });

  it('leaves no file after a failed save', async () => {
    const { getWaypoints, services, listPhotoFiles } = await startStores();
    services.databaseFile.setReadOnly(true);
    await expect(getWaypoints().createWaypoint({ name: 'A', position }, photoChanges)).rejects.toBeDefined();
    expect(await listPhotoFiles()).toEqual([]);
  });

  it('deletes the file of a removed photo', async () => {
    const { getWaypoints, getPhotos, listPhotoFiles } = await startStores();
    const { id } = await getWaypoints().createWaypoint({ name: 'A', position }, photoChanges);
    await getWaypoints().updateWaypoint(id, {}, { removedIds: [getPhotos().photos[0].id] });
    expect(await listPhotoFiles()).toEqual([]);
  });

  it('keeps photos when their waypoint is overwritten', async () => {
    const { getWaypoints, getPhotos, database } = await startStores();
    const waypoint = await getWaypoints().createWaypoint({ name: 'A', position }, photoChanges);
    await writeWaypoints(database, [{ ...waypoint, name: 'B' }]);
    await getPhotos().reload();
    expect(getPhotos().photos).toHaveLength(1);
  });

  it('keeps photos through a deletion and its Undo', async () => {
    const { getWaypoints, services } = await startStores();
    const { id } = await getWaypoints().createWaypoint({ name: 'A', position }, photoChanges);
    await getWaypoints().deleteWaypoints([id]);
    await getWaypoints().restoreWaypoints([id]);
    expect(await (await startStores({ services })).listPhotoFiles()).toHaveLength(1);
  });

  it('deletes the files of a deleted waypoint at the next launch', async () => {
    const { getWaypoints, services } = await startStores();
    const { id } = await getWaypoints().createWaypoint({ name: 'A', position }, photoChanges);
    await getWaypoints().deleteWaypoints([id]);
    expect(await (await startStores({ services })).listPhotoFiles()).toEqual([]);
  });
});

describe('deletion', () => {
  it('keeps only the deletions of team waypoints after a restart', async () => {
    const { getWaypoints, services } = await startStores();
    const waypoints = await getWaypoints().createWaypoints([
      { name: 'Own', position },
      { name: 'Shared', position, teamId: 'team' },
    ]);
    await getWaypoints().deleteWaypoints(waypoints.map(({ id }) => id));
    const { database } = await startStores({ services });
    expect(getNames(await readDeletedWaypoints(database))).toEqual(['Shared']);
  });

  it('dates a restored waypoint after its deletion', async () => {
    const { getWaypoints, database } = await startStores();
    const { id } = await getWaypoints().createWaypoint({ name: 'A', position });
    await getWaypoints().deleteWaypoints([id]);
    const [deletedWaypoint] = await readDeletedWaypoints(database);
    await getWaypoints().restoreWaypoints([id]);
    expect(getWaypoints().waypoints[0].updatedAt).toBeGreaterThan(deletedWaypoint.updatedAt);
  });

  it('restores a waypoint whose folder and layer were deleted in the meantime', async () => {
    const { getWaypoints, getFolders, getLayers } = await startStores();
    const folder = await getFolders().createFolder('Area');
    const layer = await getLayers().createLayer('Water', 'green');
    const { id } = await getWaypoints().createWaypoint({ name: 'A', position, folderId: folder.id, layerId: layer.id });
    await getWaypoints().deleteWaypoints([id]);
    await getFolders().deleteFolder(folder.id, { kind: 'delete' });
    await getLayers().deleteLayer(layer.id);
    await getWaypoints().restoreWaypoints([id]);
    expect(getWaypoints().waypoints).toMatchObject([{ folderId: null, layerId: DEFAULT_LAYER_ID }]);
  });
});

describe('folders', () => {
  async function startWithNestedFolders() {
    const stores = await startStores();
    const area = await stores.getFolders().createFolder('Area');
    const sector = await stores.getFolders().createFolder('Sector', area.id);
    const archive = await stores.getFolders().createFolder('Archive');
    await stores.getWaypoints().createWaypoints([
      { name: 'Clue', position, folderId: sector.id },
      { name: 'Car', position },
    ]);
    return { ...stores, area, sector, archive };
  }

  it('deletes the waypoints of child folders with their folder', async () => {
    const { getFolders, getWaypoints, area } = await startWithNestedFolders();
    await getFolders().deleteFolder(area.id, { kind: 'delete' });
    expect(getNames(getWaypoints().waypoints)).toEqual(['Car']);
    expect(getNames(getFolders().folders)).toEqual(['Archive']);
  });

  it('moves the waypoints of child folders out of a deleted folder', async () => {
    const { getFolders, getWaypoints, area, archive } = await startWithNestedFolders();
    await getFolders().deleteFolder(area.id, { kind: 'move', folderId: archive.id });
    expect(getWaypoints().waypoints).toMatchObject([{ folderId: archive.id }, { folderId: null }]);
  });

  it('refuses to move a folder into its own child', async () => {
    const { getFolders, area, sector } = await startWithNestedFolders();
    await expect(getFolders().updateFolder(area.id, { parentId: sector.id })).rejects.toThrow('is inside folder');
  });
});

describe('layers', () => {
  it('moves the waypoints of a deleted layer to the default layer', async () => {
    const { getWaypoints, getLayers } = await startStores();
    const layer = await getLayers().createLayer('Water', 'green');
    await getWaypoints().createWaypoint({ name: 'Spring', position, layerId: layer.id });
    await getLayers().deleteLayer(layer.id);
    expect(getWaypoints().waypoints).toMatchObject([{ layerId: DEFAULT_LAYER_ID }]);
  });

  it('refuses to delete the default layer', async () => {
    const { getLayers } = await startStores();
    await expect(getLayers().deleteLayer(DEFAULT_LAYER_ID)).rejects.toThrow('cannot be deleted');
  });
});
