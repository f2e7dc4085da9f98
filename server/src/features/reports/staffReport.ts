import {between, sum} from 'drizzle-orm';
import {mapValues, sumBy} from 'es-toolkit';
import {z} from 'zod';
import {staffUsers} from '../staff/tables.ts';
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
    // A plain GROUP BY, which PostgreSQL runs in parallel, unlike the grouping sets of `aggregateMeasures`.
    const rows = await database
      .select({
        key: staffActions.staffId,
        label: staffActions.staffId,
        created: countWhere(staffActions.hasCreated).mapWith(Number),
        edited: countWhere(staffActions.hasEdited).mapWith(Number),
        assigned: countWhere(staffActions.hasAssigned).mapWith(Number),
        smsSent: sum(staffActions.sentSmsCount).mapWith(Number),
        overrides: countWhere(staffActions.hasOverridden).mapWith(Number),
      })
      .from(staffActions)
      .where(between(staffActions.deliveryDate, range.from, range.to))
      .groupBy(staffActions.staffId);
    const staff = await database
      .select({id: staffUsers.id, label: staffUsers.name})
      .from(staffUsers);
    return {
      totals: mapValues(measuresSchema.shape, (_schema, name) => sumBy(rows, row => row[name])),
      rows: labelRows(rows, staff),
    };
  },
  listSheets: ({totals, rows}) => [
    {name: 'By staff member', columns: {label: ['Staff member', 'text'], ...COLUMNS}, rows},
    {name: 'Totals', columns: COLUMNS, rows: [totals]},
  ],
});
