import Papa from 'papaparse';

import type { AppDriver } from './support/appDriver';
import { expect, test } from './support/test';

const MARK = { latitude: 51.88, longitude: -3.44 };
/** The parameters of EPSG:1314, OSGB36 to WGS 84. */
const DATUM_FIELDS = {
  Name: 'Survey 1936',
  'Shift X': '446.448',
  'Shift Y': '-125.157',
  'Shift Z': '542.06',
  'Rotation X': '0.15',
  'Rotation Y': '0.247',
  'Rotation Z': '0.842',
  'Scale difference': '-20.489',
};
const GRID_FIELDS = { Name: 'Zone 3W', 'Central meridian': '-3' };
/** `MARK` is at 469788.99, 5749608.95 by a Helmert transformation and the Krüger series, computed outside the app. */
const EXPECTED_GRID = /46978[89]\D+574960[89]/;

async function fillFields(app: AppDriver, fields: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(fields)) await app.fill(new RegExp(`^${label}`), text);
}

/** Reports fixes 2 m north and south of `MARK` in turn. */
function scatterFixes({ evaluate }: AppDriver): Promise<void> {
  return evaluate(({ simulator }, { latitude, longitude }) => {
    for (let index = 0; index < 60; index++) {
      simulator.setState({ position: { latitude: latitude + (index % 2 ? 2e-5 : -2e-5), longitude } });
    }
    simulator.setState({ position: { latitude, longitude } });
  }, MARK);
}

test('a new user averages a point and exports it as CSV in a local grid on a custom datum', async ({ app }) => {
  test.slow();
  await app.open({ isFirstLaunch: true, simulator: { position: MARK } });
  await app.tap('Get started');

  await test.step('average the point', async () => {
    for (const name of ['Position', 'Average']) await app.tap(name);
    await scatterFixes(app);
    await app.tap('Save as waypoint');
    await app.fill('Name', 'Pillar 7');
    await app.tap('Save');
  });

  await test.step('add the datum and the grid', async () => {
    for (const name of ['More', /^Settings/, /^Custom datums/, 'Add datum', /^Ellipsoid/, /^Airy 1830/]) {
      await app.tap(name);
    }
    for (const name of ['7 parameters', /^Rotation convention/, /^Position vector/]) await app.tap(name);
    await fillFields(app, DATUM_FIELDS);
    for (const name of ['Save', 'Back', /^Local grids/, 'Enter parameters', /^Datum/, /^Survey 1936/]) {
      await app.tap(name);
    }
    await fillFields(app, GRID_FIELDS);
    for (const name of ['Save', 'Back', /^Format/, /^Zone 3W/]) await app.tap(name);
  });

  await test.step('read and export the point', async () => {
    for (const name of ['Back', /^Waypoints/, /^Pillar 7/]) await app.tap(name);
    await app.waitForText(EXPECTED_GRID);
    for (const name of ['More actions', 'Export', 'CSV', 'Share file']) await app.tap(name);
    const csv = await app.evaluate(async ({ simulator }) => {
      const sharedFile = simulator.getState().events.find(({ fileName }) => fileName === 'Pillar 7.csv');
      return (await fetch(sharedFile!.downloadUrl!)).text();
    });
    const [row] = Papa.parse<Record<string, string>>(csv, { header: true }).data;
    expect(row).toMatchObject({ Name: 'Pillar 7', 'Grid format': 'Zone 3W', 'Grid datum': 'Survey 1936' });
    expect(row.Grid).toMatch(EXPECTED_GRID);
    expect(Number(row['Latitude (WGS 84)'])).toBeCloseTo(MARK.latitude, 5);
  });
  expect([app.monitor.errors, app.monitor.foreignRequests]).toEqual([[], []]);
});
