import { act, fireEvent, screen } from '@testing-library/react-native';

import { FinderLabel } from '../../src/features/finder/FinderLabel';
import { computeDestination } from '../../src/lib/geodesy';
import { createWaypointPlan } from '../../src/lib/guidance/plans';
import { FAKE_POSITION } from '../fakes/location';
import { createFakeOrientation } from '../fakes/orientation';
import { openTab, pressButton, renderApp } from '../support/renderApp';

const DRAFTS = [
  { name: 'Near', position: computeDestination(FAKE_POSITION, 90, 400) },
  { name: 'Far', position: computeDestination(FAKE_POSITION, 95, 4000) },
  { name: 'Behind', position: computeDestination(FAKE_POSITION, 270, 800) },
];

/** Faces east, with guidance to "Behind". */
async function openFinder() {
  const orientation = createFakeOrientation({ headingDeg: 90, pitchDeg: 90 });
  await renderApp({
    services: { orientation },
    async seed({ stores }) {
      const waypoints = await stores.waypoints.getState().createWaypoints(DRAFTS);
      await stores.guidance.getState().start(createWaypointPlan(waypoints[2]));
    },
  });
  await openTab('Compass');
  await pressButton('Finder');
  await screen.findByRole('button', { name: /^Near/ });
  return orientation;
}

it('labels the waypoints in view with their ranges', async () => {
  await openFinder();
  expect(screen.getByRole('button', { name: 'Near · 400 m' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Behind/ })).toBeNull();
});

it('replaces the arrow with a label when the user turns to the target', async () => {
  const orientation = await openFinder();
  expect(screen.getByLabelText('Direction of Behind')).toBeOnTheScreen();
  act(() => orientation.emitPose({ headingDeg: 270 }));
  expect(screen.getByRole('button', { name: 'Behind · 800 m' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Direction of Behind')).toBeNull();
});

it('hides the waypoints beyond the range filter', async () => {
  await openFinder();
  await pressButton(/^Range/);
  fireEvent.press(await screen.findByRole('radio', { name: 'Within 500 m' }));
  expect(await screen.findByRole('button', { name: /^Near/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Far/ })).toBeNull();
});

it('shows "Hold phone upright" when the phone is tilted', async () => {
  const orientation = await openFinder();
  act(() => orientation.emitPose({ pitchDeg: 15 }));
  expect(screen.getByText('Hold phone upright')).toBeVisible();
});

it('does not re-render for sensor readings that only move the labels', async () => {
  const orientation = await openFinder();
  const propsBefore = screen.UNSAFE_getAllByType(FinderLabel)[0].props;
  for (const headingDeg of [91, 92, 93, 94]) act(() => orientation.emitPose({ headingDeg }));
  // A render of any ancestor would create a new props object.
  expect(screen.UNSAFE_getAllByType(FinderLabel)[0].props).toBe(propsBefore);
});
