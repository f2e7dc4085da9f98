import {eq} from 'drizzle-orm';
import type {Queryable} from '../../db/database.ts';
import {requireRecord} from '../../http/commonErrors.ts';
import type {DayPlan} from './schemas.ts';
import {dayPlans} from './tables.ts';

export async function getDayPlan(database: Queryable, id: string): Promise<DayPlan> {
  const [plan] = await database.select().from(dayPlans).where(eq(dayPlans.id, id));
  return requireRecord(plan, 'Day plan', id);
}
