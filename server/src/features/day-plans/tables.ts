import {date, jsonb, pgEnum, pgTable, real, text, uuid} from 'drizzle-orm/pg-core';
import {instantColumn} from '../../db/columns.ts';
import {DAY_PLAN_STATUSES, type DayPlanPreview} from './schemas.ts';

export const dayPlanStatus = pgEnum('day_plan_status', DAY_PLAN_STATUSES);

/** A proposal and its progress. Deleting the row cancels its job. */
export const dayPlans = pgTable('day_plans', {
  id: uuid().primaryKey(),
  createdAt: instantColumn().notNull(),
  date: date().notNull(),
  status: dayPlanStatus().notNull().default('running'),
  progress: real().notNull().default(0),
  errorCode: text(),
  preview: jsonb().$type<DayPlanPreview>(),
});
