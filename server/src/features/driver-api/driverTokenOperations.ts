import {and, eq} from 'drizzle-orm';
import {requireRecord} from '../../http/commonErrors.ts';
import {drivers} from '../drivers/tables.ts';
import {createTokenOperations} from '../tracking/createTokenOperations.ts';

export const driverTokenOperations = createTokenOperations({
  subjectType: 'driver',
  path: '/drivers/{id}/token',
  async lockSubject(transaction, id) {
    const [driver] = await transaction
      .select({id: drivers.id})
      .from(drivers)
      .where(and(eq(drivers.id, id), drivers.active))
      .for('no key update');
    return requireRecord(driver, 'Driver', id);
  },
});
