import {eq, sql} from 'drizzle-orm';
import {boolean, date as dateColumn, pgSchema, uuid} from 'drizzle-orm/pg-core';
import {range} from 'es-toolkit';
import type {Dependencies} from '../../src/dependencies.ts';
import {addDays, toBusinessDate} from '../../src/lib/businessTime.ts';
import {createRandom} from './random.ts';
import {loadBookingSources, seedBookings} from './seedBookings.ts';
import {seedCancellations} from './seedCancellations.ts';
import {seedOutcomes} from './seedOutcomes.ts';
import {seedRoutes} from './seedRoutes.ts';
import {seedRuns} from './seedRuns.ts';

const PAST_DAY_COUNT = 45;
const FUTURE_DAY_COUNT = 14;

/** Lists the seed's own bookings, so that it never changes one that a user created. */
const seededDays = pgSchema('demo').table('seeded_days', {
  date: dateColumn().primaryKey(),
  bookingIds: uuid().array().notNull(),
  hasRuns: boolean().notNull(),
});

async function seedMissingDays(dependencies: Dependencies, today: string): Promise<void> {
  const {database} = dependencies;
  const seededDates = new Set((await database.select().from(seededDays)).map(day => day.date));
  const missingDates = range(-PAST_DAY_COUNT, FUTURE_DAY_COUNT + 1)
    .map(offset => addDays(today, offset))
    .filter(date => !seededDates.has(date));
  if (missingDates.length === 0) {
    return;
  }
  const sources = await loadBookingSources(dependencies);
  for (const date of missingDates) {
    await database.transaction(async transaction => {
      const bookingIds = await seedBookings(transaction, date, sources);
      await seedCancellations(
        transaction,
        bookingIds.slice(0, createRandom(date).getInteger(0, 2)),
      );
      await transaction.insert(seededDays).values({date, bookingIds, hasRuns: false});
    });
  }
}

/** Adds the missing days, then brings each day up to today to the state that it would be in now. */
export async function seedDays(
  dependencies: Dependencies,
  pastRouteDayCount = PAST_DAY_COUNT,
): Promise<void> {
  const {database, clock} = dependencies;
  const today = toBusinessDate(clock.now());
  await database.execute(sql`
    create table if not exists ${seededDays} (date date primary key, booking_ids uuid[] not null, has_runs boolean not null)`);
  await seedMissingDays(dependencies, today);

  const days = await database.select().from(seededDays).orderBy(seededDays.date);
  for (const {date, bookingIds, hasRuns} of days.filter(day => day.date <= today)) {
    if (!hasRuns) {
      const runs = await seedRuns(dependencies, date, bookingIds);
      if (date >= addDays(today, -pastRouteDayCount)) {
        await seedRoutes(dependencies, date, runs);
      }
      await database.update(seededDays).set({hasRuns: true}).where(eq(seededDays.date, date));
    } else if (date < today) {
      // These bookings were left pending while that date was today.
      await seedRuns(dependencies, date, bookingIds);
    }
    await seedOutcomes(dependencies, date, bookingIds);
  }
}
