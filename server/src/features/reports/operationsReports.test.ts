import {describe, expect, it} from 'vitest';
import {insertBooking, insertDriver, insertVehicle} from '../../../test/factories.ts';
import {TODAY} from '../../../test/fakeClock.ts';
import {getReport} from '../../../test/reportRequests.ts';
import {server, setUpTestServer} from '../../../test/testServer.ts';
import {routes} from '../routes/tables.ts';

setUpTestServer();

const YESTERDAY = '2027-01-11';

describe('COD summary', () => {
  it('splits COD into collected, outstanding and lost, without cancellations', async () => {
    await insertBooking({paymentType: 'cod', codAmount: 100, status: 'delivered'});
    await insertBooking({paymentType: 'cod', codAmount: 200, status: 'in_transit'});
    await insertBooking({paymentType: 'cod', codAmount: 400, status: 'pending'});
    await insertBooking({paymentType: 'cod', codAmount: 800, status: 'failed'});
    await insertBooking({paymentType: 'cod', codAmount: 1600, status: 'cancelled'});

    expect((await getReport('cod')).totals).toEqual({
      bookingCount: 4,
      collected: 100,
      outstanding: 600,
      lost: 800,
    });
  });

  it('has rows for a removed driver and for unassigned bookings', async () => {
    const driver = await insertDriver({name: 'Mia Thompson', active: false});
    await insertBooking({
      paymentType: 'cod',
      codAmount: 100,
      status: 'delivered',
      driverId: driver.id,
    });
    await insertBooking({paymentType: 'cod', codAmount: 200});

    expect((await getReport('cod')).rows).toMatchObject([
      {key: driver.id, label: 'Mia Thompson', collected: 100},
      {key: '', label: 'No driver', outstanding: 200},
    ]);
  });
});

describe('daily report', () => {
  it('gives each day its bookings, routes and earnings', async () => {
    await insertBooking({status: 'delivered', amount: 4500});
    await insertBooking({status: 'cancelled', amount: 1000});
    await server.database
      .insert(routes)
      .values([10.1, 20.2].map(distanceKm => ({date: TODAY, startTime: '08:00', distanceKm})));

    expect((await getReport('daily', YESTERDAY, TODAY)).rows).toMatchObject([
      {key: YESTERDAY, bookingCount: 0, routeCount: 0, earnings: 0},
      {
        key: TODAY,
        bookingCount: 2,
        delivered: 1,
        cancelled: 1,
        routeCount: 2,
        distanceKm: 30.3,
        earnings: 4500,
      },
    ]);
  });
});

describe('booking summary', () => {
  it('counts the same bookings by status, job type, payment and kind', async () => {
    await insertBooking({jobType: 'pallet', kind: 'collection'});
    await insertBooking({status: 'failed'});

    expect(await getReport('bookings')).toMatchObject({
      rows: [
        {key: 'pending', bookingCount: 1},
        {key: 'failed', bookingCount: 1},
      ],
      jobTypes: [
        {key: 'parcel', bookingCount: 1},
        {key: 'pallet', bookingCount: 1},
      ],
      paymentTypes: [{key: 'prepaid', bookingCount: 2}],
      kinds: [
        {key: 'delivery', bookingCount: 1},
        {key: 'collection', bookingCount: 1},
      ],
    });
  });

  it('includes both ends of the range, and no other day', async () => {
    for (const deliveryDate of ['2027-01-10', YESTERDAY, TODAY, '2027-01-13']) {
      await insertBooking({deliveryDate});
    }

    expect((await getReport('bookings', YESTERDAY, TODAY)).totals).toEqual({bookingCount: 2});
  });
});

describe('capacity utilisation', () => {
  const items = [{description: 'Pallet', qty: 2, weightKg: 1, volumeM3: 1.5}];

  it('divides the volume by the capacity of the vehicles that had bookings', async () => {
    const van = await insertVehicle({capacityM3: 10});
    const truck = await insertVehicle({capacityM3: 20});
    const idleTruck = await insertVehicle({capacityM3: 40});
    await insertBooking({items, status: 'delivered', vehicleId: van.id});
    await insertBooking({items, status: 'failed', vehicleId: van.id});
    await insertBooking({items, status: 'assigned', vehicleId: truck.id});
    await insertBooking({items, status: 'cancelled', vehicleId: idleTruck.id});

    expect((await getReport('capacity')).totals).toEqual({
      bookingCount: 3,
      volumeM3: 9,
      capacityM3: 30,
      utilisation: 0.3,
    });
  });

  it('counts a vehicle’s capacity once for each day that it worked', async () => {
    const van = await insertVehicle({rego: 'CX81LM', capacityM3: 12});
    await insertBooking({items, status: 'delivered', vehicleId: van.id, deliveryDate: YESTERDAY});
    await insertBooking({items, status: 'delivered', vehicleId: van.id});

    expect((await getReport('capacity', '2027-01-06', TODAY)).vehicles).toMatchObject([
      {label: 'CX81LM', capacityM3: 24, utilisation: 0.25},
    ]);
  });

  it('has no utilisation on a day without a vehicle', async () => {
    await insertBooking({items, status: 'assigned'});

    expect((await getReport('capacity')).rows).toMatchObject([{key: TODAY, utilisation: null}]);
  });
});
