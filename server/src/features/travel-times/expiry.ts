import {lte, sql} from 'drizzle-orm';
import type {Queryable} from '../../db/database.ts';
import {roadLegs, travelTimes} from './tables.ts';

const TIME_TO_LIVE_MS = 21 * 24 * 60 * 60_000;

export function getExpiry(now: Date): Date {
  return new Date(now.getTime() + TIME_TO_LIVE_MS);
}

export async function deleteExpiredTravelTimes(database: Queryable, now: Date): Promise<void> {
  await database.delete(travelTimes).where(lte(travelTimes.expiresAt, now));
  await database.delete(roadLegs).where(lte(roadLegs.expiresAt, now));
}

export async function clearTravelTimes(database: Queryable): Promise<void> {
  await database.execute(sql`truncate ${travelTimes}, ${roadLegs}`);
}
