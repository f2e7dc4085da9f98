import {randomUUID} from 'node:crypto';
import type {Adapters} from '../../src/dependencies.ts';
import type {Clock} from '../../src/lib/clock.ts';
import {createTemporaryDatabase, dropDatabase} from '../databaseAdmin.ts';
import {startLocalServer} from '../startLocalServer.ts';
import {START_TIME} from './startTime.ts';
import {createTemplateDatabase, type DataSet} from './templates.ts';

interface AdjustableClock extends Clock {
  set(instant: Date): void;
}

interface ServerPool {
  startServer(dataSet: DataSet): Promise<{id: string; url: string}>;
  setTime(id: string, instant: Date): void;
  stopServer(id: string): Promise<void>;
  close(): Promise<void>;
}

/** Runs at normal speed from START_TIME. */
function createAdjustableClock(): AdjustableClock {
  let offsetMs = START_TIME.getTime() - Date.now();
  return {
    now: () => new Date(Date.now() + offsetMs),
    set(instant) {
      offsetMs = instant.getTime() - Date.now();
    },
  };
}

/** Runs one real server per test, each with its own database and clock. */
export function createServerPool(adapters: Adapters): ServerPool {
  const templateUrls = new Map<DataSet, Promise<string>>();
  const servers = new Map<
    string,
    {clock: AdjustableClock; databaseUrl: string; stop: () => Promise<void>}
  >();

  function getTemplateUrl(dataSet: DataSet): Promise<string> {
    const templateUrl =
      templateUrls.get(dataSet) ??
      createTemplateDatabase(dataSet, {...adapters, clock: {now: () => START_TIME}});
    templateUrls.set(dataSet, templateUrl);
    return templateUrl;
  }

  async function stopServer(id: string): Promise<void> {
    const server = servers.get(id);
    servers.delete(id);
    if (server) {
      await server.stop();
      await dropDatabase(server.databaseUrl);
    }
  }

  return {
    async startServer(dataSet) {
      const id = randomUUID();
      const databaseUrl = await createTemporaryDatabase(await getTemplateUrl(dataSet));
      const clock = createAdjustableClock();
      const {url, stop} = await startLocalServer(databaseUrl, {...adapters, clock});
      servers.set(id, {clock, databaseUrl, stop});
      return {id, url};
    },
    setTime: (id, instant) => servers.get(id)?.clock.set(instant),
    stopServer,
    async close() {
      await Promise.all([...servers.keys()].map(stopServer));
      await Promise.allSettled(
        [...templateUrls.values()].map(async templateUrl => dropDatabase(await templateUrl)),
      );
    },
  };
}
