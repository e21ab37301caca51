import { loadAppleLayout } from '../../dev/widgets/appleLayouts';
import { createSampleSnapshots, SAMPLE_TIME_MS } from '../../dev/widgets/sampleSnapshots';
import { createCardProps, createTimeline } from '../../src/platform/widgets/appleProps';

const snapshots = createSampleSnapshots();
const renderWidget = loadAppleLayout('AppleWidget');
const renderActivity = loadAppleLayout<Record<string, unknown>>('AppleLiveActivity');

describe.each(['systemSmall', 'systemMedium', 'accessoryRectangular'])('the %s widget', (widgetFamily) => {
  function renderGrid(name: string) {
    const props = createCardProps(snapshots[name], snapshots[name].grid, SAMPLE_TIME_MS);
    return JSON.stringify(renderWidget(props, { widgetFamily }));
  }

  it('shows the grid and counts its age', () => {
    expect(renderGrid('guidance')).toMatch(/69933.{1,2}48228.*"dateStyle":"relative"/);
  });

  it('warns only of a stale grid', () => {
    expect(renderGrid('stale')).toContain('exclamationmark');
    expect(renderGrid('guidance')).not.toContain('exclamationmark');
  });

  it('says what to do without a fix', () => {
    expect(renderGrid('empty')).toContain('Open Romer');
  });

  it('draws a placeholder without props', () => {
    expect(renderWidget({}, { widgetFamily })).toMatchObject({ type: 'Image' });
  });
});

describe('a home screen widget in red mode', () => {
  const props = createCardProps(snapshots.night, snapshots.night.grid, SAMPLE_TIME_MS);

  it('draws its own black background on iOS 16, which has no content margins', () => {
    expect(JSON.stringify(renderWidget(props, { widgetFamily: 'systemSmall' }))).toContain(
      '{"name":"background","value":"#000000"}',
    );
  });

  it('uses no red where the system discards hue', () => {
    const environment = { widgetFamily: 'systemSmall', widgetRenderingMode: 'vibrant' };
    expect(JSON.stringify(renderWidget(props, environment))).not.toContain('#ff0000');
  });
});

describe('the widget timeline', () => {
  it('turns stale 30 s after the fix', () => {
    const [first, second] = createTimeline(snapshots.guidance, snapshots.guidance.grid, SAMPLE_TIME_MS);

    expect([first.props.isStale, second.props.isStale]).toEqual([false, true]);
    expect(second.date.getTime() - second.props.reading!.fixTimeMs).toBe(30_000);
  });

  it.each(Object.entries(snapshots))('holds only property list values for the %s snapshot', (_name, snapshot) => {
    const [{ props }] = createTimeline(snapshot, snapshot.target, SAMPLE_TIME_MS);
    expect(JSON.parse(JSON.stringify(props, (_key, value) => value ?? undefined))).toStrictEqual(props);
  });
});

describe('the Live Activity layout', () => {
  const props = createCardProps(snapshots.guidance, snapshots.guidance.activity!, SAMPLE_TIME_MS);

  it('shows the range in the Dynamic Island', () => {
    expect(JSON.stringify(renderActivity(props, {}).compactLeading)).toContain('1.36 km');
  });

  it.each(['banner', 'bannerSmall', 'compactTrailing', 'expandedBottom'])('counts the age in %s', (section) => {
    expect(JSON.stringify(renderActivity(props, {})[section])).toMatch(/"dateStyle":"(relative|timer)"/);
  });

  it('uses under half of the 4 KB that ActivityKit allows', () => {
    // expo-widgets stores the props as a JSON string inside the activity's JSON.
    expect(Buffer.byteLength(JSON.stringify({ props: JSON.stringify(props) }))).toBeLessThan(4_096 / 2);
  });

  it('names the bend that the bearing points to', () => {
    const bendProps = createCardProps(snapshots.bend, snapshots.bend.activity!, SAMPLE_TIME_MS);
    expect(JSON.stringify(renderActivity(bendProps, {}).banner)).toContain('Next bend in 120 m');
  });

  it('marks its figures as last known when the app stops updating it', () => {
    const { banner, compactLeading } = renderActivity(props, { isStale: true });

    expect(JSON.stringify(banner)).toContain('Last known');
    expect(JSON.stringify(compactLeading)).not.toContain('1.36 km');
  });
});
