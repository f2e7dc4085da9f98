import {randomUUID} from 'node:crypto';
import {once} from 'es-toolkit';
import {issueSessionToken} from '../../../src/features/auth/accessTokens.ts';
import {enrolDevice} from '../../biometricDevice.ts';
import {openConversationAsAdmin} from '../../chatFactories.ts';
import {computePlan, insertTomorrowBooking} from '../../dayPlans.ts';
import {
  buildAddress,
  insertBooking,
  insertCustomer,
  insertDriver,
  insertRateCard,
  insertStaffUser,
  insertToken,
  insertVehicle,
} from '../../factories.ts';
import {insertTestRoute} from '../../routeFactories.ts';
import {insertDeliveries} from '../../routeRequests.ts';
import {server} from '../../testServer.ts';
import type {Caller} from '../accessTable.ts';
import {createCallerToken} from '../operations.ts';

export type Records = ReturnType<typeof createRecords>;

/** Returns a getter for each record that a request by `caller` can name. A record is inserted on first use. */
export function createRecords(caller: Caller) {
  const getStaffUser = once(() => insertStaffUser({role: 'admin'}));
  const getRateCard = once(() => insertRateCard({name: randomUUID()}));
  const getCustomer = once(async () =>
    insertCustomer({isBusiness: true, rateCardId: (await getRateCard()).id}),
  );
  const getDriver = once(() => insertDriver());
  const getVehicle = once(async () => insertVehicle({driverId: (await getDriver()).id}));

  const getToken = once(async () => {
    if (caller === 'admin') {
      return issueSessionToken(server.database, (await getStaffUser()).id, server.clock.now());
    }
    if (caller === 'driver' || caller === 'customer') {
      return insertToken(caller, (await (caller === 'driver' ? getDriver() : getCustomer())).id);
    }
    return createCallerToken(caller);
  });

  const getBooking = once(async () => {
    const customerId = (await getCustomer()).id;
    if (caller === 'driver') {
      return insertBooking({customerId, status: 'in_transit', driverId: (await getDriver()).id});
    }
    const status = caller === 'customer' ? 'delivered' : 'pending';
    return insertBooking({customerId, status, shippingLabel: true});
  });

  return {
    getStaffUser,
    getRateCard,
    getCustomer,
    getDriver,
    getVehicle,
    getToken,
    getBooking,
    getRoute: once(async () =>
      insertTestRoute(
        await insertDeliveries([2, 3], {
          customerId: (await getCustomer()).id,
          useWarehouse: false,
          pickupAddress: buildAddress(1),
        }),
      ),
    ),
    getDayPlan: once(async () => {
      await insertTomorrowBooking();
      return computePlan([await getVehicle()]);
    }),
    getConversation: once(async () => ({
      id: await openConversationAsAdmin('driver', (await getDriver()).id),
    })),
    getAttachment: once(async (): Promise<{id: string}> => {
      const api = server.createClient(await getToken());
      return (await api.post('/attachments').attach('file', Buffer.from('Note'), 'note.txt')).body;
    }),
    getBiometricCredentials: once(async () => {
      const device = await enrolDevice((await getToken()) || server.admin.token);
      return {id: device.keyId, ...(await device.createCredentials())};
    }),
  };
}
