import {between, sql} from 'drizzle-orm';
import {z} from 'zod';
import {staffUsers} from '../staff/tables.ts';
import {aggregateMeasures} from './aggregateMeasures.ts';
import {defineReport, type SheetColumns} from './defineReport.ts';
import {countWhere} from './measures.ts';
import {labelRows} from './reportRows.ts';
import {createRowsSchema} from './schemas.ts';
import {staffActions} from './tables.ts';

const measuresSchema = z.object({
  created: z.int(),
  edited: z.int(),
  assigned: z.int(),
  smsSent: z.int(),
  overrides: z.int(),
});

const COLUMNS: SheetColumns = {
  created: ['Created', 'integer'],
  edited: ['Edited', 'integer'],
  assigned: ['Assigned', 'integer'],
  smsSent: ['SMS sent', 'integer'],
  overrides: ['Overrides', 'integer'],
};

/** A booking counts once per staff member and action, however often they repeat it. Each SMS counts. */
export const staffReport = defineReport({
  name: 'staff',
  title: 'Staff report',
  access: ['admin'],
  schema: z.object({totals: measuresSchema, rows: createRowsSchema(measuresSchema)}),
  async load(database, range) {
    const {totals, groups} = await aggregateMeasures(database, {
      source: staffActions,
      where: between(staffActions.deliveryDate, range.from, range.to),
      groupings: {staff: staffActions.staffId},
      measures: {
        created: countWhere(staffActions.hasCreated),
        edited: countWhere(staffActions.hasEdited),
        assigned: countWhere(staffActions.hasAssigned),
        smsSent: sql<number>`coalesce(sum(${staffActions.sentSmsCount}), 0)`,
        overrides: countWhere(staffActions.hasOverridden),
      },
    });
    const staff = await database
      .select({id: staffUsers.id, label: staffUsers.name})
      .from(staffUsers);
    return {totals, rows: labelRows(groups.staff, staff)};
  },
  listSheets: ({totals, rows}) => [
    {name: 'By staff member', columns: {label: ['Staff member', 'text'], ...COLUMNS}, rows},
    {name: 'Totals', columns: COLUMNS, rows: [totals]},
  ],
});
