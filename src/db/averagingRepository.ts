import type { AveragingSession } from '../lib/averaging/averaging';
import type { SqlExecutor } from './database';

export async function insertAveragingSession(executor: SqlExecutor, session: AveragingSession): Promise<void> {
  const { id, waypointId, sampleCount, position, cepM, startedAt } = session;
  await executor.run(
    `INSERT INTO averaging_sessions (id, waypoint_id, sample_count, mean_latitude, mean_longitude, cep_m, started_at)
     VALUES (?, ?, ?, ?, ?, ?, ?)`,
    [id, waypointId, sampleCount, position.latitude, position.longitude, cepM, startedAt],
  );
}
