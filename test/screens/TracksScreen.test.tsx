import { act, fireEvent, screen } from '@testing-library/react-native';

import { insertTrack } from '../../src/db/trackImport';
import { createFakeLocation } from '../fakes/location';
import { walkInBackground } from '../support/backgroundWalk';
import { recordWalk } from '../support/recordWalk';
import { openMoreRow, pressButton, renderApp } from '../support/renderApp';
import { simulateWalk } from '../support/simulatedWalk';

async function openTrackList() {
  const { points } = recordWalk(simulateWalk([{ bearingDeg: 0, distanceM: 1500, riseM: 100 }, { restS: 120 }]));
  await renderApp({
    seed: async ({ database, stores }) => {
      const header = { id: 'track', name: 'Ridge', startedAt: 0, gapCount: 1, gapDurationMs: 240_000 };
      await database.runTransaction((transaction) => insertTrack(transaction, header, points));
      await stores.tracks.getState().load();
    },
  });
  await openMoreRow('Tracks');
}

async function openStoredTrack() {
  await openTrackList();
  await pressButton('Ridge');
}

it('acceptance check 7: records 200 m, stops, and Backtrack points to the track start', async () => {
  const { services } = await renderApp({ settings: { northReference: 'true' } });
  await openMoreRow('Tracks');
  await pressButton('Start recording');
  await act(async () => {
    const position = await walkInBackground(services, [
      { bearingDeg: 60, distanceM: 200, speedMps: 2.5 },
      { restS: 5 },
    ]);
    services.location.emitFix({ position });
  });
  await pressButton('Stop');
  await pressButton('Stop and save');
  expect(await screen.findByLabelText('Distance 200 m')).toBeVisible();

  await pressButton('Backtrack');
  expect(await screen.findByText('Track start')).toBeVisible();
  expect(screen.getByLabelText('Range 200 m')).toBeVisible();
  expect(screen.getByLabelText('Bearing 240° T')).toBeVisible();
});

it('asks for location and notifications when the first recording starts', async () => {
  const { services } = await renderApp({ services: { location: createFakeLocation({ access: 'notAsked' }) } });
  await openMoreRow('Tracks');
  expect(services.notifications.requestPermission).not.toHaveBeenCalled();
  await pressButton('Start recording');
  expect(await screen.findByText('Recording')).toBeVisible();
  expect(services.notifications.requestPermission).toHaveBeenCalledTimes(1);
});

it('explains why it cannot record without location', async () => {
  const { stores } = await renderApp({ services: { location: createFakeLocation({ access: 'denied' }) } });
  await openMoreRow('Tracks');
  await pressButton('Start recording');
  expect(await screen.findByText('Recording needs your precise location.')).toBeVisible();
  expect(stores.tracks.getState().activeTrack).toBeNull();
});

it('lists a track with its distance, duration and climb', async () => {
  await openTrackList();
  expect(await screen.findByText('1.50 km · 21 min')).toBeVisible();
  expect(screen.getByText('100 m climb')).toBeVisible();
});

it('shows the gaps of a track', async () => {
  await openStoredTrack();
  expect(await screen.findByText('1 gap, 4 min')).toBeVisible();
});

it('renames a track', async () => {
  await openStoredTrack();
  await pressButton('More actions');
  await pressButton('Rename');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Valley');
  await pressButton('Save');
  expect(await screen.findByRole('heading', { name: 'Valley' })).toBeVisible();
});

it('deletes a track after asking', async () => {
  await openStoredTrack();
  await pressButton('More actions');
  await pressButton('Delete');
  await screen.findByText('Delete Ridge?');
  await pressButton('Delete');
  expect(await screen.findByText('No tracks yet')).toBeVisible();
});
