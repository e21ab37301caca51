import type { Scene } from '../support/scene';

const YEAR_MS = 365 * 86_400_000;

const openCompass: Scene['setUp'] = ({ openTab }) => openTab('Compass');

export const scenes: Scene[] = [
  { name: 'compass-degrees', setUp: openCompass },
  {
    name: 'compass-locked',
    simulator: { headingDeg: 103.5 },
    settings: { angleUnit: 'mil', lockedBearing: { bearingDeg: 112.5, north: 'grid' } },
    setUp: openCompass,
  },
  { name: 'compass-on-line', settings: { lockedBearing: { bearingDeg: 42, north: 'magnetic' } }, setUp: openCompass },
  {
    name: 'compass-enter-bearing',
    async setUp({ openTab, tap }) {
      await openTab('Compass');
      await tap('Enter bearing');
    },
  },
  {
    name: 'compass-three-norths',
    simulator: { position: { latitude: 47.6, longitude: -121.2 } },
    async setUp({ page, openTab }) {
      await openTab('Compass');
      await page.getByText('WMM2025').scrollIntoViewIfNeeded();
    },
  },
  { name: 'compass-calibrate', simulator: { headingAccuracy: 'low' }, setUp: openCompass },
  { name: 'compass-no-sensor', simulator: { headingAccuracy: 'unavailable' }, setUp: openCompass },
  { name: 'compass-no-position', simulator: { locationPermission: 'undetermined' }, setUp: openCompass },
  { name: 'compass-magnetic-pole', simulator: { position: { latitude: 85.5, longitude: 136 } }, setUp: openCompass },
  {
    name: 'compass-model-expired',
    async setUp({ openTab, evaluate }) {
      await evaluate(({ simulator }, offsetMs) => {
        simulator.setState(({ clockOffsetMs }) => ({ clockOffsetMs: clockOffsetMs + offsetMs }));
      }, 3 * YEAR_MS);
      await openTab('Compass');
    },
  },
];
