import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { Feature, FeatureCollection } from 'geojson';

import { computeDestination } from '../../src/lib/geodesy';
import { getTileAt, getTilePath } from '../../src/lib/map/tiles';
import { createFakeLocation, FAKE_POSITION } from '../fakes/location';
import type { FakeMapView } from '../fakes/mapView';
import { pressButton, renderApp } from '../support/renderApp';
import { encodeTerrainTile } from '../support/terrainTiles';

const BANNER = 'Offline, no map tiles';
const LONDON = { latitude: 51.5, longitude: -0.12 };
const NEARBY = computeDestination(FAKE_POSITION, 90, 500);
const TILE_AREA = { bounds: { west: -3.45, south: 51.87, east: -3.42, north: 51.9 }, minZoom: 12, maxZoom: 14 };

function getFeatures(mapView: FakeMapView, overlayId: string): Feature[] {
  const data = mapView.getOverlay(overlayId)?.data ?? '{"features":[]}';
  const collection: FeatureCollection = typeof data === 'string' ? JSON.parse(data) : data;
  return collection.features;
}

/** Renders the app and waits for the first fix. */
async function renderMap(options?: Parameters<typeof renderApp>[0]) {
  const runtime = await renderApp(options);
  await screen.findByText('30U VC 69933 48228');
  return { ...runtime, ...runtime.services };
}

function renderMapWithWaypoint() {
  return renderMap({
    seed: ({ stores }) => stores.waypoints.getState().createWaypoint({ name: 'RV 1', position: NEARBY }),
  });
}

function renderMapWithRegion() {
  return renderMap({
    seed: async ({ stores }) => {
      const { createRegions, downloadRegion } = stores.regions.getState();
      const [{ id }] = await createRegions([{ ...TILE_AREA, name: 'Area', kind: 'region' }]);
      await downloadRegion(id);
    },
  });
}

describe('waypoints', () => {
  it('acceptance check 4: a long press saves a waypoint with a symbol, which appears on the map and in the list', async () => {
    const { mapView } = await renderMap();
    act(() => mapView.longPress(NEARBY));
    fireEvent.changeText(await screen.findByLabelText('Name'), 'Bivouac');
    fireEvent.press(screen.getByLabelText('Camp'));
    await pressButton('Save');

    await waitFor(() =>
      expect(getFeatures(mapView, 'waypoints')).toMatchObject([
        {
          properties: { label: 'Bivouac', image: 'camp-day' },
          geometry: { coordinates: [NEARBY.longitude, NEARBY.latitude] },
        },
      ]),
    );
    await pressButton('Waypoints');
    expect(await screen.findByText('Bivouac')).toBeVisible();
  });

  it('saves the own position with Mark, also after a pan', async () => {
    const { mapView, stores } = await renderMap();
    act(() => mapView.pan({ center: LONDON, zoom: 13 }));
    await pressButton('Mark');
    await pressButton('Save');
    await waitFor(() => expect(stores.waypoints.getState().waypoints).toMatchObject([{ position: FAKE_POSITION }]));
  });

  it('opens a waypoint that is tapped', async () => {
    const { mapView } = await renderMapWithWaypoint();
    act(() => mapView.getOverlay('waypoints')?.onPressFeature?.(getFeatures(mapView, 'waypoints')[0].properties ?? {}));
    expect(await screen.findByRole('heading', { name: 'RV 1' })).toBeVisible();
  });

  it('hides the waypoints of a hidden layer', async () => {
    const { mapView } = await renderMapWithWaypoint();
    await pressButton('Map layers');
    await pressButton(/General/);
    await waitFor(() => expect(getFeatures(mapView, 'waypoints')).toEqual([]));
  });

  it('does not redraw the waypoints for a new fix', async () => {
    const { mapView, location } = await renderMapWithWaypoint();
    const renderCount = mapView.getOverlayRenderCount('waypoints');
    act(() => location.emitFix({ position: NEARBY }));
    expect(getFeatures(mapView, 'own-position')[1].geometry).toMatchObject({
      coordinates: [NEARBY.longitude, NEARBY.latitude],
    });
    expect(mapView.getOverlayRenderCount('waypoints')).toBe(renderCount);
  });
});

describe('following', () => {
  it('follows each fix', async () => {
    const { mapView, location } = await renderMap();
    act(() => location.emitFix({ position: NEARBY }));
    expect(mapView.getCamera()).toEqual({ center: NEARBY, zoom: 13 });
  });

  it('stops after a pan', async () => {
    const { mapView, location } = await renderMap();
    act(() => mapView.pan({ center: LONDON, zoom: 13 }));
    act(() => location.emitFix({ position: NEARBY }));
    expect(mapView.getCamera().center).toEqual(LONDON);
  });

  it('resumes with the follow button', async () => {
    const { mapView } = await renderMap();
    act(() => mapView.pan({ center: LONDON, zoom: 15 }));
    await pressButton('Follow my position');
    expect(mapView.getCamera()).toEqual({ center: FAKE_POSITION, zoom: 15 });
  });
});

describe('a stale fix', () => {
  it('is drawn subdued and named as the last known position', async () => {
    const { mapView, clock } = await renderMap();
    clock.advanceMs(180_000);
    expect(await screen.findByText('This is your last known position.')).toBeVisible();
    expect(getFeatures(mapView, 'own-position').map(({ properties }) => properties?.isStale)).toEqual([true, true]);
  });
});

describe('a load error', () => {
  it('keeps the own grid', async () => {
    const { mapView } = await renderMap();
    act(() => mapView.failLoading());
    expect(screen.getByText('The map could not be set up')).toBeVisible();
    expect(screen.getByText('30U VC 69933 48228')).toBeVisible();
  });

  it('is retried', async () => {
    const { mapView } = await renderMap();
    act(() => mapView.failLoading());
    await pressButton('Retry');
    expect(getFeatures(mapView, 'grid')).not.toEqual([]);
  });
});

describe('the crosshair', () => {
  it('shows its grid while the map is panned', async () => {
    const { mapView } = await renderMap();
    act(() => mapView.pan({ center: LONDON, zoom: 13 }, { isMoving: true }));
    expect(screen.getByText('30U XC 99889 09362')).toBeVisible();
  });

  it('shows its range and bearing from the user', async () => {
    const { mapView } = await renderMap({ settings: { northReference: 'true' } });
    act(() => mapView.pan({ center: NEARBY, zoom: 13 }));
    expect(screen.getByText(/^Crosshair.+500\sm, 090°\sT$/)).toBeVisible();
  });
});

describe('go to', () => {
  async function goTo(text: string) {
    await pressButton('Go to coordinate');
    fireEvent.changeText(await screen.findByLabelText('Coordinate'), text);
    await pressButton('Show on map');
  }

  it('centres the map on a typed coordinate', async () => {
    const { mapView } = await renderMap();
    await goTo('51.5N 0.12W');
    expect(mapView.getCamera().center).toEqual(LONDON);
  });

  it('keeps a six-figure grid at six figures', async () => {
    await renderMap();
    await goTo('30U VC 712 479');
    expect(await screen.findByText('30U VC 712 479')).toBeVisible();
  });
});

describe('tiles', () => {
  it('shows the banner and draws the grid without tiles', async () => {
    const { mapView } = await renderMap();
    expect(screen.getByText(BANNER)).toBeVisible();
    expect(getFeatures(mapView, 'grid').map(({ properties }) => properties?.kind)).toContain('minor');
  });

  it('hides the banner inside a stored area', async () => {
    await renderMapWithRegion();
    expect(screen.queryByText(BANNER)).toBeNull();
  });

  it('shows the banner while a tile request is slow', async () => {
    const { stores } = await renderMapWithRegion();
    act(() => stores.map.getState().setTileRequestSlow(true));
    expect(screen.getByText(BANNER)).toBeVisible();
  });

  it('draws contours once terrain tiles have been stored', async () => {
    const { mapView, files, stores } = await renderMap();
    await files.write(
      files.getDataUri(getTilePath('terrain', getTileAt(FAKE_POSITION, 12))),
      encodeTerrainTile((column) => 600 + column),
    );
    act(() => stores.map.getState().reloadTiles());
    await waitFor(() => expect(getFeatures(mapView, 'contours')).not.toEqual([]));
  });
});

describe('the grid', () => {
  it('names a datum other than WGS 84', async () => {
    await renderApp({ settings: { format: 'utm', datumId: 'EPSG:1314' } });
    expect(await screen.findByText(/^30U.+1\skm.+OSGB36$/)).toBeVisible();
  });

  it('can be switched off', async () => {
    const { mapView } = await renderMap();
    await pressButton('Map layers');
    fireEvent.press(await screen.findByRole('switch', { name: 'Grid' }));
    await waitFor(() => expect(mapView.getOverlay('grid')).toBeUndefined());
  });
});

describe('with location denied', () => {
  const renderDenied = () => renderApp({ services: { location: createFakeLocation({ access: 'denied' }) } });

  it('offers the settings in place of Mark', async () => {
    await renderDenied();
    expect(await screen.findByRole('button', { name: 'Open settings' })).toBeVisible();
  });

  it('opens where the map was left before the last launch', async () => {
    const { services } = await renderDenied();
    act(() => services.mapView.pan({ center: LONDON, zoom: 15 }));
    await act(async () => services.appState.setInForeground(false));
    screen.unmount();

    const location = createFakeLocation({ access: 'denied' });
    const { mapView } = (await renderApp({ services: { location, databaseFile: services.databaseFile } })).services;
    expect(mapView.getCamera()).toMatchObject({ center: LONDON, zoom: 15 });
  });

  it('saves the crosshair as a waypoint', async () => {
    const { services, stores } = await renderDenied();
    act(() => services.mapView.pan({ center: LONDON, zoom: 13 }));
    await pressButton('Save as waypoint');
    await pressButton('Save');
    await waitFor(() => expect(stores.waypoints.getState().waypoints).toMatchObject([{ position: LONDON }]));
  });
});
