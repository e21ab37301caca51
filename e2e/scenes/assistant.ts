import { seedSampleWaypoints } from '../support/sampleWaypoints';
import type { Scene } from '../support/scene';

type SceneOptions = Omit<Scene, 'name' | 'setUp'> & { command?: string; taps?: string[]; expectedText: string };

function createScene(name: string, { command, taps = [], expectedText, ...options }: SceneOptions): Scene {
  return {
    name: `assistant-${name}`,
    ...options,
    async setUp(app) {
      await seedSampleWaypoints(app);
      await app.evaluate((romer) =>
        romer.runtime.stores.waypoints
          .getState()
          .createWaypoint({ name: 'Command post', position: { latitude: 51.872, longitude: -3.43 } }),
      );
      await app.navigate('Assistant');
      if (command) {
        await app.fill('Command', command);
        await app.tap('Send');
      }
      for (const label of taps) await app.tap(label);
      await app.waitForText(expectedText);
    },
  };
}

const OFFSET_COMMAND = 'Drop a point 100 m north of me';

export const scenes: Scene[] = [
  createScene('start', { expectedText: 'Try one of these' }),
  createScene('create', { command: OFFSET_COMMAND, expectedText: 'Save this waypoint?' }),
  createScene('saved', { command: OFFSET_COMMAND, taps: ['Save'], expectedText: 'WP 001 saved' }),
  createScene('navigate', { command: 'Go to grid seven one two four seven niner', expectedText: 'Navigate here?' }),
  createScene('track', { command: 'Start a track', expectedText: 'Start recording a track?' }),
  createScene('grid', { command: 'Where am I?', expectedText: 'Your position' }),
  createScene('bearing', { command: 'Bearing from Cairn to checkpoint one', expectedText: 'Range' }),
  createScene('choice', { command: 'Navigate to post', expectedText: 'Which “post” do you mean?' }),
  createScene('coordinate-choice', { command: 'Mark 30S 469933 4148228', expectedText: 'do you mean?' }),
  createScene('refused', { command: 'Drop a point 100 m uphill', expectedText: 'Nothing done' }),
  createScene('no-location', {
    simulator: { locationPermission: 'blocked' },
    command: 'Where am I?',
    expectedText: 'Open settings',
  }),
  createScene('approximate', {
    simulator: { locationPermission: 'approximate' },
    command: 'Where am I?',
    expectedText: 'Your position',
  }),
  createScene('listening', { taps: ['Speak a command'], expectedText: 'Listening…' }),
  createScene('microphone-denied', {
    simulator: { microphonePermission: 'blocked' },
    taps: ['Speak a command'],
    expectedText: 'Open settings',
  }),
  {
    name: 'assistant-stop-track',
    async setUp(app) {
      await app.evaluate((romer) => romer.runtime.stores.tracks.getState().startRecording('Patrol'));
      await app.navigate('Assistant');
      await app.fill('Command', 'Stop recording');
      await app.tap('Send');
      await app.waitForText('Stop recording Patrol?');
    },
  },
  {
    name: 'assistant-old-fix',
    async setUp(app) {
      await app.navigate('Assistant');
      await app.tap('What is my grid?');
      await app.waitForText('Your position');
      await app.evaluate(({ simulator }) =>
        simulator.setState(({ clockOffsetMs }) => ({ gps: 'searching', clockOffsetMs: clockOffsetMs + 240_000 })),
      );
      await app.waitForText('Update');
    },
  },
];
