import type {SmsGateway} from '../../adapters/sms/SmsGateway.ts';
import type {Queryable} from '../../db/database.ts';
import {getCompany} from '../company/getCompany.ts';
import {getRoute} from '../routes/getRoute.ts';
import type {Route, RouteStop} from '../routes/schemas.ts';
import {composeMessage} from './composeMessage.ts';
import {smsErrors} from './errors.ts';
import {hasPlaceholder} from './renderTemplate.ts';
import type {SmsDraft, SmsPreview, SmsSkipReason} from './schemas.ts';

function selectStops(route: Route, stopIds: string[]): RouteStop[] {
  const unknownStopId = stopIds.find(stopId => !route.stops.some(stop => stop.id === stopId));
  if (unknownStopId) {
    throw smsErrors.create(
      'sms_stop_not_found',
      `Stop ${unknownStopId} is not on route ${route.id}`,
      {field: 'stopIds'},
    );
  }
  return route.stops.filter(stop => stopIds.includes(stop.id));
}

function getSkipReason(
  stop: RouteStop,
  selectedStops: RouteStop[],
  template: string,
): SmsSkipReason | null {
  if (!stop.booking || stop.isWarehouse) {
    return 'no_customer';
  }
  const primaryStop = selectedStops.find(
    other => other.isPrimary && other.bookingId === stop.bookingId,
  );
  if (primaryStop && primaryStop !== stop) {
    return 'same_booking';
  }
  return stop.isFinished && hasPlaceholder(template, 'eta') ? 'stop_finished' : null;
}

/** Returns the message of each selected stop, or the reason that it gets none, in route order. */
export async function previewSms(
  database: Queryable,
  smsGateway: SmsGateway | null,
  routeId: string,
  {stopIds, body}: SmsDraft,
): Promise<SmsPreview[]> {
  const route = await getRoute(database, routeId);
  const company = await getCompany(database);
  const context = {
    template: body,
    routeDate: route.date,
    companyName: company.name,
    hasGateway: smsGateway !== null,
  };
  const stops = selectStops(route, stopIds);
  return stops.map(stop => {
    const skipReason = getSkipReason(stop, stops, body);
    const message =
      stop.booking && !skipReason ? composeMessage(stop, stop.booking, context) : null;
    return {stopId: stop.id, message, skipReason};
  });
}
