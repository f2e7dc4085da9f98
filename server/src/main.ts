import {readFile} from 'node:fs/promises';
import {closeAdapters} from './adapters/closeAdapters.ts';
import {createRoutingEngine} from './adapters/routing/createRoutingEngine.ts';
import {createSmsGateway} from './adapters/sms/createSmsGateway.ts';
import {createWeatherProvider} from './adapters/weather/createWeatherProvider.ts';
import {runCommand, waitForShutdownSignal} from './cli/runCommand.ts';
import {withDatabase} from './cli/withDatabase.ts';
import {configSchema, parseEnvironment, type Config} from './config.ts';
import type {Adapters} from './dependencies.ts';
import {assertEncryptionKeyMatches} from './features/drivers/assertEncryptionKeyMatches.ts';
import {compileProxyTrust} from './http/transportPolicy.ts';
import {systemClock} from './lib/clock.ts';
import {createLogger} from './logger.ts';
import {startServer, type ServerOptions} from './startServer.ts';

function createAdapters(config: Config): Adapters {
  const logger = createLogger(config.LOG_LEVEL);
  return {
    clock: systemClock,
    logger,
    routingEngine: createRoutingEngine(config, 'interactive'),
    backgroundRoutingEngine: createRoutingEngine(config, 'background'),
    smsGateway: createSmsGateway(config, logger),
    weatherProvider: createWeatherProvider(config),
    encryptionKey: config.DATA_ENCRYPTION_KEY,
    attachmentsDirectory: config.ATTACHMENTS_DIRECTORY,
  };
}

async function readTlsFiles({TLS_CERT_FILE, TLS_KEY_FILE}: Config): Promise<ServerOptions['tls']> {
  if (!TLS_CERT_FILE || !TLS_KEY_FILE) {
    return undefined;
  }
  return {cert: await readFile(TLS_CERT_FILE), key: await readFile(TLS_KEY_FILE)};
}

await runCommand(async () => {
  const config = parseEnvironment(configSchema);
  const adapters = createAdapters(config);
  // `withDatabase` also applies the pending migrations.
  await withDatabase(database => assertEncryptionKeyMatches(database, adapters.encryptionKey));
  const server = await startServer({
    databaseUrl: config.DATABASE_URL,
    host: config.HOST,
    port: config.PORT,
    tls: await readTlsFiles(config),
    transportPolicy: {requiresHttps: true, isTrustedProxy: compileProxyTrust(config.TRUST_PROXY)},
    adapters,
  });
  const shutdownSignal = waitForShutdownSignal();
  adapters.logger.info({url: server.url}, 'Server started');

  await shutdownSignal;
  await server.stop();
  await closeAdapters(adapters);
  adapters.logger.info('Server stopped');
  // During a database outage, pg-listen keeps reconnecting after it is closed.
  process.exit(0);
});
