import type {
  SmsLog,
  SmsLogList,
  SmsMessage,
  SmsPreviewList,
  SmsResultList,
} from '@/shared/api/generated/api.schemas';
import type {CannedResponses} from '../createFakeApi';

export function buildSmsMessage(overrides: Partial<SmsMessage> = {}): SmsMessage {
  return {
    bookingId: 'booking-1',
    recipientName: 'Linh Nguyen',
    to: '+61491570006',
    body: 'Hi Linh Nguyen, your driver is on the way.',
    segmentCount: 1,
    failureReason: null,
    ...overrides,
  };
}

export function buildSmsLog(overrides: Partial<SmsLog> = {}): SmsLog {
  const {bookingId, to, body} = buildSmsMessage();
  return {
    id: 'sms-1',
    routeId: 'route-1',
    stopId: 'stop-1',
    bookingId,
    to,
    body,
    status: 'queued',
    failureReason: null,
    providerId: null,
    createdAt: '2027-01-11T23:42:00.000Z',
    ...overrides,
  };
}

export const smsResponses: CannedResponses = {
  'GET /routes/*/sms': {items: [], nextCursor: null} satisfies SmsLogList,
  'POST /routes/*/sms/preview': {
    items: [{stopId: 'stop-1', message: buildSmsMessage(), skipReason: null}],
    nextCursor: null,
  } satisfies SmsPreviewList,
  'POST /routes/*/sms': {
    items: [{stopId: 'stop-1', status: 'queued', failureReason: null, skipReason: null}],
    nextCursor: null,
  } satisfies SmsResultList,
};
