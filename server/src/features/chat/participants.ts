import {and, eq, inArray, ne, sql, type SQL} from 'drizzle-orm';
import {z} from 'zod';
import type {Queryable} from '../../db/database.ts';
import type {Dependencies} from '../../dependencies.ts';
import {requireRecord} from '../../http/commonErrors.ts';
import {decodeCursor, toPage, type Page} from '../../http/pagination.ts';
import {idSchema, nameSchema} from '../../http/schemas.ts';
import {getOnlineThreshold} from '../../lib/presence.ts';
import {TRIGRAM_LENGTH} from '../../lib/trigrams.ts';
import {driverPresence} from '../drivers/tables.ts';
import {vehicles} from '../vehicles/tables.ts';
import type {Member} from './membership.ts';
import type {Contact, ParticipantQuery} from './schemas.ts';
import {participants} from './tables.ts';

const sortKeySchema = z.tuple([nameSchema, idSchema]);

/** For a query of `participants` that joins `vehicles`. */
export const contactColumns = {
  participantType: participants.type,
  participantId: participants.id,
  name: participants.name,
  phone: participants.phone,
  active: participants.active,
  rego: vehicles.rego,
};

export function isParticipantOnline(now: Date): SQL<boolean | null> {
  return sql`case when ${participants.type} = 'driver' then exists (
    select from ${driverPresence}
    where ${driverPresence.driverId} = ${participants.id}
      and ${driverPresence.lastSeen} >= ${getOnlineThreshold(now)}
  ) end`;
}

/** Latin text shorter than a trigram matches only the start of a word, which the index can still find. */
export function matchesName(text: string): SQL {
  if (text.length >= TRIGRAM_LENGTH || !/^[a-z]+$/i.test(text)) {
    return sql`${participants.searchName} like to_search_pattern(${text})`;
  }
  const prefix = text.toLowerCase();
  return sql`(${participants.searchName} like ${`${prefix}%`} or ${participants.searchName} like ${`% ${prefix}%`})`;
}

function isAfterCursor(cursor: string): SQL {
  const [name, id] = decodeCursor(cursor, sortKeySchema);
  return sql`(${participants.searchName}, ${participants.id}) > (normalize_search_text(${name}), ${id})`;
}

export async function getParticipant(
  database: Queryable,
  {type, id}: Member,
): Promise<typeof participants.$inferSelect> {
  const [participant] = await database
    .select()
    .from(participants)
    .where(and(eq(participants.type, type), eq(participants.id, id)));
  return requireRecord(participant, 'Participant', id);
}

/** Lists, by name, the people that the staff member can write to. */
export async function listContacts(
  {database, clock}: Dependencies,
  staffId: string,
  {participantType, q, cursor, limit}: ParticipantQuery,
): Promise<Page<Contact>> {
  // Selecting only the ids lets a search for a common name read `customers_name_order_index` alone.
  const pageIds = database
    .select({id: participants.id})
    .from(participants)
    .where(
      and(
        eq(participants.active, true),
        ne(participants.id, staffId),
        participantType && eq(participants.type, participantType),
        q ? matchesName(q) : undefined,
        cursor ? isAfterCursor(cursor) : undefined,
      ),
    )
    .orderBy(participants.searchName, participants.id)
    .limit(limit + 1);
  const rows = await database
    .select({...contactColumns, online: isParticipantOnline(clock.now())})
    .from(participants)
    .leftJoin(vehicles, and(eq(vehicles.driverId, participants.id), vehicles.active))
    .where(inArray(participants.id, pageIds))
    .orderBy(participants.searchName, participants.id);
  return toPage(rows, limit, contact => [contact.name, contact.participantId]);
}
