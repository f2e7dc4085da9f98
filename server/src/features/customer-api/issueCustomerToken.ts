import {and, eq} from 'drizzle-orm';
import type {Database} from '../../db/database.ts';
import type {Dependencies} from '../../dependencies.ts';
import {commonErrors} from '../../http/commonErrors.ts';
import {issueToken} from '../auth/accessTokens.ts';
import {consumeAttempt, refundAttempt, type RateLimit} from '../auth/rateLimit.ts';
import {bookings} from '../bookings/tables.ts';
import {findOrCreateConversation} from '../chat/openConversation.ts';
import {getParticipant} from '../chat/participants.ts';
import {customers} from '../customers/tables.ts';
import type {CustomerIdentity, CustomerToken} from './schemas.ts';

const TOKEN_LIFETIME_MS = 60 * 60_000;
/** References are sequential, so failed lookups are limited per phone number. */
const LOOKUP_LIMIT: RateLimit = {
  name: 'customer-lookup',
  maxAttemptCount: 5,
  windowSeconds: 60 * 60,
};

async function findCustomerId(database: Database, identity: CustomerIdentity): Promise<string> {
  if ('customerId' in identity) {
    return (await getParticipant(database, {type: 'customer', id: identity.customerId})).id;
  }
  const {bookingRef, phone} = identity;
  await consumeAttempt(database, LOOKUP_LIMIT, phone);
  const [customer] = await database
    .select({id: customers.id})
    .from(bookings)
    .innerJoin(customers, eq(customers.id, bookings.customerId))
    .where(and(eq(bookings.ref, bookingRef), eq(customers.phone, phone)));
  if (!customer) {
    throw commonErrors.create(
      'not_found',
      `No customer with this phone has bookingRef ${bookingRef}`,
    );
  }
  await refundAttempt(database, LOOKUP_LIMIT, phone);
  return customer.id;
}

export async function issueCustomerToken(
  {database, clock}: Dependencies,
  identity: CustomerIdentity,
): Promise<CustomerToken> {
  const customerId = await findCustomerId(database, identity);
  const expiresAt = new Date(clock.now().getTime() + TOKEN_LIFETIME_MS);
  return {
    token: await issueToken(database, {subjectType: 'customer', subjectId: customerId}, expiresAt),
    expiresAt,
    conversationId: await findOrCreateConversation(database, {type: 'customer', id: customerId}),
  };
}
