import {
  buildBooking,
  buildBookingEvent,
  buildBulkResult,
} from '../../../../dev/fake-api/responses/bookings';
import {describeChange} from './describeChange';
import {describeEvent} from './describeEvent';
import {describeProgress} from './describeProgress';
import {describeSkipReasons} from './describeResult';

it.each([
  ['amount', 4500, 6000, 'Amount changed from $45.00 to $60.00'],
  ['paymentType', 'prepaid', 'cod', 'Payment changed from Prepaid to Cash on delivery'],
  ['contactPhone', null, '+61491570006', 'Contact phone set to 0491 570 006'],
  ['shippingLabel', true, false, 'Shipping labels changed from on to off'],
  ['notes', 'Ring twice', null, 'Notes removed'],
])('words a change of %s', (field, from, to, expected) => {
  expect(describeChange({field, from, to})).toBe(expected);
});

it('words an assignment with its previous driver and override', () => {
  const detail = {
    driverName: 'Mia Thompson',
    previousDriverName: 'Sione Fifita',
    overrideCapacity: true,
  };

  expect(describeEvent(buildBookingEvent({type: 'assigned', detail}))).toMatchObject({
    title: 'Assigned to Mia Thompson',
    details: ['Was with Sione Fifita', 'Capacity warning overridden'],
  });
});

it.each([
  [null, 'Planned for 11:00'],
  ['2027-01-12T12:00:00+11:00', 'ETA 12:00'],
  ['2027-01-12T12:18:00+11:00', 'ETA 12:18, 18 min after the window'],
])('words the arrival in a 10:00–12:00 window when liveEta is %s', (liveEta, expected) => {
  const route = {
    id: 'route-1',
    stopSeq: 1,
    stopCount: 1,
    eta: '2027-01-12T11:00:00+11:00',
    liveEta,
  };

  expect(describeProgress(buildBooking({route}))?.message).toBe(expected);
});

it('counts each of several skip reasons', () => {
  const result = buildBulkResult({
    skipped: [
      {id: 'booking-2', reason: 'already_delivered'},
      {id: 'booking-3', reason: 'no_driver'},
      {id: 'booking-4', reason: 'already_delivered'},
    ],
  });

  expect(describeSkipReasons(result)).toBe('Already delivered (2), no driver yet (1)');
});

it('words a late delivery', () => {
  const booking = buildBooking({
    status: 'delivered',
    deliveredAt: '2027-01-12T12:20:00+11:00',
    timeliness: 'late',
  });

  expect(describeProgress(booking)?.message).toBe('Delivered 12:20, 20 min after the window');
});
