import type { Leg, Reckoning } from '../lib/deadReckoning/reckoning';
import type { Place } from '../lib/places/place';
import type { SqlExecutor } from './database';

type PlaceRole = 'start' | 'target';
type PlaceRow = Omit<Place, 'position'> & Place['position'];

async function readPlace(executor: SqlExecutor, role: PlaceRole): Promise<Place | null> {
  const [row] = await executor.getRows<PlaceRow>(
    'SELECT name, latitude, longitude, precision_digits AS precisionDigits FROM reckoning_places WHERE role = ?',
    [role],
  );
  if (!row) return null;
  const { name, latitude, longitude, precisionDigits } = row;
  return { name, position: { latitude, longitude }, precisionDigits };
}

async function insertPlace(executor: SqlExecutor, role: PlaceRole, place: Place): Promise<void> {
  await executor.run(
    'INSERT INTO reckoning_places (role, name, latitude, longitude, precision_digits) VALUES (?, ?, ?, ?, ?)',
    [role, place.name, place.position.latitude, place.position.longitude, place.precisionDigits],
  );
}

export async function readReckoning(executor: SqlExecutor): Promise<Reckoning | null> {
  const start = await readPlace(executor, 'start');
  if (start === null) return null;
  const legs = await executor.getRows<Leg>(
    `SELECT bearing, north, unit, true_bearing_deg AS trueBearingDeg, paces, pace_count_per_100m AS paceCountPer100m
     FROM reckoning_legs ORDER BY leg_index`,
  );
  return { start, legs, target: await readPlace(executor, 'target') };
}

/** Replaces the stored reckoning; null deletes it. */
export async function writeReckoning(transaction: SqlExecutor, reckoning: Reckoning | null): Promise<void> {
  await transaction.run('DELETE FROM reckoning_places');
  await transaction.run('DELETE FROM reckoning_legs');
  if (reckoning === null) return;
  await insertPlace(transaction, 'start', reckoning.start);
  if (reckoning.target) await insertPlace(transaction, 'target', reckoning.target);
  for (const [index, leg] of reckoning.legs.entries()) {
    await transaction.run(
      `INSERT INTO reckoning_legs (leg_index, bearing, north, unit, true_bearing_deg, paces, pace_count_per_100m)
       VALUES (?, ?, ?, ?, ?, ?, ?)`,
      [index, leg.bearing, leg.north, leg.unit, leg.trueBearingDeg, leg.paces, leg.paceCountPer100m],
    );
  }
}

export async function writeLegPaces(executor: SqlExecutor, legIndex: number, paces: number): Promise<void> {
  await executor.run('UPDATE reckoning_legs SET paces = ? WHERE leg_index = ?', [paces, legIndex]);
}
