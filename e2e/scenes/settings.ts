import { SITE_GRID, SURVEY_DATUM } from '../../test/support/referenceSystems';
import type { AppDriver } from '../support/appDriver';
import type { Scene } from '../support/scene';

const WHITEHORSE = { latitude: 60.72, longitude: -135.05 };
const ANTALYA = { latitude: 36.9, longitude: 30.7 };

/** Adds a datum and a grid on it, and selects both. */
function seedReferenceSystems({ evaluate }: AppDriver): Promise<unknown> {
  return evaluate(
    async ({ runtime: { stores } }, { datum, grid }) => {
      const { saveDatum, saveLocalGrid } = stores.referenceSystems.getState();
      const datumId = await saveDatum(datum);
      const localGridId = await saveLocalGrid({ ...grid, datumId });
      await stores.settings.getState().update({ format: 'local', datumId, localGridId });
    },
    { datum: SURVEY_DATUM, grid: SITE_GRID },
  );
}

function createScene(name: string, taps: (string | RegExp)[], options: Partial<Scene> = {}): Scene {
  return {
    ...options,
    name: `settings-${name}`,
    async setUp(app) {
      await options.setUp?.(app);
      await app.navigate('Settings');
      for (const target of taps) await app.tap(target);
    },
  };
}

const seeded = { setUp: seedReferenceSystems };

export const scenes: Scene[] = [
  createScene('list', []),
  createScene('notices', [], { settings: { datumId: 'EPSG:1172' } }),
  createScene('format-sheet', [/^Format/], seeded),
  createScene('precision-sheet', [/^Precision/]),
  createScene('datum-sheet', [/^Datum/], { simulator: { position: WHITEHORSE } }),
  createScene('units-sheet', [/^Units/]),
  createScene('north-sheet', [/^North reference/]),
  createScene('angle-sheet', [/^Angle unit/]),
  createScene('night-sheet', [/^Night mode/]),
  createScene('language-sheet', [/^Language/]),
  createScene('datums-empty', [/^Custom datums/]),
  createScene('datums', [/^Custom datums/], seeded),
  createScene('datum-editor', [/^Custom datums/, /^Survey 1936/], seeded),
  createScene('datum-errors', [/^Custom datums/, 'Add datum', 'Save']),
  createScene('datum-ellipsoids', [/^Custom datums/, 'Add datum', /^Ellipsoid/]),
  createScene('datum-delete', [/^Custom datums/, /^Survey 1936/, 'Delete'], seeded),
  createScene('grids-empty', [/^Local grids/]),
  createScene('grids', [/^Local grids/], seeded),
  createScene('grid-presets', [/^Local grids/, 'Add a preset'], { simulator: { position: ANTALYA } }),
  createScene('grid-editor', [/^Local grids/, /^Quarry grid/], seeded),
];
