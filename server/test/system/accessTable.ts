export const CALLERS = [
  'anonymous',
  'admin',
  'dispatcher',
  'driver',
  'customer',
  'website',
  'tracker',
] as const;

export type Caller = (typeof CALLERS)[number];
export type AccessTable = Record<string, readonly Caller[]>;

const ANYONE = CALLERS;
const ADMIN: Caller[] = ['admin'];
const STAFF: Caller[] = ['admin', 'dispatcher'];
const CHAT_MEMBERS: Caller[] = ['admin', 'dispatcher', 'driver', 'customer'];

/** Independent of the declarations, so that a change to an operation's declared access fails a test. */
export const OPERATION_ACCESS: AccessTable = {
  'GET /health': ANYONE,

  'POST /auth/login': ANYONE,
  'POST /auth/biometric-challenges': ANYONE,
  'POST /auth/biometric-login': ANYONE,
  'POST /auth/logout': STAFF,
  'GET /auth/me': STAFF,
  'POST /auth/password': STAFF,
  'GET /auth/biometric-keys': STAFF,
  'POST /auth/biometric-keys': STAFF,
  'DELETE /auth/biometric-keys/{id}': STAFF,
  'POST /device-tokens': STAFF,
  'DELETE /device-tokens/{token}': STAFF,

  'GET /company': STAFF,
  'PUT /company': ADMIN,
  'GET /staff': ADMIN,
  'POST /staff': ADMIN,
  'PATCH /staff/{id}': ADMIN,
  'POST /staff/{id}/password': ADMIN,
  'GET /website-key': ADMIN,
  'POST /website-key': ADMIN,
  'DELETE /website-key': ADMIN,

  'GET /dispatch/summary': STAFF,
  'GET /dispatch/attention': STAFF,
  'GET /calendar': STAFF,
  'GET /weather': STAFF,
  'GET /places/search': STAFF,

  'GET /bookings': STAFF,
  'POST /bookings': STAFF,
  'POST /bookings/quote': STAFF,
  'GET /bookings/{id}': STAFF,
  'PATCH /bookings/{id}': STAFF,
  'DELETE /bookings/{id}': ADMIN,
  'GET /bookings/{id}/events': STAFF,
  'GET /bookings/{id}/labels': STAFF,
  'GET /bookings/{id}/route-fits': STAFF,
  'POST /bookings/bulk/assignment-options': STAFF,
  'POST /bookings/bulk/assign': STAFF,
  'POST /bookings/bulk/unassign': STAFF,
  'POST /bookings/bulk/status': STAFF,
  'POST /bookings/bulk/reschedule': STAFF,

  'GET /customers': STAFF,
  'POST /customers': STAFF,
  'GET /customers/frequent': STAFF,
  'GET /customers/{id}': STAFF,
  'PATCH /customers/{id}': STAFF,
  'GET /customers/{id}/recent-addresses': STAFF,
  'GET /rate-cards': STAFF,
  'POST /rate-cards': ADMIN,
  'GET /rate-cards/examples': STAFF,
  'GET /rate-cards/{id}': STAFF,
  'PATCH /rate-cards/{id}': ADMIN,
  'DELETE /rate-cards/{id}': ADMIN,

  'GET /drivers': STAFF,
  'POST /drivers': ADMIN,
  'GET /drivers/{id}': STAFF,
  'PATCH /drivers/{id}': ADMIN,
  'DELETE /drivers/{id}': ADMIN,
  'GET /drivers/{id}/token': ADMIN,
  'POST /drivers/{id}/token': ADMIN,
  'DELETE /drivers/{id}/token': ADMIN,

  'GET /vehicles': STAFF,
  'POST /vehicles': ADMIN,
  'GET /vehicles/{id}': STAFF,
  'PATCH /vehicles/{id}': ADMIN,
  'DELETE /vehicles/{id}': ADMIN,
  'GET /vehicles/{id}/load': STAFF,
  'GET /vehicles/{id}/trail': STAFF,
  'GET /vehicles/{id}/tracker-token': ADMIN,
  'POST /vehicles/{id}/tracker-token': ADMIN,
  'DELETE /vehicles/{id}/tracker-token': ADMIN,
  'GET /tracking/osmand': ['tracker'],
  'POST /tracking/osmand': ['tracker'],

  'GET /routes': STAFF,
  'POST /routes': STAFF,
  'POST /routes/optimise': STAFF,
  'GET /routes/{id}': STAFF,
  'PATCH /routes/{id}': STAFF,
  'DELETE /routes/{id}': STAFF,
  'POST /routes/{id}/bookings': STAFF,
  'POST /routes/{id}/insertions': STAFF,
  'PUT /routes/{id}/stop-order': STAFF,
  'POST /routes/{id}/reverse': STAFF,
  'POST /routes/{id}/stops': STAFF,
  'PATCH /routes/{id}/stops/{stopId}': STAFF,
  'DELETE /routes/{id}/stops/{stopId}': STAFF,
  'GET /routes/{id}/export': STAFF,
  'GET /routes/{id}/sms': STAFF,
  'POST /routes/{id}/sms': STAFF,
  'POST /routes/{id}/sms/preview': STAFF,
  'GET /day-plans/options': STAFF,
  'POST /day-plans': STAFF,
  'GET /day-plans/{id}': STAFF,
  'DELETE /day-plans/{id}': STAFF,
  'POST /day-plans/{id}/routes': STAFF,

  'GET /conversations': STAFF,
  'POST /conversations': STAFF,
  'GET /conversations/contacts': STAFF,
  'GET /conversations/unread': STAFF,
  'GET /conversations/{id}': STAFF,
  'GET /conversations/{id}/messages': STAFF,
  'POST /attachments': CHAT_MEMBERS,
  'GET /attachments/{id}': CHAT_MEMBERS,

  'GET /reports/bookings': STAFF,
  'GET /reports/bookings/export': STAFF,
  'GET /reports/capacity': STAFF,
  'GET /reports/capacity/export': STAFF,
  'GET /reports/cod': STAFF,
  'GET /reports/cod/export': STAFF,
  'GET /reports/daily': STAFF,
  'GET /reports/daily/export': STAFF,
  'GET /reports/delivery-time': STAFF,
  'GET /reports/delivery-time/export': STAFF,
  'GET /reports/drivers': STAFF,
  'GET /reports/drivers/export': STAFF,
  'GET /reports/failed-by-driver': STAFF,
  'GET /reports/failed-by-driver/export': STAFF,
  'GET /reports/failed-by-reason': STAFF,
  'GET /reports/failed-by-reason/export': STAFF,
  'GET /reports/feedback': STAFF,
  'GET /reports/feedback/export': STAFF,
  'GET /reports/staff': ADMIN,
  'GET /reports/staff/export': ADMIN,

  'POST /driver-api/heartbeat': ['driver'],
  'GET /driver-api/routes': ['driver'],
  'GET /driver-api/bookings': ['driver'],
  'POST /driver-api/bookings/{id}/status': ['driver'],
  'GET /driver-api/conversation': ['driver'],
  'GET /driver-api/messages': ['driver'],
  'POST /driver-api/messages': ['driver'],
  'POST /driver-api/messages/read': ['driver'],

  'POST /customer-api/tokens': ['website'],
  'GET /customer-api/bookings': ['customer'],
  'PUT /customer-api/bookings/{id}/rating': ['customer'],
  'GET /customer-api/conversation': ['customer'],
  'GET /customer-api/messages': ['customer'],
  'POST /customer-api/messages': ['customer'],
  'POST /customer-api/messages/read': ['customer'],
};

/** Who may send each frame. The other callers cannot open a socket. */
export const CLIENT_EVENT_ACCESS: AccessTable = {
  ping: CHAT_MEMBERS,
  'message.send': CHAT_MEMBERS,
  'message.read': CHAT_MEMBERS,
  'message.sync': STAFF,
};

/** Who receives each event. The message events are those of the driver's conversation. */
export const SERVER_EVENT_ACCESS: AccessTable = {
  pong: CHAT_MEMBERS,
  error: CHAT_MEMBERS,
  'message.new': [...STAFF, 'driver'],
  'message.read': [...STAFF, 'driver'],
  'message.missed': STAFF,
  'booking.changed': STAFF,
  'booking.failed': STAFF,
  'booking.late': STAFF,
  'route.changed': STAFF,
  'sms.changed': STAFF,
  'vehicle.changed': STAFF,
  'vehicle.ping': STAFF,
  'driver.presence': STAFF,
};

/** Returns the sorted keys of `table` that admit `caller`. */
export function listAllowedKeys(table: AccessTable, caller: Caller) {
  return Object.keys(table)
    .filter(key => table[key]!.includes(caller))
    .sort();
}
