import { saveMarkOnce } from '../../db/watchMarkRepository';
import { parseMarkMessage, type WatchMark } from '../../lib/glance/watchMessages';
import { buildWaypoint, getNextWaypointName } from '../../lib/waypoints';
import type { WatchMessageHandler } from '../../services/glance';
import type { StoreDependencies } from '../dependencies';
import { createTaskQueue } from '../../lib/concurrency/taskQueue';
import type { WaypointStore } from '../waypointStore';

export type WatchMarkDependencies = Pick<StoreDependencies, 'clock' | 'database' | 'i18n' | 'ids'> & {
  waypoints: WaypointStore;
};

export function createWatchMessageHandler(dependencies: WatchMarkDependencies): WatchMessageHandler {
  const { clock, database, i18n, ids, waypoints } = dependencies;
  // Marks that waited arrive together, and each takes the name after the previous one.
  const enqueueTask = createTaskQueue();

  /** Resolves to the name of the mark's waypoint. */
  async function saveMark({ id, latitude, longitude, altitudeM, timeMs }: WatchMark): Promise<string> {
    const name = getNextWaypointName(waypoints.getState().waypoints, i18n.t('waypoints:defaultNamePrefix'));
    const nowMs = clock.getNowMs();
    const position = { latitude, longitude };
    const waypoint = {
      ...buildWaypoint({ name, position, altitudeM, source: 'watch' }, ids.createId(), nowMs),
      createdAt: Math.min(Math.round(timeMs), nowMs),
    };
    const savedName = await database.runTransaction((transaction) => saveMarkOnce(transaction, id, waypoint));
    await waypoints.getState().reload();
    return savedName;
  }

  return async (message) => {
    const parsed = parseMarkMessage(message);
    if (parsed.status === 'unreadable') return null;
    if (parsed.status === 'invalid') {
      return { id: parsed.id, isSaved: false, message: i18n.t('glance:watch.markFailed') };
    }
    return enqueueTask(() => saveMark(parsed.mark)).then(
      (name) => ({ id: parsed.mark.id, isSaved: true, message: i18n.t('guidance:notification.marked', { name }) }),
      () => null,
    );
  };
}
