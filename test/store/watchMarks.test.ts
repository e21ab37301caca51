import { startRuntime } from '../support/startRuntime';

const MARK = {
  version: 1,
  id: '6F9619FF-8B86-4011-B42D-00C04FC964FF',
  latitude: 51.5,
  longitude: -3.25,
  timeMs: Date.UTC(2027, 5, 11, 9, 0),
  accuracyM: 6,
  altitudeM: 412,
};
const SAVED = { id: MARK.id, isSaved: true, message: 'WP 001 saved' };

const createMessage = (changes: object = {}) => ({ mark: JSON.stringify({ ...MARK, ...changes }) });

async function startPhone(options?: Parameters<typeof startRuntime>[0]) {
  const runtime = await startRuntime(options);
  const getWaypoints = () => runtime.stores.waypoints.getState().waypoints;
  return { ...runtime, getWaypoints, send: runtime.services.glance.sendFromWatch };
}

describe('a mark from the watch', () => {
  it('is acknowledged with the name of its waypoint', async () => {
    const { send } = await startPhone();
    expect(await send(createMessage())).toEqual(SAVED);
  });

  it('keeps its own position and time when it arrives days late', async () => {
    const { send, getWaypoints } = await startPhone();
    await send(createMessage());

    expect(getWaypoints()).toMatchObject([
      { source: 'watch', position: { latitude: 51.5, longitude: -3.25 }, altitudeM: 412, createdAt: MARK.timeMs },
    ]);
  });

  it('is saved once and acknowledged twice when two copies arrive together', async () => {
    const { send, getWaypoints } = await startPhone();

    expect(await Promise.all([send(createMessage()), send(createMessage())])).toEqual([SAVED, SAVED]);
    expect(getWaypoints()).toHaveLength(1);
  });

  it('does not restore its deleted waypoint when it arrives again after a restart', async () => {
    const { send, getWaypoints, services, stores } = await startPhone();
    await send(createMessage());
    await stores.waypoints.getState().deleteWaypoints([getWaypoints()[0].id]);
    const restarted = await startPhone({ services });

    expect(await restarted.send(createMessage())).toEqual(SAVED);
    expect(restarted.getWaypoints()).toEqual([]);
  });

  it('gets its own name when it arrives with another mark', async () => {
    const { send, getWaypoints } = await startPhone();
    await Promise.all([send(createMessage()), send(createMessage({ id: MARK.id.replace('6F', '70') }))]);

    expect(
      getWaypoints()
        .map(({ name }) => name)
        .sort(),
    ).toEqual(['WP 001', 'WP 002']);
  });

  it('is not acknowledged after a failed write, and is saved when sent again', async () => {
    const { send, services } = await startPhone();
    services.databaseFile.setReadOnly(true);
    expect(await send(createMessage())).toBeNull();

    services.databaseFile.setReadOnly(false);
    expect(await send(createMessage())).toEqual(SAVED);
  });

  it.each([{ latitude: 91 }, { longitude: '3' }, { latitude: undefined }, { accuracyM: 900 }, { timeMs: null }])(
    'is refused with %j',
    async (changes) => {
      const { send, getWaypoints } = await startPhone();

      expect(await send(createMessage(changes))).toEqual({ id: MARK.id, isSaved: false, message: 'Mark not saved' });
      expect(getWaypoints()).toEqual([]);
    },
  );

  it.each([
    ['no content', null],
    ['another key', { snapshot: '{}' }],
    ['truncated JSON', { mark: '{"version":1,' }],
    ['no id', createMessage({ id: undefined })],
    ['a newer version', createMessage({ version: 2 })],
  ])('is neither saved nor acknowledged with %s', async (_name, message) => {
    const { send, getWaypoints } = await startPhone();

    expect(await send(message)).toBeNull();
    expect(getWaypoints()).toEqual([]);
  });
});
