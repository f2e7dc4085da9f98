import {randomBytes} from 'node:crypto';
import {mkdtemp, rm} from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import pg from 'pg';
import supertest from 'supertest';
import {afterAll, afterEach, beforeAll, beforeEach, inject} from 'vitest';
import {createTemporaryDatabase, dropDatabase} from '../dev/databaseAdmin.ts';
import {startLocalServer} from '../dev/startLocalServer.ts';
import {TEST_LOGINS, TEST_PASSWORD} from '../dev/testLogins.ts';
import type {Adapters, Dependencies} from '../src/dependencies.ts';
import {issueSessionToken} from '../src/features/auth/accessTokens.ts';
import {hashPassword} from '../src/features/auth/passwords.ts';
import {staffUsers} from '../src/features/staff/tables.ts';
import type {StaffRole} from '../src/http/principal.ts';
import {createLogger} from '../src/logger.ts';
import {createFakeClock} from './fakeClock.ts';
import {createFakeRoutingEngine} from './fakeRoutingEngine.ts';

export const TEST_PASSWORD_HASH = await hashPassword(TEST_PASSWORD);

async function createStaffSession({database, clock}: Dependencies, role: StaffRole) {
  const [user] = await database
    .insert(staffUsers)
    .values({...TEST_LOGINS[role], passwordHash: TEST_PASSWORD_HASH})
    .returning();
  return {...user!, token: await issueSessionToken(database, user!.id, clock.now())};
}

async function startTestServer(databaseUrl: string, overrides: Partial<Adapters>) {
  const clock = createFakeClock();
  const logLines: string[] = [];
  const {url, dependencies, stop} = await startLocalServer(databaseUrl, {
    clock,
    logger: createLogger('info', {write: line => logLines.push(line)}),
    routingEngine: createFakeRoutingEngine(),
    backgroundRoutingEngine: createFakeRoutingEngine(),
    smsGateway: null,
    weatherProvider: null,
    encryptionKey: randomBytes(32),
    attachmentsDirectory: await mkdtemp(path.join(os.tmpdir(), 'runboard-attachments-')),
    ...overrides,
  });
  const createClient = (token: string) => supertest.agent(url).auth(token, {type: 'bearer'});
  const admin = await createStaffSession(dependencies, 'admin');
  const dispatcher = await createStaffSession(dependencies, 'dispatcher');
  return {
    url,
    databaseUrl,
    dependencies,
    database: dependencies.database,
    clock,
    logLines,
    admin,
    dispatcher,
    adminApi: createClient(admin.token),
    dispatcherApi: createClient(dispatcher.token),
    anonymousApi: supertest.agent(url),
    createClient,
    stop,
  };
}

/** One statement deletes from every table, so foreign keys are checked only when all are empty. */
async function deleteAllRows(databaseUrl: string) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  const {rows} = await client.query("select tablename from pg_tables where schemaname = 'public'");
  const deletions = rows.map((row, index) => `deletion_${index} as (delete from ${row.tablename})`);
  await client.query(`with ${deletions.join(', ')} delete from pgboss.job`);
  await client.end();
}

/** The server of the running test. `setUpTestServer` replaces it before each test. */
export let server: Awaited<ReturnType<typeof startTestServer>>;

/** Gives each test in the file a new server on a database that holds only an administrator and a dispatcher. */
export function setUpTestServer(createOverrides: () => Partial<Adapters> = () => ({})) {
  let databaseUrl: string;
  beforeAll(async () => {
    databaseUrl = await createTemporaryDatabase(inject('templateDatabaseUrl'));
  });
  beforeEach(async ({onTestFailed}) => {
    server = await startTestServer(databaseUrl, createOverrides());
    const {logLines} = server;
    onTestFailed(() =>
      console.error(logLines.filter(line => line.includes('"level":50')).join('')),
    );
  });
  afterEach(async () => {
    await server.stop();
    await rm(server.dependencies.attachmentsDirectory, {recursive: true, force: true});
    await deleteAllRows(databaseUrl);
  });
  afterAll(() => dropDatabase(databaseUrl));
}
