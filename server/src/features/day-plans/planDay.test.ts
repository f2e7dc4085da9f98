import {range, sumBy} from 'es-toolkit';
import {expect, it} from 'vitest';
import {createRandom} from '../../../dev/seed/random.ts';
import {computePlan, insertCrewedVehicle, insertTomorrowBooking} from '../../../test/dayPlans.ts';
import {buildAddress, DEPOT_ADDRESS, insertCompany} from '../../../test/factories.ts';
import {setUpTestServer} from '../../../test/testServer.ts';
import {toMinuteOfDay} from '../../lib/businessTime.ts';
import {getDistanceMetres, type Coordinates} from '../../lib/geo.ts';
import type {BookingRow} from '../bookings/tables.ts';
import type {ProposedRoute} from './schemas.ts';

setUpTestServer();

const SERVICE_MINUTES = {parcel: 5, pallet: 15, furniture: 20, removal: 60};

async function planRandomDay(seed: number) {
  const random = createRandom(String(seed));
  await insertCompany();
  const vehicles = await Promise.all(
    range(3).map(() =>
      insertCrewedVehicle({
        capacityM3: random.getInteger(6, 14),
        maxWeightKg: random.getInteger(400, 900),
        maxStops: random.getInteger(4, 9),
        schedule: {
          days: [3],
          start: random.pickItem(['07:00', '11:00']),
          end: random.pickItem(['14:00', '18:00']),
        },
      }),
    ),
  );
  const bookings = await Promise.all(
    range(18).map(() => {
      const startHour = random.getInteger(10, 15);
      return insertTomorrowBooking({
        kind: random.pickItem(['delivery', 'collection'] as const),
        jobType: random.pickItem(['parcel', 'pallet', 'furniture', 'removal'] as const),
        useWarehouse: random.getBoolean(0.6),
        pickupAddress: buildAddress(random.getInteger(-25, 25)),
        dropoffAddress: buildAddress(random.getInteger(-25, 25)),
        items: [
          {
            description: 'Crate',
            qty: 1,
            weightKg: random.getInteger(1, 300),
            volumeM3: random.getInteger(1, 5),
          },
        ],
        windowStart: `${startHour}:00`,
        windowEnd: `${startHour + random.getInteger(1, 3)}:00`,
        driverId: random.getBoolean(0.2) ? random.pickItem(vehicles).driverId : undefined,
      });
    }),
  );
  return {bookings, preview: (await computePlan(vehicles)).preview!};
}

/** Drives `route` at a kilometre a minute, and lists each constraint that it breaks. */
function listViolations({vehicle, startTime, stops}: ProposedRoute, bookings: BookingRow[]) {
  const visits = stops.map(({bookingId, kind}) => ({
    kind,
    booking: bookings.find(({id}) => id === bookingId)!,
  }));
  const aboard = new Set(
    visits
      .map(visit => visit.booking)
      .filter(booking => booking.useWarehouse && booking.kind === 'delivery'),
  );
  const isWithinCapacity = () =>
    sumBy([...aboard], booking => booking.totalVolumeM3) <= vehicle.capacityM3 &&
    sumBy([...aboard], booking => booking.totalWeightKg) <= vehicle.maxWeightKg;
  const checks: [string, boolean][] = [
    ['shift start', startTime >= vehicle.schedule.start],
    ['stop count', stops.length <= vehicle.maxStops],
    ['initial load', isWithinCapacity()],
  ];
  let minute = toMinuteOfDay(startTime);
  let position: Coordinates = DEPOT_ADDRESS;
  for (const {booking, kind} of visits) {
    minute += Math.round(getDistanceMetres(position, booking[`${kind}Address`]) / 1000);
    position = booking[`${kind}Address`];
    if ((kind === 'dropoff') === (booking.kind === 'delivery')) {
      minute = Math.max(minute, toMinuteOfDay(booking.windowStart));
      checks.push([`${booking.ref} window`, minute <= toMinuteOfDay(booking.windowEnd)]);
    }
    minute += SERVICE_MINUTES[booking.jobType];
    if (kind === 'pickup') {
      aboard.add(booking);
    } else {
      checks.push([`${booking.ref} precedence`, aboard.delete(booking)]);
    }
    checks.push(
      [`${booking.ref} load`, isWithinCapacity()],
      [`${booking.ref} driver`, [null, vehicle.driverId].includes(booking.driverId)],
    );
  }
  checks.push(
    ['shift end', minute <= toMinuteOfDay(vehicle.schedule.end)],
    ['undelivered goods', [...aboard].every(booking => booking.useWarehouse)],
  );
  return checks.filter(([, isMet]) => !isMet).map(([name]) => name);
}

it.each(range(10))('breaks no constraint on random day %i', async seed => {
  const {bookings, preview} = await planRandomDay(seed);

  expect(preview.routes).not.toEqual([]);
  expect(preview.routes.flatMap(route => listViolations(route, bookings))).toEqual([]);
});

it.each(range(10, 14))('accounts for each booking once on random day %i', async seed => {
  const {bookings, preview} = await planRandomDay(seed);

  const plannedIds = preview.routes.flatMap(route => [
    ...new Set(route.stops.map(stop => stop.bookingId)),
  ]);
  expect([...plannedIds, ...preview.unplanned.map(({id}) => id)].sort()).toEqual(
    bookings.map(({id}) => id).sort(),
  );
});
