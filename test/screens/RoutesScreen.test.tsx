import { act, fireEvent, screen } from '@testing-library/react-native';

import { resolveStops } from '../../src/lib/routes';
import { FAKE_POSITION } from '../fakes/location';
import { createFakeRecognizer } from '../fakes/recognizer';
import { NOTE, pressShutter, tickRow } from '../features/scan/scanDriver';
import { openMoreRow, pressButton, renderApp } from '../support/renderApp';
import { AID_POST_POSITION, CHECKPOINT_POSITION } from '../support/waypointScreens';
import { createTestWaypoint, getNames } from '../support/waypoints';

/** By their grids, the legs are 2,395 m on 128.7° and 1,361 m on 283.7°. */
const WAYPOINTS = [
  createTestWaypoint('Aid post', { position: AID_POST_POSITION }),
  createTestWaypoint('CP 1', { position: CHECKPOINT_POSITION }),
  createTestWaypoint('Summit', { position: FAKE_POSITION }),
];

type Runtime = Awaited<ReturnType<typeof renderApp>>;

async function openRoute(stopCount = 3) {
  const stops = WAYPOINTS.slice(0, stopCount).map(({ id }) => ({ waypointId: id, shape: null }));
  const runtime = await renderApp({
    seed: ({ stores }) => stores.routes.getState().saveRoute({ name: 'Ridge sweep', stops }, WAYPOINTS),
  });
  await openMoreRow('Routes');
  await pressButton(/^Ridge sweep/);
  await screen.findByText(/treated as flat/);
  return runtime;
}

async function openEditor() {
  const runtime = await openRoute();
  await pressButton('Edit');
  return runtime;
}

function getStoredStopNames({ stores }: Runtime) {
  const stops = resolveStops(stores.routes.getState().routes[0], stores.waypoints.getState().waypointsById);
  return getNames(stops.map((stop) => stop.waypoint));
}

it('acceptance check 6: a route of 3 waypoints shows 2 legs with bearings and times, and shares a PDF', async () => {
  const { services } = await renderApp({
    seed: ({ stores }) => stores.waypoints.getState().createWaypoints(WAYPOINTS),
  });
  await openMoreRow('Routes');
  await pressButton('New route');
  await pressButton('Add from the list');
  for (const { name } of WAYPOINTS)
    fireEvent.press(await screen.findByRole('checkbox', { name: new RegExp(`^${name}`) }));
  await pressButton('Add (3)');
  await pressButton('Save');

  expect(
    await screen.findByRole('button', { name: 'Leg 1 to CP 1: 129° G, 2.40 km, 29 min, total 2.40 km' }),
  ).toBeVisible();
  expect(screen.getByRole('button', { name: 'Leg 2 to Summit: 284° G, 1.36 km, 16 min, total 3.76 km' })).toBeVisible();
  expect(screen.getAllByRole('button', { name: /^Leg \d/ })).toHaveLength(2);

  await pressButton('Route card');
  expect(services.print.documents[0].html).toContain('30U VC 69385 49402');
  expect(services.share.sharedFiles).toEqual([
    { uri: expect.stringMatching(/\/Route 001\.pdf$/), mimeType: 'application/pdf' },
  ]);
});

describe('detail', () => {
  it('times the legs for the chosen speed profile', async () => {
    await openRoute();
    fireEvent.press(screen.getByRole('radio', { name: 'Vehicle' }));
    expect(await screen.findByLabelText('Time 8 min')).toBeVisible();
  });

  it('shows the profile once the terrain has been downloaded', async () => {
    const { stores } = await openRoute();
    await act(async () => {
      stores.map.setState({ sampleElevations: async (positions) => positions.map(() => 886) });
      stores.map.getState().reloadTiles();
    });
    expect(await screen.findByLabelText('Elevation profile, from 886 m to 886 m')).toBeVisible();
    expect(screen.queryByText(/treated as flat/)).toBeNull();
  });

  it('starts guidance along the route', async () => {
    const { stores } = await openRoute();
    await pressButton('Start route');
    expect(getNames(stores.guidance.getState().plan?.points ?? [])).toEqual(['Aid post', 'CP 1', 'Summit']);
  });

  it('reports a route card that could not be created', async () => {
    const { services } = await openRoute();
    jest.spyOn(services.print, 'createPdf').mockRejectedValue(new Error('The disk is full.'));
    await pressButton('Route card');
    expect(await screen.findByText('Could not create the route card.')).toBeVisible();
  });

  it('restores a deleted route on Undo', async () => {
    await openRoute();
    await pressButton('More actions');
    await pressButton('Delete');
    await screen.findByText('No routes yet');
    await pressButton('Undo');
    expect(await screen.findByText('3.76 km · 2 legs')).toBeVisible();
  });

  it('warns when a deleted waypoint leaves fewer than two', async () => {
    await openRoute(2);
    await pressButton(/^Leg 1/);
    await pressButton('More actions');
    await pressButton('Delete');
    expect(
      await screen.findByText('CP 1 deleted. The route Ridge sweep now has fewer than two waypoints.'),
    ).toBeVisible();
    expect(screen.getByRole('button', { name: 'Add waypoints' })).toBeVisible();
  });
});

describe('editor', () => {
  it('moves a stop through its menu', async () => {
    const runtime = await openEditor();
    await pressButton(/Summit/);
    await pressButton('Move up');
    await pressButton('Save');
    expect(getStoredStopNames(runtime)).toEqual(['Aid post', 'Summit', 'CP 1']);
  });

  it('keeps the stop of a deleted waypoint for its restoration', async () => {
    const runtime = await openRoute();
    const { deleteWaypoints, restoreWaypoints } = runtime.stores.waypoints.getState();
    await act(() => deleteWaypoints(['CP 1']));
    await pressButton('Edit');
    await pressButton('Reverse');
    await pressButton('Save');
    await act(() => restoreWaypoints(['CP 1']));
    expect(getStoredStopNames(runtime)).toEqual(['Summit', 'CP 1', 'Aid post']);
  });

  it('reverses the route', async () => {
    const runtime = await openEditor();
    await pressButton('Reverse');
    await pressButton('Save');
    expect(getStoredStopNames(runtime)).toEqual(['Summit', 'CP 1', 'Aid post']);
  });

  it('stores points from the map as waypoints', async () => {
    const runtime = await openEditor();
    await pressButton('Add from the map');
    act(() => runtime.services.mapView.press({ latitude: 51.9, longitude: -3.4 }));
    await pressButton('Add this point');
    await pressButton('Done');
    await pressButton('Save');
    expect(getStoredStopNames(runtime).slice(3)).toEqual(['WP 001', 'WP 002']);
  });

  it('stores the coordinates of a scanned page as waypoints, in page order', async () => {
    const runtime = await renderApp({ services: { recognizer: createFakeRecognizer({ results: [NOTE] }) } });
    await openMoreRow('Routes');
    await pressButton('New route');
    await pressButton('Add from a scanned page');
    await pressShutter();
    await tickRow('LZ');
    await tickRow('CP 1');
    await pressButton('Use 2 coordinates');
    await pressButton('Save');
    expect(getStoredStopNames(runtime)).toEqual(['CP 1', 'LZ']);
  });

  it('stores no waypoint when the changes are discarded', async () => {
    const { stores } = await openEditor();
    await pressButton('Add from the map');
    await pressButton('Add this point');
    await pressButton('Done');
    await pressButton('Back');
    await pressButton('Discard');
    expect(await screen.findByRole('button', { name: 'Start route' })).toBeVisible();
    expect(stores.waypoints.getState().waypoints).toHaveLength(3);
  });

  it('refuses fewer than two stops', async () => {
    const runtime = await openRoute(2);
    await pressButton('Edit');
    await pressButton(/CP 1/);
    await pressButton('Remove');
    await pressButton('Save');
    expect(getStoredStopNames(runtime)).toEqual(['Aid post', 'CP 1']);
  });

  it('keeps the changes after a failed save', async () => {
    const { services } = await openEditor();
    fireEvent.changeText(screen.getByLabelText('Name'), 'Valley');
    services.databaseFile.setReadOnly(true);
    await pressButton('Save');
    expect(await screen.findByText('Could not save. Try again.')).toBeVisible();
    expect(screen.getByDisplayValue('Valley')).toBeVisible();
  });

  it('makes a route from selected waypoints in the order of selection', async () => {
    const runtime = await renderApp({ seed: ({ stores }) => stores.waypoints.getState().createWaypoints(WAYPOINTS) });
    await openMoreRow('Waypoints');
    fireEvent(await screen.findByRole('button', { name: /^CP 1/ }), 'longPress');
    fireEvent.press(await screen.findByRole('checkbox', { name: /^Summit/ }));
    await pressButton('More actions');
    await pressButton('Make route');
    await pressButton('Save');
    expect(getStoredStopNames(runtime)).toEqual(['CP 1', 'Summit']);
  });
});
