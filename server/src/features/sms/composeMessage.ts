import {encodeSegments} from '../../adapters/sms/encodeSegments.ts';
import {formatDate} from '../../documents/formatters.ts';
import {toBusinessTime} from '../../lib/businessTime.ts';
import {isAustralianMobile} from '../../lib/phone.ts';
import type {RouteStop} from '../routes/schemas.ts';
import {smsErrors} from './errors.ts';
import {renderTemplate} from './renderTemplate.ts';
import type {SmsFailureReason, SmsMessage} from './schemas.ts';

const MAX_SEGMENT_COUNT = 10;
const UNKNOWN_TIME_TEXT = 'to be confirmed';

type StopBooking = NonNullable<RouteStop['booking']>;

interface MessageContext {
  template: string;
  routeDate: string;
  companyName: string | null;
  hasGateway: boolean;
}

function getRecipient({
  contactName,
  contactPhone,
  customerName,
  customerPhone,
}: StopBooking): Pick<SmsMessage, 'recipientName' | 'to'> {
  return contactPhone && isAustralianMobile(contactPhone)
    ? {recipientName: contactName ?? customerName, to: contactPhone}
    : {recipientName: customerName, to: customerPhone};
}

function getFailureReason(to: string, hasGateway: boolean): SmsFailureReason | null {
  if (!isAustralianMobile(to)) {
    return 'not_mobile';
  }
  return hasGateway ? null : 'not_configured';
}

export function composeMessage(
  stop: RouteStop,
  booking: StopBooking,
  {template, routeDate, companyName, hasGateway}: MessageContext,
): SmsMessage {
  const {recipientName, to} = getRecipient(booking);
  const eta = stop.liveEta ?? stop.eta;
  const body = renderTemplate(template, {
    name: recipientName,
    reference: booking.ref,
    window: stop.windowStart ? `${stop.windowStart}-${stop.windowEnd}` : UNKNOWN_TIME_TEXT,
    eta: eta ? toBusinessTime(eta) : UNKNOWN_TIME_TEXT,
    date: formatDate(routeDate, 'ccc d LLL'),
    company: companyName ?? 'Your courier',
  });
  const segmentCount = encodeSegments(body).segments.length;
  if (segmentCount > MAX_SEGMENT_COUNT) {
    throw smsErrors.create(
      'sms_too_long',
      `The message for ${booking.ref} has ${segmentCount} segments; the limit is ${MAX_SEGMENT_COUNT}`,
      {field: 'body'},
    );
  }
  return {
    bookingId: booking.id,
    recipientName,
    to,
    body,
    segmentCount,
    failureReason: getFailureReason(to, hasGateway),
  };
}
