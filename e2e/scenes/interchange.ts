import { readFileSync } from 'node:fs';

import type { AppDriver } from '../support/appDriver';
import { downloadSampleRegion } from '../support/sampleRegion';
import { seedSampleWaypoints } from '../support/sampleWaypoints';
import type { Scene } from '../support/scene';

const TRACK_POINTS = Array.from({ length: 60 }, (_, index) => {
  const latitude = 51.872 + index / 4000 + Math.sin(index / 6) / 900;
  return `<trkpt lat="${latitude}" lon="${-3.462 + index / 1100}"/>`;
});

const GPX = `<gpx version="1.1">
  <wpt lat="51.872" lon="-3.462"><name>Car park</name></wpt>
  <wpt lat="51.884" lon="-3.4365"><name>Summit</name></wpt>
  <wpt lat="51.884" lon="-3.4365"><name>Summit</name></wpt>
  <wpt lat="51.8755" lon="-3.421"><name>Ford</name></wpt>
  <wpt lat="518.79" lon="-3.43"><name>Sheepfold</name></wpt>
  <trk><name>Morning sweep</name><trkseg>${TRACK_POINTS.join('')}</trkseg></trk>
</gpx>`;

const CSV = `Checkpoints, 14 June
Name;Grid;Note
CP 1;30U VC 7125 4790;Gate
CP 2;30U VC 6938 4940;
CP 3;30U VC 7342 4691;Stream
CP 4;30U VC 7210 465;
CP 5;7056 4901;`;

const BACKUP = readFileSync('test/fixtures/backup/version-1.romer', 'utf8');

async function openFile({ evaluate, navigate, tap }: AppDriver, name: string, text: string): Promise<void> {
  await evaluate(
    async ({ services }, file) => {
      const uri = services.files.getCacheUri(file.name);
      await services.files.write(uri, file.text);
      Object.assign(services.documents, { pickDocument: async () => ({ uri, name: file.name }) });
    },
    { name, text },
  );
  await navigate('Interchange');
  await tap(/^Import a file/);
}

async function openExportSheet(app: AppDriver): Promise<void> {
  await seedSampleWaypoints(app);
  await app.navigate('Interchange');
  await app.tap(/^Export everything/);
}

async function openBackup(app: AppDriver): Promise<void> {
  await seedSampleWaypoints(app);
  await openFile(app, 'Romer-2027-06-14.romer', BACKUP);
  await app.waitForText('This phone');
}

export const scenes: Scene[] = [
  { name: 'interchange-hub', setUp: ({ navigate }) => navigate('Interchange') },
  {
    name: 'interchange-import-gpx',
    async setUp(app) {
      await downloadSampleRegion(app);
      await openFile(app, 'Ridge search.gpx', GPX);
      await app.waitForText('Skip 1 duplicate');
    },
  },
  {
    name: 'interchange-import-csv',
    async setUp(app) {
      await openFile(app, 'Checkpoints.csv', CSV);
      await app.page.getByText('Row 7 · CP 5').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'interchange-import-columns',
    async setUp(app) {
      await openFile(app, 'Callsigns.csv', 'Callsign,Lat,Lon,Remarks\nZero,51.88,-3.44,Control');
      await app.tap(/^Columns/);
    },
  },
  {
    name: 'interchange-import-progress',
    async setUp(app) {
      await app.evaluate(({ runtime }) =>
        runtime.stores.interchange.setState({
          commitImport: (_plan, _folderId, options) => new Promise(() => options?.onProgress?.(0.4)),
        }),
      );
      await openFile(app, 'Ridge search.gpx', GPX);
      await app.waitForText('Skip 1 duplicate');
      await app.page.getByRole('button', { name: 'Import', exact: true }).click();
    },
  },
  {
    name: 'interchange-import-error',
    async setUp(app) {
      await openFile(app, 'Ridge search.gpx', GPX.slice(0, 200));
      await app.waitForText('Cannot import this file');
    },
  },
  {
    name: 'interchange-export-csv',
    async setUp(app) {
      await openExportSheet(app);
      await app.tap('CSV');
    },
  },
  {
    name: 'interchange-backup-progress',
    async setUp({ evaluate, navigate, tap }) {
      await evaluate(({ runtime }) =>
        runtime.stores.backup.setState({ shareBackup: (options) => new Promise(() => options?.onProgress?.(0.6)) }),
      );
      await navigate('Interchange');
      await tap(/^Create a backup/);
    },
  },
  { name: 'interchange-restore', setUp: openBackup },
  {
    name: 'interchange-restore-dialog',
    async setUp(app) {
      await openBackup(app);
      await app.page.getByRole('button', { name: 'Restore', exact: true }).click();
    },
  },
  {
    name: 'interchange-restore-newer',
    async setUp(app) {
      await openFile(
        app,
        'Romer-2028-01-10.romer',
        BACKUP.replace('"version":1', '"version":2').replace('1.0.0', '2.1.0'),
      );
      await app.waitForText('Cannot restore this file');
    },
  },
];
