import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeClock } from '../fakes/device';
import { createFakeLocation } from '../fakes/location';
import { createFakeOrientation } from '../fakes/orientation';
import { openTab, pressButton, renderApp } from '../support/renderApp';
import type { RuntimeOptions } from '../support/startRuntime';

/** GeographicLib gives a declination of 23.187° here in August 2027. The convergence in zone 5 is −0.955°. */
const POSITION = { latitude: -39.853685981, longitude: -151.509787244 };
const NOW_MS = Date.UTC(2027, 7, 2);

async function openCompass({ services, settings }: RuntimeOptions = {}) {
  const clock = services?.clock ?? createFakeClock({ nowMs: NOW_MS });
  const location = createFakeLocation({ clock, fix: { position: POSITION } });
  const orientation = createFakeOrientation({ headingDeg: 90 });
  const app = await renderApp({ services: { clock, location, orientation, ...services }, settings });
  await openTab('Compass');
  await screen.findByRole('heading', { name: 'Compass' });
  return { ...app, turnTo: (headingDeg: number) => act(() => app.services.orientation.emitPose({ headingDeg })) };
}

const chooseOption = async (name: string) => fireEvent.press(await screen.findByRole('radio', { name }));

async function lockEnteredBearing(text: string) {
  await pressButton('Enter bearing');
  fireEvent.changeText(await screen.findByLabelText('Bearing'), text);
  await pressButton('Lock bearing');
}

it('acceptance check 8: reads mils from grid north and shows the deviation from a locked bearing', async () => {
  const { turnTo } = await openCompass({ settings: { northReference: 'true' } });
  await chooseOption('Grid');
  await pressButton('Angle unit: deg');
  await chooseOption('Mils');
  // (90° + 23.187° + 0.955°) × 6400 / 360
  expect(await screen.findByLabelText('Heading 2029 mils G')).toBeVisible();

  await pressButton('Lock bearing');
  expect(await screen.findByText('Locked on 2029 mils G')).toBeVisible();
  turnTo(81);
  expect(screen.getByText('Right 160 mils')).toBeVisible();
});

it.each([
  ['true', '113° T', '293° T'],
  ['magnetic', '090° M', '270° M'],
  ['grid', '114° G', '294° G'],
] as const)('shows the heading and back bearing from %s north', async (northReference, heading, backBearing) => {
  await openCompass({ settings: { northReference } });
  await screen.findByText('Declination');
  expect(screen.getByLabelText(`Heading ${heading}`)).toBeVisible();
  expect(screen.getByText(`Back ${backBearing}`)).toBeVisible();
});

it('shows declination, convergence and the rule for the grid-magnetic angle', async () => {
  await openCompass();
  expect(await screen.findByLabelText('Declination 23.2° E')).toBeVisible();
  expect(screen.getByLabelText('Convergence 1.0° W')).toBeVisible();
  expect(screen.getByText('Grid to magnetic: subtract 24.1°')).toBeVisible();
});

it('re-renders neither the screen nor the dial when the heading changes', async () => {
  const { turnTo } = await openCompass();
  await screen.findByLabelText('Heading 114° G');
  // A render creates new props objects for the elements that it returns.
  const getProps = () =>
    ['Compass', 'Declination', '120'].map(
      (text) => screen.getAllByText(text, { includeHiddenElements: true })[0].props,
    );
  const propsBefore = getProps();
  turnTo(200);
  expect(screen.getByLabelText('Heading 224° G')).toBeVisible();
  getProps().forEach((props, index) => expect(props === propsBefore[index]).toBe(true));
});

it('stops the sensors on another tab', async () => {
  const { services } = await openCompass();
  await openTab('More');
  await waitFor(() => expect(services.orientation.getWatchCount()).toBe(0));
});

describe('bearing lock', () => {
  const settings = { northReference: 'magnetic', lockedBearing: { bearingDeg: 350, north: 'magnetic' } } as const;

  it('gives the shorter turn across north', async () => {
    const { turnTo } = await openCompass({ settings });
    turnTo(10);
    expect(await screen.findByText('Left 20°')).toBeVisible();
  });

  it('ticks once on coming onto the line, despite tremor', async () => {
    const { services, turnTo } = await openCompass({ settings });
    await screen.findByText('Left 100°');
    [352, 347, 352].forEach(turnTo);
    expect(screen.getByText('On line')).toBeVisible();
    expect(services.haptics.playTick).toHaveBeenCalledTimes(1);
  });

  it('locks an entered bearing', async () => {
    await openCompass();
    await screen.findByText('Declination');
    await lockEnteredBearing('124');
    expect(await screen.findByText('Right 10°')).toBeVisible();
  });

  it('keeps the north of a bearing being typed when the first fix arrives', async () => {
    const { services, stores } = await openCompass({ services: { location: createFakeLocation({ fix: null }) } });
    await pressButton('Enter bearing');
    fireEvent.changeText(await screen.findByLabelText('Bearing'), '124');
    act(() => services.location.emitFix({ position: POSITION }));
    await pressButton('Lock bearing');
    await screen.findByText(/^Locked on/);
    expect(stores.settings.getState().settings.lockedBearing).toEqual({ bearingDeg: 124, north: 'magnetic' });
  });

  it('refuses a bearing beyond a full turn', async () => {
    await openCompass();
    await lockEnteredBearing('361');
    expect(await screen.findByText('Enter a bearing from 0 to 360.')).toBeVisible();
  });

  it('gives no turn towards a grid bearing without a position', async () => {
    const location = createFakeLocation({ fix: null });
    await openCompass({ services: { location }, settings: { lockedBearing: { bearingDeg: 45, north: 'grid' } } });
    expect(await screen.findByText('Needs your position')).toBeVisible();
    expect(screen.getByText('Locked on 045° G')).toBeVisible();
  });

  it('reports a lock that could not be stored', async () => {
    const { services } = await openCompass();
    services.databaseFile.setReadOnly(true);
    await pressButton('Lock bearing');
    expect(await screen.findByText('Could not save. Try again.')).toBeVisible();
  });
});

describe('states', () => {
  it('reads magnetic north without a position', async () => {
    await openCompass({ services: { location: createFakeLocation({ access: 'denied' }) } });
    expect(await screen.findByText('Magnetic north only')).toBeVisible();
    expect(screen.getByLabelText('Heading 090° M')).toBeVisible();
  });

  it('asks for calibration when the accuracy is low', async () => {
    await openCompass({ services: { orientation: createFakeOrientation({ isAccuracyLow: true }) } });
    expect(await screen.findByText('Calibrate the compass')).toBeVisible();
  });

  it('still shows the declination on a phone without a sensor', async () => {
    await openCompass({ services: { orientation: createFakeOrientation({ isAvailable: false }) } });
    expect(await screen.findByText('No compass sensor')).toBeVisible();
    expect(await screen.findByText('Declination')).toBeVisible();
  });

  it('says when the model has expired', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => undefined);
    await openCompass({ services: { clock: createFakeClock({ nowMs: Date.UTC(2030, 0, 2) }) } });
    expect(await screen.findByText('Model expired, values approximate')).toBeVisible();
    warn.mockRestore();
  });

  it('warns near a magnetic pole', async () => {
    await openCompass({
      services: { location: createFakeLocation({ fix: { position: { latitude: 85.5, longitude: 136 } } }) },
    });
    expect(await screen.findByText(/Do not steer by this compass/)).toBeVisible();
  });
});
