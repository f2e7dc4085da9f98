import type {
  AddressList,
  Customer,
  CustomerList,
  EditedBooking,
  Quote,
  RecentAddressList,
} from '@/shared/api/generated/api.schemas';
import type {CannedResponses} from '../createFakeApi';
import {buildBooking} from './bookings';

const booking = buildBooking();

export const bookingCustomer: Customer = {
  ...booking.customer,
  rateCardName: null,
  updatedAt: booking.updatedAt,
};

export const businessQuote: Quote = {
  distanceKm: 10,
  amount: 4000,
  breakdown: {
    rateCardName: 'Standard business',
    baseFee: 2000,
    distanceKm: 10,
    perKm: 150,
    distanceCharge: 1500,
    itemCount: 1,
    perItem: 500,
    itemCharge: 500,
    minCharge: 0,
    minChargeTopUp: 0,
    rounding: 0,
    total: 4000,
  },
};

export const bookingFormResponses: CannedResponses = {
  'GET /places/search': {items: [booking.dropoffAddress], nextCursor: null} satisfies AddressList,
  'GET /customers': {items: [bookingCustomer], nextCursor: null} satisfies CustomerList,
  'GET /customers/customer-1': bookingCustomer,
  'GET /customers/frequent': {items: [], nextCursor: null} satisfies CustomerList,
  'GET /customers/*/recent-addresses': {items: [], nextCursor: null} satisfies RecentAddressList,
  'POST /bookings/quote': {distanceKm: 4.2, amount: null, breakdown: null} satisfies Quote,
  'POST /bookings': booking,
  'PATCH /bookings/*': {...booking, wasRemovedFromRoute: false} satisfies EditedBooking,
};
