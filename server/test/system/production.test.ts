import {execFile} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import {cp, glob, mkdir, mkdtemp, readFile, rm} from 'node:fs/promises';
import path from 'node:path';
import {promisify} from 'node:util';
import supertest from 'supertest';
import {afterAll, beforeAll, expect, it} from 'vitest';
import {CACHE_DIRECTORY} from '../../dev/demoMap.ts';
import {TEST_LOGINS, TEST_PASSWORD} from '../../dev/testLogins.ts';
import {insertBooking, insertDriver} from '../factories.ts';
import {server, setUpTestServer} from '../testServer.ts';
import {openSocket} from '../testSocket.ts';
import {interruptWrite} from './databaseFaults.ts';
import {SERVER_DIRECTORY, spawnServerProcess, startServerProcess} from './serverProcess.ts';

const runProgram = promisify(execFile);

await mkdir(CACHE_DIRECTORY, {recursive: true});
const releaseDirectory = await mkdtemp(path.join(CACHE_DIRECTORY, 'release-'));
const outputDirectory = path.join(releaseDirectory, 'dist');
const entryFile = path.join(outputDirectory, 'main.js');

setUpTestServer();

beforeAll(async () => {
  await runProgram('npm', ['run', 'build', '--', '--noCheck', '--outDir', outputDirectory], {
    cwd: SERVER_DIRECTORY,
  });
  await cp(path.join(SERVER_DIRECTORY, 'migrations'), path.join(releaseDirectory, 'migrations'), {
    recursive: true,
  });
});

afterAll(() => rm(releaseDirectory, {recursive: true}));

async function createTlsFiles() {
  const TLS_CERT_FILE = path.join(releaseDirectory, 'certificate.pem');
  const TLS_KEY_FILE = path.join(releaseDirectory, 'key.pem');
  await runProgram('openssl', [
    ...['req', '-x509', '-newkey', 'ed25519', '-nodes', '-subj', '/CN=runboard'],
    ...['-addext', 'subjectAltName=IP:127.0.0.1', '-out', TLS_CERT_FILE, '-keyout', TLS_KEY_FILE],
  ]);
  return {TLS_CERT_FILE, TLS_KEY_FILE};
}

it('refuses http: and ws: behind a proxy', async () => {
  const {url} = await startServerProcess({}, entryFile);

  const response = await supertest(url).get('/health');

  expect(response.body).toMatchObject({status: 403, code: 'https_required'});
  await expect(openSocket(server.admin.token, url)).rejects.toThrow('403');
});

it('serves only TLS when it has a certificate', async () => {
  const tlsFiles = await createTlsFiles();
  const certificate = await readFile(tlsFiles.TLS_CERT_FILE);

  const {url} = await startServerProcess({...tlsFiles, TRUST_PROXY: ''}, entryFile);

  await supertest(url).get('/health').ca(certificate).expect(200);
  await expect(supertest(url.replace('https:', 'http:')).get('/health')).rejects.toMatchObject({
    code: 'ECONNRESET',
  });
});

it('refuses to start without its encryption key', async () => {
  const {exitCode, getOutput} = spawnServerProcess({DATA_ENCRYPTION_KEY: ''}, entryFile);

  expect(await exitCode).toBe(1);
  expect(getOutput()).toContain('DATA_ENCRYPTION_KEY is required');
});

it('refuses to start with a key other than the one that encrypted its data', async () => {
  await insertDriver();
  const environment = {DATA_ENCRYPTION_KEY: randomBytes(32).toString('base64')};

  await expect(startServerProcess(environment, entryFile)).rejects.toThrow(
    'DATA_ENCRYPTION_KEY does not decrypt',
  );
});

it('finishes a running request on SIGTERM', async () => {
  const {adminApi, sendSignal, openSocket} = await startServerProcess({}, entryFile);
  const client = await openSocket(server.admin.token);
  const booking = await insertBooking();

  const response = await interruptWrite({
    tableName: 'booking_events',
    startWrite: () =>
      adminApi.post('/bookings/bulk/status').send({bookingIds: [booking.id], status: 'cancelled'}),
    injectFault() {
      void sendSignal('SIGTERM');
      return client.waitForCloseCode();
    },
  });

  expect(response).toHaveProperty('body.updatedIds', [booking.id]);
});

it('exits with 0 on SIGTERM, with a socket open and a child process running', async () => {
  const {adminApi, sendSignal, openSocket, getOutput} = await startServerProcess({}, entryFile);
  await openSocket(server.admin.token);
  const booking = await insertBooking({shippingLabel: true});
  await adminApi.get(`/bookings/${booking.id}/labels`).expect(200);

  const exitCode = await sendSignal('SIGTERM');

  expect(exitCode).toBe(0);
  expect(getOutput()).toContain('Server stopped');
});

it('builds without a test login', async () => {
  const testCredentials = [TEST_PASSWORD, ...Object.values(TEST_LOGINS).map(({email}) => email)];
  let releaseText = '';
  for await (const file of glob(`${releaseDirectory}/**/*.{js,json,sql}`)) {
    releaseText += await readFile(file, 'utf8');
  }

  expect(releaseText.includes('/auth/login')).toBe(true);
  expect(testCredentials.filter(credential => releaseText.includes(credential))).toEqual([]);
});
