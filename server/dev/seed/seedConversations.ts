import {randomUUID} from 'node:crypto';
import {cp, stat} from 'node:fs/promises';
import path from 'node:path';
import {and, eq, gt} from 'drizzle-orm';
import {getFirstRow, type Database} from '../../src/db/database.ts';
import type {Dependencies} from '../../src/dependencies.ts';
import {attachments} from '../../src/features/attachments/tables.ts';
import {markMessagesRead} from '../../src/features/chat/markMessagesRead.ts';
import type {Member} from '../../src/features/chat/membership.ts';
import {openConversation} from '../../src/features/chat/openConversation.ts';
import type {ParticipantType} from '../../src/features/chat/schemas.ts';
import {sendMessage} from '../../src/features/chat/sendMessage.ts';
import {conversations, messages, participants} from '../../src/features/chat/tables.ts';
import {TEST_LOGINS} from '../testLogins.ts';
import {
  CONVERSATION_SCRIPTS,
  type ConversationScript,
  type ScriptLine,
} from './conversationScripts.ts';
import {DRIVER_NAMES, HOUSEHOLD_NAMES} from './people.ts';
import {createRandom} from './random.ts';

const SOURCE_DIRECTORY = path.join(import.meta.dirname, 'attachments');
const RECENT_MINUTES = 12 * 60;
const NAMES_BY_TYPE = {
  driver: DRIVER_NAMES,
  customer: HOUSEHOLD_NAMES,
  staff: [TEST_LOGINS.dispatcher.name],
};

type ScriptMembers = Record<ScriptLine['from'], Member>;

async function findMember(
  database: Database,
  type: ParticipantType,
  name = '',
): Promise<Member | undefined> {
  const [member] = await database
    .select()
    .from(participants)
    .where(
      and(eq(participants.type, type), eq(participants.name, name), eq(participants.active, true)),
    );
  return member;
}

async function insertAttachment(
  database: Database,
  fileName: string,
  uploaderId: string,
  uploadedAt: Date,
): Promise<string> {
  const {size} = await stat(path.join(SOURCE_DIRECTORY, fileName));
  const mime = fileName.endsWith('.pdf') ? 'application/pdf' : 'image/jpeg';
  const rows = await database
    .insert(attachments)
    .values({name: fileName, storageName: fileName, mime, byteCount: size, uploaderId, uploadedAt})
    .returning();
  return getFirstRow(rows).id;
}

async function sendLines(
  {database, clock}: Dependencies,
  members: ScriptMembers,
  lines: ScriptLine[],
): Promise<void> {
  const conversationId = await openConversation(database, members.admin.id, members.participant);
  for (const {minutesAgo, from, text, fileName, isUnread} of lines) {
    const sender = members[from];
    const sentAt = new Date(clock.now().getTime() - minutesAgo * 60_000);
    const backdated = {database, clock: {now: (): Date => sentAt}};
    const attachmentId =
      fileName && (await insertAttachment(database, fileName, sender.id, sentAt));
    await sendMessage(backdated, sender, conversationId, {
      clientId: randomUUID(),
      text,
      attachmentId,
    });
    for (const reader of isUnread ? [] : Object.values(members)) {
      await markMessagesRead(backdated, reader, conversationId);
    }
  }
}

/** Returns the recent lines of the driver scripts, moved to other drivers. */
function getLaterDayScripts(now: Date): ConversationScript[] {
  const offset = createRandom(now.toISOString()).getInteger(1, DRIVER_NAMES.length - 1);
  return CONVERSATION_SCRIPTS.filter(script => script.participantType === 'driver').map(script => ({
    ...script,
    nameIndex: (script.nameIndex + offset) % DRIVER_NAMES.length,
    lines: script.lines.filter(line => line.minutesAgo < RECENT_MINUTES),
  }));
}

/** Adds conversations that end about now, unless a message was sent in the last RECENT_MINUTES. */
export async function seedConversations(dependencies: Dependencies): Promise<void> {
  const {database, clock, attachmentsDirectory} = dependencies;
  await cp(SOURCE_DIRECTORY, attachmentsDirectory, {recursive: true});
  const recentThreshold = new Date(clock.now().getTime() - RECENT_MINUTES * 60_000);
  if (
    (await database.$count(conversations, gt(conversations.lastMessageAt, recentThreshold))) > 0
  ) {
    return;
  }
  const messageCount = await database.$count(messages);
  const scripts = messageCount === 0 ? CONVERSATION_SCRIPTS : getLaterDayScripts(clock.now());
  const admin = await findMember(database, 'staff', TEST_LOGINS.admin.name);
  const dispatcher = await findMember(database, 'staff', TEST_LOGINS.dispatcher.name);

  for (const {participantType, nameIndex, lines} of scripts) {
    const participant = await findMember(
      database,
      participantType,
      NAMES_BY_TYPE[participantType][nameIndex],
    );
    // Any of them can have been renamed or removed in the app.
    if (admin && dispatcher && participant) {
      await sendLines(dependencies, {admin, dispatcher, participant}, lines);
    }
  }
}
