import {randomUUID} from 'node:crypto';
import {lt} from 'drizzle-orm';
import type {Dependencies} from '../../dependencies.ts';
import {enqueueDayPlan} from './dayPlanJob.ts';
import {getDayPlan} from './getDayPlan.ts';
import {loadPlanInputs} from './planInputs.ts';
import type {DayPlan, NewDayPlan} from './schemas.ts';
import {dayPlans} from './tables.ts';

const RETENTION_MS = 24 * 60 * 60_000;

export async function startDayPlan(
  dependencies: Dependencies,
  {id = randomUUID(), ...input}: NewDayPlan,
): Promise<DayPlan> {
  const {database, jobQueue, clock} = dependencies;
  // Refuses now what the job would refuse later.
  await loadPlanInputs(dependencies, input);
  await database
    .delete(dayPlans)
    .where(lt(dayPlans.createdAt, new Date(clock.now().getTime() - RETENTION_MS)));

  return database.transaction(async transaction => {
    const {rowCount} = await transaction
      .insert(dayPlans)
      .values({id, date: input.date, createdAt: clock.now()})
      .onConflictDoNothing();
    if (rowCount === 1) {
      await enqueueDayPlan(transaction, jobQueue, {id, ...input});
    }
    return getDayPlan(transaction, id);
  });
}
