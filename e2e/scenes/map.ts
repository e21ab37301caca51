import type { AppDriver } from '../support/appDriver';
import { dragMap, longPressMap } from '../support/mapGestures';
import { downloadSampleRegion } from '../support/sampleRegion';
import type { Scene } from '../support/scene';

async function addWaypoints({ evaluate, waitForIdle }: AppDriver): Promise<void> {
  await evaluate(({ runtime, simulator }) => {
    const { latitude, longitude } = simulator.getState().position;
    const createDraft = (name: string, symbolCode: string, northDeg: number, eastDeg: number) => ({
      name,
      symbolCode,
      position: { latitude: latitude + northDeg, longitude: longitude + eastDeg },
    });
    return runtime.stores.waypoints
      .getState()
      .createWaypoints([
        createDraft('Aid post', 'firstAid', 0.008, -0.008),
        createDraft('OP North', 'friendly-infantry', 0.006, 0.007),
        createDraft('Base camp', 'camp', -0.006, 0.003),
      ]);
  });
  await waitForIdle();
}

async function zoomOut({ tap }: AppDriver, levelCount: number): Promise<void> {
  for (let level = 0; level < levelCount; level++) await tap('Zoom out');
}

export const scenes: Scene[] = [
  {
    name: 'map-home',
    async setUp(app) {
      await downloadSampleRegion(app);
      await addWaypoints(app);
    },
  },
  { name: 'map-no-tiles', setUp: addWaypoints },
  {
    name: 'map-crosshair',
    async setUp(app) {
      await addWaypoints(app);
      await dragMap(app, -70, 50);
    },
  },
  { name: 'map-squares', setUp: (app) => zoomOut(app, 7) },
  {
    name: 'map-zone-boundary',
    setUp: ({ openTab }) => openTab('Map', { position: { latitude: 52.2, longitude: -0.002 }, name: 'RV 2' }),
  },
  { name: 'map-utm-datum', settings: { format: 'utm', datumId: 'EPSG:1314' }, simulator: { accuracyM: 180 } },
  { name: 'map-location-denied', simulator: { locationPermission: 'denied' } },
  { name: 'map-searching', simulator: { gps: 'searching' } },
  {
    name: 'map-stale',
    async setUp({ evaluate, waitForText }) {
      await waitForText('69933');
      await evaluate(({ simulator }) =>
        simulator.setState(({ clockOffsetMs }) => ({ gps: 'searching', clockOffsetMs: clockOffsetMs + 180_000 })),
      );
      await waitForText('This is your last known position.');
    },
  },
  {
    name: 'map-load-error',
    async setUp({ evaluate, waitForText }) {
      await evaluate(({ runtime, services }) => {
        services.mapView.MapView = function FailingMapView({ onLoadError }) {
          queueMicrotask(onLoadError);
          return null;
        };
        // A new style renders the map again.
        runtime.stores.map.getState().reloadTiles();
      });
      await waitForText('The map could not be set up');
    },
  },
  { name: 'map-layers', setUp: ({ tap }) => tap('Map layers') },
  {
    name: 'map-go-to',
    async setUp({ tap, fill }) {
      await tap('Go to coordinate');
      await fill('Coordinate', '30U VC 7125 4790');
    },
  },
  { name: 'map-long-press', setUp: longPressMap },
];
