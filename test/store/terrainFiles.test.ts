import { getTilePath } from '../../src/lib/map/tiles';
import { getElevationsUri, readTerrainFile } from '../../src/store/terrainFiles';
import { createFakeFiles } from '../fakes/files';
import { encodeTerrainTile } from '../support/terrainTiles';

const TILE = { z: 12, x: 2177, y: 1435 };
const EXPECTED_TILE = { columnCount: 2, rowCount: 2, values: Float32Array.of(-10.25, 89.75, -9.25, 90.75) };

function storeTile() {
  const files = createFakeFiles();
  const pngUri = files.getDataUri(getTilePath('terrain', TILE));
  files.contents.set(
    pngUri,
    encodeTerrainTile((column, row) => 100 * column + row - 10.25, { sizePx: 2 }),
  );
  return { files, pngUri, elevationsUri: getElevationsUri(files, TILE) };
}

it('reads the same elevations a second time without the PNG', async () => {
  const { files, elevationsUri } = storeTile();
  await readTerrainFile(files, TILE);
  const readBytes = jest.spyOn(files, 'readBytes');
  expect(await readTerrainFile(files, TILE)).toEqual(EXPECTED_TILE);
  expect(readBytes.mock.calls).toEqual([[elevationsUri]]);
});

it.each([0, 7, 12])('decodes the PNG again when the cached file is truncated to %d bytes', async (sizeBytes) => {
  const { files, elevationsUri } = storeTile();
  await readTerrainFile(files, TILE);
  await files.write(elevationsUri, await files.readRange(elevationsUri, 0, sizeBytes));
  expect(await readTerrainFile(files, TILE)).toEqual(EXPECTED_TILE);
});

it('reads elevations on a full disk', async () => {
  const { files } = storeTile();
  files.write = () => Promise.reject(new Error('ENOSPC'));
  expect(await readTerrainFile(files, TILE)).toEqual(EXPECTED_TILE);
});

it('ignores the cached elevations of a deleted tile', async () => {
  const { files, pngUri } = storeTile();
  await readTerrainFile(files, TILE);
  await files.deleteFile(pngUri);
  expect(await readTerrainFile(files, TILE)).toBeNull();
});
