import { DAY_MS } from '../../src/lib/time/durations';
import type { AppDriver } from '../support/appDriver';
import { showLandscape } from '../support/landscapeCamera';
import { seedSampleWaypoints } from '../support/sampleWaypoints';
import type { Scene } from '../support/scene';

const UPRIGHT = { pitchDeg: 90, headingDeg: 108 };

const openSunAndMoon: Scene['setUp'] = ({ navigate }) => navigate('SunAndMoon');

function advanceClock({ evaluate }: AppDriver, durationMs: number): Promise<void> {
  return evaluate(({ simulator }, offsetMs) => {
    simulator.setState(({ clockOffsetMs }) => ({ clockOffsetMs: clockOffsetMs + offsetMs }));
  }, durationMs);
}

async function startReckoning(app: AppDriver, legs: [bearing: string, paces: string][]): Promise<void> {
  await seedSampleWaypoints(app);
  await app.navigate('DeadReckoning');
  await app.tap('Choose a waypoint');
  await app.tap(/^Control/);
  for (const [index, [bearing, paces]] of legs.entries()) {
    await app.tap(index === 0 ? 'Set the first bearing' : 'New leg');
    await app.fill('Bearing', bearing);
    await app.fill('Paces', paces);
    await app.page.getByRole('button', { name: 'Save', exact: true }).last().click();
    await app.waitForIdle();
  }
}

async function openGridCamera(app: AppDriver): Promise<void> {
  await showLandscape(app);
  await app.navigate('GridCamera');
}

async function takePhotos(app: AppDriver, photoCount: number): Promise<void> {
  await openGridCamera(app);
  for (let index = 0; index < photoCount; index += 1) {
    await app.tap('Take photo');
    await app.page.getByRole('button', { name: 'Take photo', disabled: false }).waitFor();
  }
}

async function openFinder(app: AppDriver, targetName?: string): Promise<void> {
  const idsByName = await seedSampleWaypoints(app);
  await showLandscape(app);
  if (targetName) {
    await app.navigate('WaypointDetail', { waypointId: idsByName[targetName] });
    await app.tap(/^Navigate/);
  }
  await app.navigate('Finder');
}

const astronomyScenes: Scene[] = [
  { name: 'tools-sun', setUp: openSunAndMoon },
  {
    name: 'tools-sun-moon',
    async setUp(app) {
      await advanceClock(app, 111 * DAY_MS);
      await app.navigate('SunAndMoon');
      await app.page.getByText('level horizon').scrollIntoViewIfNeeded();
    },
  },
  { name: 'tools-sun-polar-day', simulator: { position: { latitude: 78.2, longitude: 15.6 } }, setUp: openSunAndMoon },
  {
    name: 'tools-sun-polar-night',
    simulator: { position: { latitude: -77.8, longitude: 166.7 } },
    setUp: openSunAndMoon,
  },
  { name: 'tools-sun-no-place', simulator: { locationPermission: 'blocked' }, setUp: openSunAndMoon },
  {
    name: 'tools-sun-date',
    async setUp({ navigate, tap }) {
      await navigate('SunAndMoon');
      await tap(/^Date/);
    },
  },
  {
    name: 'tools-sun-zone',
    async setUp({ navigate, tap }) {
      await navigate('SunAndMoon');
      await tap(/^Time zone/);
    },
  },
];

const reckoningScenes: Scene[] = [
  { name: 'tools-reckoning-empty', setUp: ({ navigate }) => navigate('DeadReckoning') },
  {
    name: 'tools-reckoning-coordinate',
    async setUp({ navigate, tap, fill }) {
      await navigate('DeadReckoning');
      await tap('Enter a coordinate');
      await fill('Coordinate', '30U VC 6892 4761');
    },
  },
  {
    name: 'tools-reckoning-pace-count',
    async setUp({ navigate, tap }) {
      await navigate('DeadReckoning');
      await tap(/^Paces per 100 m/);
    },
  },
  { name: 'tools-reckoning-started', setUp: (app) => startReckoning(app, []) },
  {
    name: 'tools-reckoning-legs',
    simulator: { locationPermission: 'blocked' },
    setUp: (app) =>
      startReckoning(app, [
        ['45', '520'],
        ['110', '347'],
      ]),
  },
  {
    name: 'tools-reckoning-target',
    async setUp(app) {
      await startReckoning(app, [['45', '520']]);
      await app.tap('Navigate');
      await app.tap('Choose a waypoint');
      await app.tap(/^CP 1/);
    },
  },
  {
    name: 'tools-reckoning-invalid-leg',
    async setUp(app) {
      await startReckoning(app, [['450', '520']]);
    },
  },
];

const cameraScenes: Scene[] = [
  { name: 'tools-camera', simulator: UPRIGHT, setUp: (app) => takePhotos(app, 1) },
  { name: 'tools-camera-no-fix', simulator: { locationPermission: 'blocked' }, setUp: openGridCamera },
  { name: 'tools-camera-denied', simulator: { cameraPermission: 'blocked' }, setUp: openGridCamera },
  {
    name: 'tools-camera-storage-full',
    async setUp(app) {
      await openGridCamera(app);
      await app.simulate({ isStorageFull: true });
      await app.tap('Take photo');
      await app.waitForText(/not saved yet/);
    },
  },
  { name: 'tools-camera-gallery-empty', setUp: ({ navigate }) => navigate('Gallery') },
  {
    name: 'tools-camera-gallery',
    async setUp(app) {
      await takePhotos(app, 3);
      await app.tap('Photos');
    },
  },
  {
    name: 'tools-camera-photo',
    simulator: UPRIGHT,
    async setUp(app) {
      await takePhotos(app, 1);
      await app.tap('Photos');
      await app.tap(/^Photo \d/);
    },
  },
  {
    name: 'tools-camera-stale-photo',
    async setUp(app) {
      await openGridCamera(app);
      await app.waitForText(/69933/);
      await app.simulate({ gps: 'searching' });
      await advanceClock(app, 240_000);
      await app.tap('Take photo');
      await app.page.getByRole('button', { name: 'Take photo', disabled: false }).waitFor();
      await app.tap('Photos');
      await app.tap(/^Photo \d/);
    },
  },
];

const finderScenes: Scene[] = [
  { name: 'tools-finder', simulator: UPRIGHT, setUp: (app) => openFinder(app, 'CP 1') },
  { name: 'tools-finder-arrow', simulator: { ...UPRIGHT, pitchDeg: 84 }, setUp: (app) => openFinder(app, 'Control') },
  { name: 'tools-finder-tilted', simulator: { pitchDeg: 10 }, setUp: (app) => openFinder(app) },
  {
    name: 'tools-finder-calibrate',
    simulator: { ...UPRIGHT, headingAccuracy: 'low' },
    setUp: (app) => openFinder(app),
  },
  { name: 'tools-finder-no-sensor', simulator: { headingAccuracy: 'unavailable' }, setUp: (app) => openFinder(app) },
  {
    name: 'tools-finder-no-location',
    simulator: { locationPermission: 'undetermined' },
    setUp: (app) => openFinder(app),
  },
  { name: 'tools-finder-empty', setUp: ({ navigate }) => navigate('Finder') },
];

export const scenes: Scene[] = [
  { name: 'tools-hub', setUp: ({ navigate }) => navigate('Tools') },
  ...astronomyScenes,
  ...reckoningScenes,
  ...cameraScenes,
  ...finderScenes,
];
