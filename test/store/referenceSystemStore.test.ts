import { formatPosition } from '../../src/lib/coordinates';
import { getFormatOptions } from '../../src/store/referenceSystemStore';
import { SITE_GRID, SURVEY_DATUM } from '../support/referenceSystems';
import { startRuntime } from '../support/startRuntime';

/** Starts with a custom datum and a grid on it, both selected in the settings. */
async function startWithCustomSystems() {
  const runtime = await startRuntime();
  const { saveDatum, saveLocalGrid } = runtime.stores.referenceSystems.getState();
  const datumId = await saveDatum(SURVEY_DATUM);
  const localGridId = await saveLocalGrid({ ...SITE_GRID, datumId });
  await runtime.stores.settings.getState().update({ format: 'local', datumId, localGridId });
  return { ...runtime, datumId, localGridId };
}

it('keeps the selected datum and grid across a restart', async () => {
  const { services } = await startWithCustomSystems();
  const { stores } = await startRuntime({ services });
  expect(getFormatOptions(stores)).toMatchObject({
    format: 'local',
    datum: SURVEY_DATUM,
    localGrid: { name: 'Quarry grid', centralMeridianDeg: -3, datum: SURVEY_DATUM },
  });
});

it('converts with a stored datum', async () => {
  const { stores } = await startWithCustomSystems();
  const text = formatPosition({ latitude: 51.5, longitude: -0.12 }, { ...getFormatOptions(stores), format: 'dd' });
  expect(text).toBe('51.499489°N 0.118393°W');
});

it('applies an edited datum to the grids on it', async () => {
  const { stores, datumId } = await startWithCustomSystems();
  await stores.referenceSystems.getState().saveDatum({ ...SURVEY_DATUM, convention: 'coordinate_frame' }, datumId);
  expect(getFormatOptions(stores).localGrid?.datum.convention).toBe('coordinate_frame');
});

it('rejects a translation beyond 2000 m', async () => {
  const { stores } = await startRuntime();
  const draft = { ...SURVEY_DATUM, convention: 'translation', parameters: [2001, 0, 0] } as const;
  await expect(stores.referenceSystems.getState().saveDatum(draft)).rejects.toThrow('2000');
});

it('rejects a grid on an unknown datum', async () => {
  const { stores } = await startRuntime();
  const draft = { ...SITE_GRID, datumId: 'missing' };
  await expect(stores.referenceSystems.getState().saveLocalGrid(draft)).rejects.toThrow('"missing"');
});

it('deletes the grids on a deleted datum and resets the settings that named them', async () => {
  const { stores, datumId } = await startWithCustomSystems();
  await stores.referenceSystems.getState().deleteDatum(datumId);
  expect(stores.referenceSystems.getState()).toMatchObject({ customDatums: [], localGrids: [] });
  expect(stores.settings.getState().settings).toMatchObject({ format: 'mgrs', datumId: 'WGS84', localGridId: null });
});

it('keeps the datum setting when only the grid is deleted', async () => {
  const { stores, datumId, localGridId } = await startWithCustomSystems();
  await stores.referenceSystems.getState().deleteLocalGrid(localGridId);
  expect(stores.settings.getState().settings).toMatchObject({ format: 'mgrs', datumId, localGridId: null });
});
