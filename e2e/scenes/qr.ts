import type { AppDriver } from '../support/appDriver';
import { seedSampleWaypoints } from '../support/sampleWaypoints';
import type { Scene } from '../support/scene';
import { scanText, showLargeCode } from '../support/sharing';

const PAYLOAD = {
  romer: 1,
  s: ['camp', 'friendly-medical'],
  w: [
    ['Shelter', 51.8912, -3.4211, 4, 0],
    ['Casualty point', 51.8788, -3.4502, 5, 1],
  ],
};

async function showSampleCode(app: AppDriver): Promise<void> {
  const idsByName = await seedSampleWaypoints(app);
  await app.navigate('QrCode', { waypointIds: [idsByName.Control, idsByName['CP 1'], idsByName.LZ] });
}

function createScanScene(name: string, text: string, expectedText: string): Scene {
  return {
    name,
    async setUp(app) {
      await scanText(app, text);
      await app.waitForText(expectedText);
    },
  };
}

export const scenes: Scene[] = [
  {
    name: 'qr-menu',
    async setUp(app) {
      await seedSampleWaypoints(app);
      await app.navigate('Waypoints');
      await app.tap('QR code');
    },
  },
  { name: 'qr-code', setUp: showSampleCode },
  {
    name: 'qr-code-uncovered',
    settings: { nightMode: 'red' },
    async setUp(app) {
      await showSampleCode(app);
      await app.tap('Tap to show the code');
    },
  },
  { name: 'qr-code-shortened', setUp: (app) => showLargeCode(app, 20) },
  { name: 'qr-too-many', setUp: (app) => showLargeCode(app, 21) },
  { name: 'qr-scan', setUp: (app) => app.navigate('QrScan') },
  { name: 'qr-scan-denied', simulator: { cameraPermission: 'blocked' }, setUp: (app) => app.navigate('QrScan') },
  createScanScene('qr-scan-waypoints', JSON.stringify(PAYLOAD), 'Add 2 waypoints?'),
  createScanScene('qr-scan-coordinate', 'geo:51.8912,-3.4211', 'Use this position?'),
  createScanScene('qr-scan-refused', '{"romer":2}', 'This code cannot be used'),
];
