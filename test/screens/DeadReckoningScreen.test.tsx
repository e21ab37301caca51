import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeLocation, FAKE_POSITION } from '../fakes/location';
import { openMoreRow, pressButton, renderApp } from '../support/renderApp';

async function openWithLocationDenied() {
  const runtime = await renderApp({
    services: { location: createFakeLocation({ access: 'denied' }) },
    seed: ({ stores }) => stores.waypoints.getState().createWaypoint({ name: 'Gate', position: FAKE_POSITION }),
  });
  await openMoreRow('Tools');
  await pressButton(/Dead reckoning/);
  return runtime;
}

/** Starts at 30U VC 69933 48228. */
async function enterFirstLeg(bearing: string, paces: string) {
  const runtime = await openWithLocationDenied();
  await pressButton('Choose a waypoint');
  await pressButton(/^Gate/);
  await pressButton('Set the first bearing');
  fireEvent.changeText(await screen.findByLabelText('Bearing'), bearing);
  fireEvent.changeText(screen.getByLabelText('Paces'), paces);
  await pressButton('Save');
  return runtime;
}

it('moves the estimate 200 m along a grid bearing with location denied', async () => {
  await enterFirstLeg('090', '130');
  expect(await screen.findByText('30U VC 70133 48228')).toBeVisible();
});

it('adds a tap of the tally button to the leg', async () => {
  await enterFirstLeg('090', '130');
  await pressButton(/^Add 1 pace/);
  expect(await screen.findByText('131 paces')).toBeVisible();
});

it('refuses a bearing in mils while the unit is degrees', async () => {
  await enterFirstLeg('1600', '130');
  expect(await screen.findByText('Enter a number from 0 to 360.')).toBeVisible();
});

it('gives the way from the estimate to a waypoint', async () => {
  await enterFirstLeg('090', '130');
  await pressButton('Navigate');
  await pressButton('Choose a waypoint');
  await pressButton(/^Gate/);
  expect(await screen.findByText('270° G · 200 m')).toBeVisible();
});

it('saves the estimate as a waypoint', async () => {
  const { stores } = await enterFirstLeg('090', '130');
  await pressButton('Save');
  await screen.findByText('New waypoint');
  await pressButton('Save');
  expect(stores.waypoints.getState().waypoints.map(({ note }) => note)).toContain('Estimated by dead reckoning.');
});

it('restores a cleared reckoning on Undo', async () => {
  await enterFirstLeg('090', '130');
  await pressButton('More actions');
  await pressButton('Start again');
  await pressButton('Undo');
  expect(await screen.findByText('130 paces')).toBeVisible();
});

it('refuses "My position" as the start without a fix', async () => {
  await openWithLocationDenied();
  await pressButton('My position');
  expect(await screen.findByText(/^No current GPS position/)).toBeVisible();
});
