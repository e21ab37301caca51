import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { getViewportBounds } from '../../src/lib/map/viewport';
import { FAKE_POSITION } from '../fakes/location';
import { openMoreRow, pressButton, renderApp } from '../support/renderApp';

const BANNER = 'Offline, no map tiles';
const DRAFT = {
  name: 'Search area',
  kind: 'region',
  bounds: { west: -3.45, south: 51.87, east: -3.42, north: 51.9 },
  minZoom: 12,
  maxZoom: 14,
} as const;

async function openPicker() {
  const { services, stores } = await renderApp();
  await screen.findByText('30U VC 69933 48228');
  await pressButton(BANNER);
  await screen.findByText('Choose an area');
  return { ...services, stores };
}

async function openList() {
  const { services, stores } = await renderApp({
    seed: ({ stores }) => stores.regions.getState().createRegions([DRAFT]),
  });
  await openMoreRow('Offline maps');
  return { ...services, stores };
}

describe('the picker', () => {
  it('downloads and names the chosen area', async () => {
    await openPicker();
    await pressButton('Download this area');
    fireEvent.changeText(await screen.findByLabelText('Name'), 'North ridge');
    await pressButton('Download this area');
    const card = await screen.findByRole('button', { name: 'North ridge' });
    expect(await within(card).findByText('Ready')).toBeVisible();
  });

  it('requests no tile until the user asks for those in view', async () => {
    const { mapView, tileSource, stores } = await openPicker();
    act(() => mapView.pan({ center: FAKE_POSITION, zoom: 9 }));
    expect(tileSource.requests).toEqual([]);
    await pressButton('Download tiles in view');
    await waitFor(() => expect(stores.regions.getState().regions).toMatchObject([{ maxZoom: 9, state: 'ready' }]));
  });

  it('reports a view that cannot be downloaded and keeps no record of it', async () => {
    const { tileSource, stores } = await openPicker();
    tileSource.setResponder(() => ({ outcome: 'httpError', status: 403, retryAfter: null }));
    await pressButton('Download tiles in view');
    expect(await screen.findByText(/^The server refused/)).toBeVisible();
    await waitFor(() => expect(stores.regions.getState().regions).toEqual([]));
  });

  it('saves a large area as parts and starts none', async () => {
    const { mapView, tileSource } = await openPicker();
    act(() => mapView.pan({ center: FAKE_POSITION, zoom: 8 }));
    await pressButton(/^Save as \d+ parts$/);
    await screen.findByLabelText('Name');
    await pressButton(/^Save as \d+ parts$/);
    expect((await screen.findAllByText('Not downloaded')).length).toBeGreaterThan(1);
    expect(tileSource.requests).toEqual([]);
  });

  it('enlarges the area with the screen-reader action of a corner', async () => {
    const { stores } = await openPicker();
    const corner = screen.getByRole('adjustable', { name: 'North-east corner' });
    fireEvent(corner, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
    await pressButton('Download this area');
    await screen.findByLabelText('Name');
    await pressButton('Download this area');
    await screen.findByText('Ready');
    const [{ bounds }] = stores.regions.getState().regions;
    expect(bounds.east - FAKE_POSITION.longitude).toBeGreaterThan(FAKE_POSITION.longitude - bounds.west + 0.01);
  });

  it('refuses an area that needs too many parts', async () => {
    const { mapView } = await openPicker();
    act(() => mapView.pan({ center: FAKE_POSITION, zoom: 3 }));
    expect(screen.getByText(/^Over 24 parts/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Download this area' })).toBeDisabled();
  });
});

describe('the list', () => {
  it('names the cause of a failure and retries', async () => {
    const { tileSource } = await openList();
    tileSource.setResponder(() => ({ outcome: 'httpError', status: 403, retryAfter: null }));
    await pressButton('Download: Search area');
    expect(await screen.findByText(/^The server refused/)).toBeVisible();
    tileSource.setResponder();
    await pressButton('Retry: Search area');
    expect(await screen.findByText('Ready')).toBeVisible();
  });

  it('fits the map to a region', async () => {
    const { mapView } = await openList();
    await pressButton(/^Search area/);
    await pressButton('Show on map');
    const { west, east } = getViewportBounds({ ...mapView.getCamera(), ...Dimensions.get('window') });
    const widthRatio = (east - west) / (DRAFT.bounds.east - DRAFT.bounds.west);
    expect([west < DRAFT.bounds.west, east > DRAFT.bounds.east, widthRatio < 1.5]).toEqual([true, true, true]);
  });

  it('renames a region', async () => {
    await openList();
    await pressButton(/^Search area/);
    await pressButton('Rename');
    fireEvent.changeText(await screen.findByLabelText('Name'), 'North ridge');
    await pressButton('Save');
    expect(await screen.findByRole('heading', { name: 'North ridge' })).toBeVisible();
  });

  it('deletes a region after a question', async () => {
    await openList();
    await pressButton(/^Search area/);
    await pressButton('Delete');
    await screen.findByText('Delete Search area?');
    await pressButton('Delete');
    expect(await screen.findByText('No offline maps yet')).toBeVisible();
  });
});

describe('the tile server', () => {
  async function saveBaseUrl(text: string) {
    const { stores } = await renderApp();
    await openMoreRow('Settings');
    await pressButton(/^Tile server/);
    fireEvent.changeText(await screen.findByLabelText('Map tiles'), text);
    await pressButton('Save');
    return stores.settings.getState().settings.baseTileUrl;
  }

  it('is stored', async () => {
    expect(await saveBaseUrl(' maps.example/{z}/{x}/{y}.pbf')).toBe('https://maps.example/{z}/{x}/{y}.pbf');
  });

  it('is refused in cleartext, with the reason', async () => {
    expect(await saveBaseUrl('http://maps.example/{z}/{x}/{y}.pbf')).toBeNull();
    expect(screen.getByText(/^Use an https:\/\/ address/)).toBeVisible();
  });
});
