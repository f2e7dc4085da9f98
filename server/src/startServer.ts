import {once} from 'node:events';
import http from 'node:http';
import https from 'node:https';
import type {AddressInfo} from 'node:net';
import {createApp} from './app.ts';
import {createDatabase} from './db/database.ts';
import type {Adapters, Dependencies} from './dependencies.ts';
import type {StopFunction} from './features/Feature.ts';
import {features} from './features/index.ts';
import type {TransportPolicy} from './http/transportPolicy.ts';
import {startJobQueue} from './jobs/startJobQueue.ts';
import {startNotificationListener} from './realtime/notificationListener.ts';
import {createSocketRegistry} from './realtime/socketRegistry.ts';
import {startSocketServer} from './realtime/socketServer.ts';

const SHUTDOWN_TIMEOUT_MS = 10_000;

export interface ServerOptions {
  databaseUrl: string;
  host: string;
  port: number;
  tls?: {cert: Buffer; key: Buffer};
  transportPolicy: TransportPolicy;
  adapters: Adapters;
}

export interface RunningServer {
  url: string;
  dependencies: Dependencies;
  /** Finishes running requests and jobs, then closes the connections. The caller closes its adapters. */
  stop: () => Promise<void>;
}

async function closeHttpServer(httpServer: http.Server): Promise<void> {
  const timeout = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(httpServer.close(), 'close');
  clearTimeout(timeout);
}

/** Starts the API, the socket and every feature's background work on a migrated database. */
export async function startServer({
  databaseUrl,
  host,
  port,
  tls,
  transportPolicy,
  adapters,
}: ServerOptions): Promise<RunningServer> {
  const database = createDatabase(databaseUrl, adapters.logger);
  const jobQueue = await startJobQueue(database, adapters.logger);
  const notifications = await startNotificationListener(databaseUrl, adapters.logger);
  const dependencies = {
    ...adapters,
    database,
    jobQueue,
    notifications,
    sockets: createSocketRegistry(),
  };

  const app = createApp(dependencies, transportPolicy);
  const httpServer = tls ? https.createServer(tls, app) : http.createServer(app);
  const stopSocketServer = await startSocketServer(httpServer, dependencies, transportPolicy);
  const stopFunctions: StopFunction[] = [];
  for (const feature of features) {
    stopFunctions.push(...((await feature.start?.(dependencies)) ?? []));
  }
  await once(httpServer.listen(port, host), 'listening');

  return {
    url: `${tls ? 'https' : 'http'}://${host}:${(httpServer.address() as AddressInfo).port}`,
    dependencies,
    async stop() {
      await Promise.all([closeHttpServer(httpServer), stopSocketServer()]);
      for (const stop of stopFunctions) {
        await stop();
      }
      await jobQueue.stop({timeout: SHUTDOWN_TIMEOUT_MS});
      await notifications.close();
      await database.$client.end();
    },
  };
}
