import {sql, type Column, type SQL} from 'drizzle-orm';

/** Like `inArray`, but with one array parameter, which is much faster to build and plan for hundreds of `values`. */
export function isAnyOf(column: Column, values: string[]): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}
