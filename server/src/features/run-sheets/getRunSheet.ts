import {uniq} from 'es-toolkit';
import type {Queryable} from '../../db/database.ts';
import {formatPhone} from '../../documents/formatters.ts';
import {toBusinessTime} from '../../lib/businessTime.ts';
import {getBookings} from '../bookings/getBooking.ts';
import type {Booking} from '../bookings/schemas.ts';
import {getCompany} from '../company/getCompany.ts';
import type {Company} from '../company/schemas.ts';
import {getRoute} from '../routes/getRoute.ts';
import type {Route, RouteStop} from '../routes/schemas.ts';

const STOP_KIND_LABELS = {pickup: 'Pickup', dropoff: 'Drop-off'};
const OTHER_END_PREFIXES = {pickup: 'Take to', dropoff: 'Pick up from'};

export interface RunSheetRow {
  stop: RouteStop;
  booking: Booking | null;
  kindLabel: string;
  name: string | null;
  phones: string[];
  /** The booking's other address, if it is neither the warehouse nor on the route. */
  otherEnd: string | null;
  /** HH:mm in Sydney. */
  eta: string | null;
  items: string[];
  /** In cents. Each booking's amounts appear on one row only, so that a column sums correctly. */
  amount: number | null;
  codAmount: number | null;
}

export interface RunSheet {
  company: Company;
  route: Route;
  rows: RunSheetRow[];
}

function toRow(stop: RouteStop, booking: Booking | null, route: Route): RunSheetRow {
  const primaryStop = route.stops.find(
    other => other.isPrimary && other.bookingId === stop.bookingId,
  );
  const chargedBooking = (primaryStop ?? stop) === stop ? booking : null;
  const phoneNumbers = booking
    ? [booking.contactPhone ?? booking.customer.phone, booking.customer.phone]
    : [];
  const eta = stop.liveEta ?? stop.eta;
  return {
    stop,
    booking,
    kindLabel: STOP_KIND_LABELS[stop.kind],
    name: stop.isWarehouse ? 'Warehouse' : (booking?.customer.name ?? null),
    phones: uniq(phoneNumbers).map(formatPhone),
    otherEnd:
      stop.missingOtherEnd && `${OTHER_END_PREFIXES[stop.kind]} ${stop.missingOtherEnd.text}`,
    eta: eta && toBusinessTime(eta),
    items: booking?.items.map(item => `${item.qty} × ${item.description}`) ?? [],
    amount: chargedBooking?.amount ?? null,
    codAmount: chargedBooking?.paymentType === 'cod' ? chargedBooking.codAmount : null,
  };
}

export async function getRunSheet(database: Queryable, routeId: string): Promise<RunSheet> {
  const route = await getRoute(database, routeId);
  const bookingIds = route.stops.flatMap(stop => stop.bookingId ?? []);
  const bookings = await getBookings(database, bookingIds);
  return {
    company: await getCompany(database),
    route,
    rows: route.stops.map(stop =>
      toRow(stop, bookings.find(booking => booking.id === stop.bookingId) ?? null, route),
    ),
  };
}
