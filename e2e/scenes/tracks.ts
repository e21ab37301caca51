import type { AppDriver } from '../support/appDriver';
import { downloadSampleRegion } from '../support/sampleRegion';
import { recordSampleTrack } from '../support/sampleTracks';
import type { Scene } from '../support/scene';

async function recordEarlierTracks(app: AppDriver): Promise<void> {
  await recordSampleTrack(app, 'Approach march', { daysAgo: 9 });
  await recordSampleTrack(app, 'Stream search', { daysAgo: 2 });
}

async function openTrack(app: AppDriver, options?: Parameters<typeof recordSampleTrack>[2]): Promise<void> {
  await app.navigate('TrackDetail', { trackId: await recordSampleTrack(app, 'Ridge walk', options) });
}

export const scenes: Scene[] = [
  { name: 'tracks-empty', setUp: ({ navigate }) => navigate('Tracks') },
  {
    name: 'tracks-denied',
    simulator: { locationPermission: 'blocked' },
    async setUp({ navigate, tap, waitForText }) {
      await navigate('Tracks');
      await tap('Start recording');
      await waitForText('Recording needs your precise location.');
    },
  },
  {
    name: 'tracks-list',
    async setUp(app) {
      await recordEarlierTracks(app);
      await recordSampleTrack(app, 'Ridge walk');
      await app.navigate('Tracks');
    },
  },
  {
    name: 'tracks-recording',
    async setUp(app) {
      await recordEarlierTracks(app);
      await recordSampleTrack(app, 'Ridge walk', { hasGap: true, isStopped: false });
      await app.navigate('Tracks');
    },
  },
  {
    name: 'tracks-paused-stop-dialog',
    async setUp({ navigate, tap }) {
      await navigate('Tracks');
      await tap('Start recording');
      await tap('Pause');
      await tap('Stop');
    },
  },
  {
    name: 'tracks-detail',
    async setUp(app) {
      await downloadSampleRegion(app);
      await openTrack(app);
    },
  },
  { name: 'tracks-detail-recording', setUp: (app) => openTrack(app, { hasGap: true, isStopped: false }) },
  {
    name: 'tracks-enlarged-map',
    async setUp(app) {
      await downloadSampleRegion(app);
      await openTrack(app);
      await app.tap('Enlarge map');
    },
  },
  {
    name: 'tracks-menu',
    async setUp(app) {
      await openTrack(app);
      await app.tap('More actions');
    },
  },
  {
    name: 'tracks-map-live',
    async setUp(app) {
      await downloadSampleRegion(app);
      await recordSampleTrack(app, 'Ridge walk', { hasGap: true, isStopped: false });
      await app.openTab('Map');
    },
  },
];
