import decodeQrCode from 'jsqr';
import { PNG } from 'pngjs';

import type { TeammateAction } from '../../dev/preview/simulator/teammate';
import type { AppDriver } from './appDriver';
import { seedSampleWaypoints } from './sampleWaypoints';

type TeamOptions = { hasDirectory?: boolean; teammateActions?: TeammateAction[] };

/** Opens a team in which the user shares two waypoints, with a sync after each action of the teammate. */
export async function openSampleTeam(app: AppDriver, options: TeamOptions = {}): Promise<void> {
  const { hasDirectory = true, teammateActions = [] } = options;
  const idsByName = await seedSampleWaypoints(app);
  const teamId = await app.evaluate(
    async (romer, sample) => {
      const teams = romer.runtime.stores.teams.getState();
      const { id } = await teams.createTeam('Search team B', 'Sierra 2');
      await teams.shareWaypoints(id, sample.waypointIds);
      if (sample.hasDirectory) await teams.setDirectory(id, await romer.services.directories.pickDirectory());
      for (const action of sample.teammateActions) {
        await romer.simulateTeammate(action);
        await teams.syncTeam(id);
      }
      return id;
    },
    { hasDirectory, teammateActions, waypointIds: [idsByName.Control, idsByName['Aid post']] },
  );
  await app.navigate('Team', { teamId });
}

/** Shows the code of `count` new waypoints with long Japanese names, notes and unrounded positions. */
export async function showLargeCode(app: AppDriver, count: number): Promise<void> {
  const drafts = Array.from({ length: count }, (_, index) => ({
    name: `${'北側の尾根の集合地点'.repeat(5)} ${index + 1}`,
    position: { latitude: 51.88 + index / 701, longitude: -3.43 - index / 307 },
    symbolCode: 'camp',
    note: 'Sheltered from the west.',
  }));
  const waypointIds = await app.evaluate(async (romer, sample) => {
    const waypoints = await romer.runtime.stores.waypoints.getState().createWaypoints(sample);
    return waypoints.map(({ id }) => id);
  }, drafts);
  await app.navigate('QrCode', { waypointIds });
}

/** Decodes a screenshot of the QR code on the screen. Resolves to an empty string when it is unreadable. */
export async function decodeShownCode({ page }: AppDriver): Promise<string> {
  const { data, width, height } = PNG.sync.read(await page.getByRole('img', { name: 'QR code' }).screenshot());
  return decodeQrCode(new Uint8ClampedArray(data), width, height)?.data ?? '';
}

/** Opens the scanner on a camera that reports `text` once. */
export async function scanText(app: AppDriver, text: string): Promise<void> {
  await app.evaluate((romer, scannedText) => {
    let isReported = false;
    romer.services.camera.View = function ScriptedCamera({ onQrCode }) {
      if (!isReported) setTimeout(() => onQrCode?.(scannedText));
      isReported = true;
      return null;
    };
  }, text);
  await app.navigate('QrScan');
}
