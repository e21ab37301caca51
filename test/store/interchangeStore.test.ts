import { EXPORT_FORMATS, parseImportFile, type FileContent } from '../../src/lib/interchange';
import { listVertices, resolveStops } from '../../src/lib/routes';
import { parseText, repeatGpxPoint, SAMPLE_CONTENT, wrapGpx } from '../support/interchange';
import { startRuntime } from '../support/startRuntime';
import { getNames } from '../support/waypoints';

type Runtime = Awaited<ReturnType<typeof startRuntime>>;

function planContent({ stores }: Runtime, content: FileContent, skipsDuplicates = true) {
  return stores.interchange.getState().planImport(content, { title: 'File', skipsDuplicates });
}

async function importContent(content: FileContent) {
  const runtime = await startRuntime();
  await runtime.stores.interchange.getState().commitImport(await planContent(runtime, content), null);
  return runtime;
}

async function importGpx(body: string) {
  const { stores } = await importContent(await parseText(wrapGpx(body), 'a.gpx'));
  return { ...stores.waypoints.getState(), ...stores.routes.getState() };
}

function countStoredRows({ services }: Runtime) {
  return ['waypoints', 'routes', 'tracks'].map((table) =>
    services.databaseFile.sqlite.prepare(`SELECT COUNT(*) FROM ${table}`).pluck().get(),
  );
}

describe('importing routes', () => {
  it('keeps 805 shape points as one leg between two waypoints', async () => {
    const { routes, waypoints, waypointsById } = await importGpx(
      `<rte><name>Loop</name>${repeatGpxPoint('rtept', 805)}</rte>`,
    );
    expect(getNames(waypoints)).toEqual(['Loop start', 'Loop end']);
    expect(listVertices(resolveStops(routes[0], waypointsById))).toHaveLength(805);
  });

  it('does not add a waypoint for each of 805 numbered points', async () => {
    const { waypoints } = await importGpx(
      `<rte>${repeatGpxPoint('rtept', 805, (index) => `<name>RPT${index}</name>`)}</rte>`,
    );
    expect(getNames(waypoints)).toEqual(['RPT0', 'RPT804']);
  });

  it('imports the only point of a route as a waypoint', async () => {
    const { routes, waypoints } = await importGpx(`<rte>${repeatGpxPoint('rtept', 1, () => '<name>A</name>')}</rte>`);
    expect([routes, getNames(waypoints)]).toEqual([[], ['A']]);
  });

  it("uses the file's waypoints as the stops", async () => {
    const { stores } = await importContent(SAMPLE_CONTENT);
    const { waypoints } = stores.waypoints.getState();
    expect(stores.routes.getState().routes[0].stops.map(({ waypointId }) => waypointId)).toEqual([
      waypoints[1].id,
      waypoints[0].id,
    ]);
  });
});

describe('importing waypoints', () => {
  it('names unnamed waypoints after the file', async () => {
    expect(getNames((await importGpx(repeatGpxPoint('wpt', 2))).waypoints)).toEqual(['File 1', 'File 2']);
  });

  it('keeps waypoints that share only their name', async () => {
    expect((await importGpx(repeatGpxPoint('wpt', 3, () => '<name>Tree</name>'))).waypoints).toHaveLength(3);
  });

  it('stores them in the chosen folder', async () => {
    const runtime = await startRuntime();
    const { id } = await runtime.stores.folders.getState().createFolder('Area');
    await runtime.stores.interchange.getState().commitImport(await planContent(runtime, SAMPLE_CONTENT), id);
    expect(runtime.stores.waypoints.getState().waypoints[0]).toMatchObject({
      folderId: id,
      source: 'import',
      teamId: null,
    });
  });
});

describe('duplicates', () => {
  it.each(EXPORT_FORMATS)('finds every record of its own %s export', async (format) => {
    const runtime = await importContent(SAMPLE_CONTENT);
    const { stores, services } = runtime;
    const selection = { ...stores.waypoints.getState(), ...stores.routes.getState(), ...stores.tracks.getState() };
    await stores.interchange
      .getState()
      .shareExport(selection, { format, title: 'All', formatOptions: { format: 'mgrs', precisionDigits: 5 } });
    const result = await parseImportFile(await services.files.readBytes(services.share.sharedFiles[0].uri), '');
    expect(await planContent(runtime, result)).toEqual({
      waypoints: [],
      routes: [],
      tracks: [],
      duplicateNames: [...getNames(SAMPLE_CONTENT.waypoints), 'Ridge', 'Morning'],
    });
  });

  it('plans them again when the user keeps duplicates', async () => {
    const plan = await planContent(await importContent(SAMPLE_CONTENT), SAMPLE_CONTENT, false);
    expect([plan.waypoints.length, plan.routes.length, plan.tracks.length]).toEqual([3, 1, 1]);
  });
});

describe('the import transaction', () => {
  it('stores nothing when it is cancelled during the last track', async () => {
    const runtime = await startRuntime();
    const controller = new AbortController();
    const options = {
      signal: controller.signal,
      onProgress: (fraction: number) => fraction > 0.5 && controller.abort(),
    };
    const commit = runtime.stores.interchange
      .getState()
      .commitImport(await planContent(runtime, SAMPLE_CONTENT), null, options);
    await expect(commit).rejects.toMatchObject({ name: 'AbortError' });
    expect(countStoredRows(runtime)).toEqual([0, 0, 0]);
  });

  it('stores nothing when a later write fails', async () => {
    const runtime = await startRuntime();
    runtime.services.databaseFile.sqlite.exec(
      "CREATE TRIGGER fail BEFORE INSERT ON tracks BEGIN SELECT RAISE(FAIL, 'disk full'); END",
    );
    const commit = runtime.stores.interchange.getState().commitImport(await planContent(runtime, SAMPLE_CONTENT), null);
    await expect(commit).rejects.toMatchObject({ message: 'disk full' });
    expect(countStoredRows(runtime)).toEqual([0, 0, 0]);
  });
});
