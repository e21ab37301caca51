import { getSharedContent, type TeamIdentity } from '../../src/lib/team';
import { sortByName } from '../../src/lib/waypoints/sorting';
import { readTeamDocument } from '../../src/store/teams/teamFiles';
import { createFakeClock, createFakeIds } from '../fakes/device';
import { createFakeDirectories } from '../fakes/directories';
import { createFakeFiles } from '../fakes/files';
import { startRuntime } from './startRuntime';

export const TEAM: TeamIdentity = { id: 'ridge-party', name: 'Ridge party' };
export const POSITION = { latitude: 51.88, longitude: -3.44 };

export type Device = Awaited<ReturnType<typeof startDevice>>;

type DeviceOptions = { deviceIndex: number; name: string; files: ReturnType<typeof createFakeFiles> };

export async function startDevice({ deviceIndex, name, files }: DeviceOptions) {
  const directories = createFakeDirectories({ files });
  const services = { files, directories, clock: createFakeClock(), ids: createFakeIds({ deviceIndex }) };
  const runtime = await startRuntime({ services });
  const getTeams = runtime.stores.teams.getState;
  const getWaypoints = runtime.stores.waypoints.getState;
  const { memberId } = await getTeams().joinTeam(TEAM, name);

  function findWaypoint(waypointName: string) {
    const waypoint = getWaypoints().waypoints.find((candidate) => candidate.name === waypointName);
    if (!waypoint) throw new Error(`Device ${name} has no waypoint named ${waypointName}.`);
    return waypoint;
  }

  return {
    ...runtime,
    memberId,
    getTeams,
    getWaypoints,
    findWaypoint,
    syncTeam: () => getTeams().syncTeam(TEAM.id),
    listNames: () => sortByName(getWaypoints().waypoints).map((waypoint) => waypoint.name),
    listSharedContent: () =>
      sortByName(getWaypoints().waypoints.filter(({ teamId }) => teamId === TEAM.id)).map(getSharedContent),
    editNote: (waypointName: string, note: string) =>
      getWaypoints().updateWaypoint(findWaypoint(waypointName).id, { note }),
    async shareNewWaypoint(waypointName: string) {
      const { id } = await getWaypoints().createWaypoint({ name: waypointName, position: POSITION });
      await getTeams().shareWaypoints(TEAM.id, [id]);
    },
  };
}

/** Starts one app for each name, all members of `TEAM` with their own clock and database. */
export async function startTeam(names: string[], { hasDirectory = true } = {}): Promise<Device[]> {
  const files = createFakeFiles();
  const devices = await Promise.all(names.map((name, index) => startDevice({ deviceIndex: index + 1, name, files })));
  for (const { getTeams, services } of hasDirectory ? devices : []) {
    await getTeams().setDirectory(TEAM.id, services.directories.directory);
  }
  return devices;
}

export async function syncInOrder(...devices: Device[]) {
  for (const device of devices) await device.syncTeam();
}

/** Resolves to the file that `sender` hands to the share sheet. */
export async function captureOwnFile({ getTeams, services }: Device) {
  await getTeams().sendOwnFile(TEAM.id);
  const document = await readTeamDocument(services.files, services.share.sharedFiles.at(-1)!.uri);
  if (document.kind !== 'teamFile') throw new Error(`The shared file is of kind ${document.kind}.`);
  return document.file;
}
