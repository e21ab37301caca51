import { createLiveActivity } from 'expo-widgets';
import { transferUserInfo, watchEvents } from 'react-native-watch-connectivity';

import { createSampleSnapshots, SAMPLE_TIME_MS } from '../../dev/widgets/sampleSnapshots';
import { AndroidWidget, fitFigures } from '../../src/platform/widgets/AndroidWidget';
import { createLiveActivitySurface } from '../../src/platform/widgets/appleSurfaces';
import { setWatchMessageHandler } from '../../src/platform/widgets/appleWatch';
import { getGlanceColorSchemes } from '../../src/theme/glanceTheme';

jest.mock('expo-widgets', () => ({ createLiveActivity: jest.fn() }));
jest.mock('react-native-watch-connectivity', () => ({
  transferUserInfo: jest.fn(),
  watchEvents: { addListener: jest.fn() },
}));

const snapshots = createSampleSnapshots();

beforeEach(() => jest.clearAllMocks());

describe('the Live Activity surface', () => {
  function createSurface({ hasOrphanedActivity = false } = {}) {
    let isRunning = hasOrphanedActivity;
    const activity = { update: jest.fn(), end: jest.fn(async () => (isRunning = false)) };
    const factory = { start: jest.fn(() => (isRunning = true)), getInstances: () => (isRunning ? [activity] : []) };
    jest.mocked(createLiveActivity).mockReturnValue(factory as never);
    return { activity, factory, surface: createLiveActivitySurface() };
  }

  it('starts an activity with a link and a stale date', async () => {
    const { factory, surface } = createSurface();
    await surface.show(snapshots.guidance);

    const staleDate = new Date(snapshots.guidance.target.reading!.staleAtMs);
    expect(factory.start).toHaveBeenCalledWith(
      expect.objectContaining({ title: 'RV1' }),
      'romer://activity',
      staleDate,
    );
  });

  it('gives an activity without figures a stale date', async () => {
    const { factory, surface } = createSurface();
    await surface.show(snapshots.night);

    expect(factory.start).toHaveBeenCalledWith(expect.anything(), 'romer://activity', expect.any(Date));
  });

  it('updates the running activity', async () => {
    const { activity, factory, surface } = createSurface();
    await surface.show(snapshots.guidance);
    await surface.show(snapshots.guidance);

    expect(factory.start).toHaveBeenCalledTimes(1);
    expect(activity.update).toHaveBeenCalledTimes(1);
  });

  it('ends the activity when nothing runs', async () => {
    const { activity, surface } = createSurface();
    await surface.show(snapshots.guidance);
    await surface.show(snapshots.empty);

    expect(activity.end).toHaveBeenCalledWith('immediate');
  });

  it('ends the activity of a crashed process before any snapshot', () => {
    const { activity } = createSurface({ hasOrphanedActivity: true });
    expect(activity.end).toHaveBeenCalledWith('immediate');
  });

  it('starts a new activity when guidance resumes after a crash', async () => {
    const { factory, surface } = createSurface({ hasOrphanedActivity: true });
    await surface.show(snapshots.guidance);

    expect(factory.start).toHaveBeenCalledTimes(1);
  });
});

describe('watch acknowledgements', () => {
  const acknowledgement = { id: '1', isSaved: true, message: 'WP 001 saved' };
  const expectedReply = { acknowledgement: JSON.stringify(acknowledgement) };

  async function emitEvent(name: string, ...parameters: unknown[]) {
    const listeners = Object.fromEntries((watchEvents.addListener as jest.Mock).mock.calls);
    listeners[name](...parameters);
    await new Promise(setImmediate);
  }

  it('answer a message directly', async () => {
    const reply = jest.fn();
    setWatchMessageHandler(async () => acknowledgement);
    await emitEvent('message', {}, reply);

    expect(reply).toHaveBeenCalledWith(expectedReply);
  });

  it('are queued for each queued mark', async () => {
    setWatchMessageHandler(async () => acknowledgement);
    await emitEvent('user-info', [{}, {}]);

    expect(jest.mocked(transferUserInfo).mock.calls).toEqual([[expectedReply], [expectedReply]]);
  });

  it('are not sent when start-up fails', async () => {
    setWatchMessageHandler(() => Promise.reject(new Error('The database is damaged.')));
    await emitEvent('user-info', [{}]);

    expect(transferUserInfo).not.toHaveBeenCalled();
  });
});

describe('the Android widget', () => {
  function renderGrid(name: string) {
    const { grid, labels } = snapshots[name];
    const colors = getGlanceColorSchemes('off').light;
    const size = { width: 150, height: 160 };
    return AndroidWidget({ card: grid, lastKnownLabel: labels.lastKnown, colors, size, nowMs: SAMPLE_TIME_MS });
  }

  it('opens Position', () => {
    expect(renderGrid('guidance').props).toMatchObject({ clickActionData: { uri: 'romer://position' } });
  });

  it.each([
    ['guidance', 'Last known'],
    ['stale', 'Over 12 min old'],
  ])('labels the %s fix "%s"', (name, expectedLabel) => {
    expect(JSON.stringify(renderGrid(name), ['props', 'children', 'text'])).toContain(expectedLabel);
  });

  it.each([
    [{ width: 150, height: 160 }, ['69933', '48228']],
    [{ width: 320, height: 110 }, ['69933 48228']],
  ])('fits the figures to %j', (size, expectedLines) => {
    expect(fitFigures(['69933', '48228'], size).lines).toEqual(expectedLines);
  });

  it('separates range and bearing on one line', () => {
    expect(fitFigures(['1.36 km', '104° G'], { width: 320, height: 110 }).lines).toEqual(['1.36 km · \u200e104° G']);
  });
});
