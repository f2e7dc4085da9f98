import {sql, type SQL, type SQLWrapper} from 'drizzle-orm';
import {mapValues} from 'es-toolkit';
import {getFirstRow, type Database} from '../../db/database.ts';
import type {RowIdentity} from './schemas.ts';

interface Aggregation<Values, Grouping extends string> {
  source: SQLWrapper;
  where?: SQL;
  measures: {[Name in keyof Values]: SQL<Values[Name]>};
  groupings: Record<Grouping, SQLWrapper>;
}

interface Aggregates<Values, Grouping extends string> {
  totals: Values;
  /** Each in ascending order of its key's column. */
  groups: Record<Grouping, (RowIdentity & Values)[]>;
}

/** Computes `measures` in total and for each grouping, in one scan of `source`. */
export async function aggregateMeasures<
  Values extends Record<string, unknown>,
  Grouping extends string,
>(
  database: Database,
  {source, where = sql`true`, measures, groupings}: Aggregation<Values, Grouping>,
): Promise<Aggregates<Values, Grouping>> {
  const keyColumns = Object.values<SQLWrapper>(groupings);
  const groupingCases = Object.entries<SQLWrapper>(groupings).map(
    ([name, column]) => sql`when grouping(${column}) = 0 then ${name}`,
  );
  const measurePairs = Object.entries<SQL>(measures).map(
    ([name, measure]) => sql`${name}::text, ${measure}`,
  );
  const keyList = sql.join(keyColumns, sql`, `);

  const {rows} = await database.execute<{grouping: string | null; key: string; values: Values}>(sql`
    select case ${sql.join(groupingCases, sql` `)} end as grouping,
      concat(${keyList}) as key,
      json_build_object(${sql.join(measurePairs, sql`, `)}) as values
    from ${source}
    where ${where}
    group by grouping sets (${keyList}, ())
    order by ${keyList}`);

  return {
    totals: getFirstRow(rows.filter(row => row.grouping === null)).values,
    groups: mapValues(groupings, (_column, name) =>
      rows
        .filter(row => row.grouping === name)
        .map(({key, values}) => ({key, label: key, ...values})),
    ),
  };
}
