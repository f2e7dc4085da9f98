import {once} from 'node:events';
import net, {type AddressInfo} from 'node:net';
import {pipeline} from 'node:stream';
import {noop} from 'es-toolkit';
import pg from 'pg';
import {expect, onTestFinished} from 'vitest';
import {server} from '../testServer.ts';

const APPLICATION_NAME = 'fault-injection';

async function withConnection<Result>(action: (client: pg.Client) => Promise<Result>) {
  const client = new pg.Client({
    connectionString: server.databaseUrl,
    application_name: APPLICATION_NAME,
  });
  await client.on('error', noop).connect();
  try {
    return await action(client);
  } finally {
    await client.end();
  }
}

/** Ends every server connection to the test's own database. */
export async function terminateConnections() {
  await withConnection(client =>
    client.query(
      `select pg_terminate_backend(pid) from pg_stat_activity
       where datname = current_database() and backend_type = 'client backend' and application_name <> $1`,
      [APPLICATION_NAME],
    ),
  );
}

/** Starts a loopback proxy to the test's database. Stopping it is an outage for the clients of `url`. */
export async function startDatabaseProxy() {
  const {host, port} = new pg.Client(server.databaseUrl);
  const sockets: net.Socket[] = [];
  const proxy = net.createServer(socket => {
    sockets.push(socket);
    pipeline(socket, net.connect(port, host), socket, noop);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  function stopProxy() {
    proxy.close();
    sockets.forEach(socket => socket.destroy());
  }

  onTestFinished(stopProxy);
  const url = new URL(server.databaseUrl);
  url.host = `127.0.0.1:${(proxy.address() as AddressInfo).port}`;
  return {url: url.href, stopProxy};
}

interface Interruption<Result> {
  /** A table that the transaction writes to after its other writes. */
  tableName: string;
  startWrite: () => PromiseLike<Result> | Result;
  injectFault: () => Promise<unknown>;
}

/** Blocks a transaction at `tableName`, injects the fault, and unblocks it. Returns the write's result or error. */
export function interruptWrite<Result>({tableName, startWrite, injectFault}: Interruption<Result>) {
  return withConnection(async client => {
    async function countBlockedWrites() {
      const {rowCount} = await client.query(
        'select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))',
      );
      return rowCount;
    }

    await client.query(`begin; lock table ${tableName} in share mode`);
    const outcome = Promise.resolve(startWrite()).catch((error: Error) => error);
    await expect.poll(countBlockedWrites).toBeGreaterThan(0);
    await injectFault();
    await client.query('rollback');
    return outcome;
  });
}
