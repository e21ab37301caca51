import { CAPTURE_TIMEOUT_MS } from '../../src/features/scan/createScanSession';
import type { AppDriver } from '../support/appDriver';
import type { Scene } from '../support/scene';
import { releasePendingCapture, type ScriptedCapture, showScriptedPage } from '../support/scriptedPage';

const NOTE = ['Search area B', 'CP 1 30U VC 7125 4790', 'LZ 30U VC 7210 4655', 'Radio 155.160', 'Back by 1800'];
const LETTER_O_FOR_ZERO = [{ '7210': '721O' }];

async function aim(app: AppDriver, texts = NOTE, captures?: ScriptedCapture[]): Promise<void> {
  await showScriptedPage(app, texts, captures);
  await app.navigate('Scan');
  await app.page.getByRole('button', { name: 'Read coordinates', disabled: false }).waitFor();
}

async function scan(app: AppDriver, expectedText: string, texts = NOTE, captures?: ScriptedCapture[]): Promise<void> {
  await aim(app, texts, captures);
  await app.tap('Read coordinates');
  await app.waitForText(expectedText);
}

/** Scans, and waits until all three photos have been read. */
async function scanFully(app: AppDriver, texts = NOTE, captures?: ScriptedCapture[]): Promise<void> {
  await scan(app, 'found', texts, captures);
  await app.page.getByText(/Hold still|Checking photo/).waitFor({ state: 'hidden' });
}

export const scenes: Scene[] = [
  { name: 'scan-asking', simulator: { cameraPermission: 'undetermined' }, setUp: (app) => app.navigate('Scan') },
  { name: 'scan-denied', simulator: { cameraPermission: 'blocked' }, setUp: (app) => app.navigate('Scan') },
  {
    name: 'scan-no-camera',
    async setUp(app) {
      await app.evaluate(() => {
        navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException('', 'NotFoundError'));
      });
      await app.navigate('Scan');
      await app.waitForText('No camera');
    },
  },
  { name: 'scan-aiming', setUp: (app) => aim(app) },
  {
    name: 'scan-torch-question',
    settings: { nightMode: 'red' },
    async setUp(app) {
      await aim(app);
      await app.tap('Turn torch on');
    },
  },
  { name: 'scan-recognizing', setUp: (app) => scan(app, 'Reading the page', NOTE, ['pending']) },
  { name: 'scan-refining', setUp: (app) => scan(app, 'Checking photo 2', NOTE, [{}, 'pending']) },
  {
    name: 'scan-results',
    async setUp(app) {
      await scanFully(app, NOTE, LETTER_O_FOR_ZERO);
      await app.tap('CP 1');
    },
  },
  {
    name: 'scan-disputed',
    setUp: (app) => scanFully(app, ['Meet at 0630', 'RV 30U VC 7135 4790'], [{}, { '7135': '7185' }, {}]),
  },
  {
    name: 'scan-partial-and-split',
    setUp: (app) => scanFully(app, ['OP VC 712 479', 'Last known point', "N 51° 52.410'", "W 003° 24.950'"]),
  },
  {
    name: 'scan-invalid-and-far',
    setUp: (app) => scanFully(app, ['CP 2 30U VC 7125 479', 'Base 18S UJ 2348 0648']),
  },
  { name: 'scan-datum', setUp: (app) => scanFully(app, ['Sheet 160', 'Datum ED50', 'Bridge 30U 471250 5747900']) },
  {
    name: 'scan-edit',
    async setUp(app) {
      await scanFully(app, NOTE, LETTER_O_FOR_ZERO);
      await app.tap('Edit LZ');
    },
  },
  {
    name: 'scan-edit-keypad',
    settings: { nightMode: 'red' },
    async setUp(app) {
      await scanFully(app, NOTE, LETTER_O_FOR_ZERO);
      await app.tap('Edit LZ');
      await app.tap('Coordinate');
    },
  },
  {
    name: 'scan-contradicted',
    async setUp(app) {
      await scan(app, 'Checking photo 2', NOTE, [{ '7125': '7128' }, 'pending', {}]);
      await app.tap('CP 1');
      await releasePendingCapture(app);
      await app.waitForText('Photos disagree');
    },
  },
  {
    name: 'scan-save',
    async setUp(app) {
      await scanFully(app);
      await app.tap('Select all');
      await app.tap('Save 2 waypoints');
    },
  },
  {
    name: 'scan-nothing-found',
    setUp: (app) => scan(app, 'No coordinates found', ['Radio 155.160', 'DTG 141530ZJUN27', 'Scale 1:25,000']),
  },
  { name: 'scan-failed', setUp: (app) => scan(app, 'Could not read the page', NOTE, ['error']) },
  {
    name: 'scan-timeout',
    async setUp(app) {
      await scan(app, 'Reading the page', NOTE, ['pending']);
      await app.page.getByText('Reading took too long').waitFor({ timeout: 2 * CAPTURE_TIMEOUT_MS });
    },
  },
  {
    name: 'scan-manual-entry',
    async setUp(app) {
      await scan(app, 'Could not read the page', NOTE, ['error']);
      await app.tap('Type a coordinate');
    },
  },
  {
    name: 'scan-interrupted',
    async setUp(app) {
      await scan(app, 'Reading the page', NOTE, ['pending']);
      await app.simulate({ isInForeground: false });
      await app.simulate({ isInForeground: true });
    },
  },
];
