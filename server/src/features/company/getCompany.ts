import type {Queryable} from '../../db/database.ts';
import type {Company} from './schemas.ts';
import {company} from './tables.ts';

export async function getCompany(database: Queryable): Promise<Company> {
  const [row] = await database.select().from(company);
  return row ?? {name: null, phone: null, depotAddress: null};
}
