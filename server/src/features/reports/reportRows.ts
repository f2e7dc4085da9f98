import type {Database} from '../../db/database.ts';
import {addDays} from '../../lib/businessTime.ts';
import {drivers} from '../drivers/tables.ts';
import type {DateRange, RowIdentity} from './schemas.ts';

/** Returns one row per day of `range`, with `emptyValues` on each day that `rows` lacks. */
export function fillDays<Values>(
  rows: (RowIdentity & Values)[],
  range: DateRange,
  emptyValues: Values,
): (RowIdentity & Values)[] {
  const rowsByDate = new Map(rows.map(row => [row.key, row]));
  const days = [];
  for (let date = range.from; date <= range.to; date = addDays(date, 1)) {
    days.push(rowsByDate.get(date) ?? {key: date, label: date, ...emptyValues});
  }
  return days;
}

/** Labels rows that are keyed by the id of one of `records`, and sorts them by label. */
export function labelRows<Row extends RowIdentity>(
  rows: Row[],
  records: {id: string; label: string}[],
): Row[] {
  const labelsById = new Map(records.map(({id, label}) => [id, label]));
  return rows
    .map(row => ({...row, label: labelsById.get(row.key) ?? row.key}))
    .sort((a, b) => a.label.localeCompare(b.label));
}

/** A removed driver keeps their name. */
export async function labelDriverRows<Row extends RowIdentity>(
  database: Database,
  rows: Row[],
): Promise<Row[]> {
  const records = await database.select({id: drivers.id, label: drivers.name}).from(drivers);
  return labelRows(rows, [...records, {id: '', label: 'No driver'}]);
}
