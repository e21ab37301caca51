import { act, screen } from '@testing-library/react-native';

import { computeDestination } from '../../src/lib/geodesy';
import { createCoordinatePlan } from '../../src/lib/guidance/plans';
import { FAKE_POSITION } from '../fakes/location';
import { walkInBackground } from '../support/backgroundWalk';
import { openMoreRow, openTab, pressButton, renderApp } from '../support/renderApp';
import type { RuntimeOptions } from '../support/startRuntime';

const TARGET = { name: 'CP 1', position: computeDestination(FAKE_POSITION, 104, 1360) };

function renderGuidance(settings?: RuntimeOptions['settings']) {
  return renderApp({
    settings: { northReference: 'true', ...settings },
    seed: ({ stores }) => stores.guidance.getState().start(createCoordinatePlan(TARGET)),
  });
}

it('starts from a waypoint and opens the compass', async () => {
  await renderApp({ seed: ({ stores }) => stores.waypoints.getState().createWaypoint(TARGET) });
  await openMoreRow('Waypoints');
  await pressButton(/^CP 1/);
  await pressButton('Navigate to');
  expect(await screen.findByRole('heading', { name: 'Compass' })).toBeVisible();
  expect(screen.getByLabelText('Range 1.36 km')).toBeVisible();
});

it('shows the target in the map panel and draws the line to it', async () => {
  const { services } = await renderGuidance();
  expect(await screen.findByRole('button', { name: 'CP 1 · 104° T · 1.36 km · 16 min · On line' })).toBeVisible();
  const coordinates = [FAKE_POSITION, TARGET.position].map(({ latitude, longitude }) => [longitude, latitude]);
  expect(services.mapView.getOverlay('guidance-steering')?.data).toMatchObject({
    features: [{ geometry: { coordinates } }],
  });
});

it('names the side of the cross-track error', async () => {
  const { services } = await renderGuidance();
  await act(() => walkInBackground(services, [], computeDestination(FAKE_POSITION, 194, 40)));
  expect(await screen.findByText('40 m right of line')).toBeVisible();
});

it('marks the figures of a stale fix with their age', async () => {
  const { services } = await renderGuidance();
  act(() => services.clock.advanceMs(45_000));
  expect(await screen.findByText('Position is 45 s old')).toBeVisible();
});

it('continues after Undo of a stop', async () => {
  await renderGuidance();
  await openTab('Compass');
  await pressButton('Stop guidance');
  expect(screen.queryByLabelText('Range 1.36 km')).toBeNull();
  await pressButton('Undo');
  expect(await screen.findByLabelText('Range 1.36 km')).toBeVisible();
});

it('keeps the screen on until the arrival', async () => {
  const { services } = await renderGuidance({ isScreenKeptAwake: true });
  expect(services.system.isScreenKeptAwake()).toBe(true);
  await act(() => walkInBackground(services, [{ restS: 3 }], TARGET.position));
  expect(await screen.findByText('Arrived')).toBeVisible();
  expect(services.system.isScreenKeptAwake()).toBe(false);
});

it('reports the arrival on a screen that does not show guidance', async () => {
  const { services } = await renderGuidance();
  await openTab('More');
  await act(() => walkInBackground(services, [{ restS: 3 }], TARGET.position));
  expect(await screen.findByText('Arrived at CP 1')).toBeVisible();
});
