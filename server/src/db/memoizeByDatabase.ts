import type {Queryable} from './database.ts';

/** Calls `create` once for each database, as for a prepared statement, which belongs to one. */
export function memoizeByDatabase<Key extends Queryable, Value>(
  create: (database: Key) => Value,
): (database: Key) => Value {
  const valuesByDatabase = new WeakMap<Key, Value>();
  return database => {
    const value = valuesByDatabase.get(database) ?? create(database);
    valuesByDatabase.set(database, value);
    return value;
  };
}
