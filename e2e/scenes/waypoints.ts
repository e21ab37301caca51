import { Resvg } from '@resvg/resvg-js';

import type { AppDriver } from '../support/appDriver';
import { seedSampleWaypoints } from '../support/sampleWaypoints';
import type { Scene } from '../support/scene';

const LANDSCAPE_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">
  <rect width="800" height="600" fill="#bcdcf5"/><circle cx="620" cy="130" r="50" fill="#fff6d6"/>
  <path d="M0 380 220 170 400 340 540 250 800 420V600H0Z" fill="#6f8fa3"/>
  <path d="M0 470Q250 360 480 460T800 440V600H0Z" fill="#5c8a4a"/></svg>`;

type SetUp = NonNullable<Scene['setUp']>;

async function tapEach(app: AppDriver, names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await app.tap(name);
}

/** Opens the list of the sample waypoints and taps the named controls in order. */
function openList(...names: (string | RegExp)[]): SetUp {
  return async (app) => {
    await seedSampleWaypoints(app);
    await app.openTab('More');
    await app.navigate('Waypoints');
    await tapEach(app, names);
  };
}

/** Opens the detail of a waypoint that has a note and two photos, and taps the named controls in order. */
function openDetail(...names: (string | RegExp)[]): SetUp {
  return async (app) => {
    const waypointId = (await seedSampleWaypoints(app))['Glove found'];
    const sourceUri = `data:image/png;base64,${new Resvg(LANDSCAPE_SVG).render().asPng().toString('base64')}`;
    await app.evaluate(
      (romer, photo) => romer.runtime.stores.photos.getState().savePhotos(photo.waypointId, { added: [photo, photo] }),
      { waypointId, sourceUri },
    );
    await app.navigate('WaypointDetail', { waypointId });
    await tapEach(app, names);
  };
}

function thenFill(setUp: SetUp, label: string, text: string, ...names: string[]): SetUp {
  return async (app) => {
    await setUp(app);
    await app.fill(label, text);
    await tapEach(app, names);
  };
}

function thenScrollTo(setUp: SetUp, text: string): SetUp {
  return async (app) => {
    await setUp(app);
    await app.page.getByText(text, { exact: true }).last().scrollIntoViewIfNeeded();
  };
}

const SELECT_TWO = ['More actions', 'Select', /^Control/, /^CP 1/];
const FOLDER_MENU = 'Actions for Search area B';

export const scenes: Scene[] = [
  { name: 'waypoints-list', setUp: openList() },
  { name: 'waypoints-list-empty', setUp: (app) => app.navigate('Waypoints') },
  { name: 'waypoints-list-nested', setUp: openList(/^Search area B/, /^Winter exercise/) },
  { name: 'waypoints-list-location-denied', simulator: { locationPermission: 'denied' }, setUp: openList() },
  { name: 'waypoints-list-search', setUp: thenFill(openList(), 'Search by name', 'c') },
  { name: 'waypoints-list-no-match', setUp: thenFill(openList(), 'Search by name', 'bridge') },
  { name: 'waypoints-list-menu', setUp: openList('More actions') },
  { name: 'waypoints-list-sort', setUp: openList('More actions', /^Sort by/) },
  { name: 'waypoints-selection', setUp: openList(...SELECT_TWO) },
  { name: 'waypoints-selection-move', setUp: openList(...SELECT_TWO, 'Move') },
  { name: 'waypoints-selection-deleted', setUp: openList(...SELECT_TWO, 'Delete') },
  { name: 'waypoints-folder-menu', setUp: openList(FOLDER_MENU) },
  { name: 'waypoints-folder-delete', setUp: openList(FOLDER_MENU, 'Delete') },
  { name: 'waypoints-layers', setUp: openList('Layers') },
  { name: 'waypoints-layers-editor', setUp: openList('Layers', /^Clues/) },
  { name: 'waypoints-detail', setUp: openDetail() },
  { name: 'waypoints-detail-end', setUp: thenScrollTo(openDetail(), 'Created') },
  { name: 'waypoints-detail-menu', setUp: openDetail('More actions') },
  { name: 'waypoints-detail-missing', setUp: (app) => app.navigate('WaypointDetail', { waypointId: 'deleted' }) },
  { name: 'waypoints-photo-viewer', setUp: openDetail('Photo 1 of 2') },
  { name: 'waypoints-photo-camera', setUp: openDetail('Edit', 'Take photo') },
  { name: 'waypoints-editor', setUp: openDetail('Edit') },
  { name: 'waypoints-editor-end', setUp: thenScrollTo(openDetail('Edit'), 'Choose photo') },
  { name: 'waypoints-editor-moved', setUp: thenFill(openDetail('Edit'), 'Coordinates', '30U VC 7342 4791') },
  { name: 'waypoints-editor-errors', setUp: thenFill(openList('New waypoint'), 'Name', '', 'Save') },
  { name: 'waypoints-editor-discard', setUp: thenFill(openDetail('Edit'), 'Name', 'Glove', 'Back') },
  { name: 'waypoints-editor-layer', setUp: openDetail('Edit', /^Layer:/) },
  { name: 'waypoints-symbols', setUp: openDetail('Edit', 'More symbols', 'Rescue') },
  { name: 'waypoints-symbols-search', setUp: thenFill(openDetail('Edit', 'More symbols'), 'Search symbols', 'host') },
  {
    name: 'waypoints-new-sheet',
    async setUp(app) {
      await app.openTab('Position');
      await app.tap('Save waypoint');
    },
  },
];
