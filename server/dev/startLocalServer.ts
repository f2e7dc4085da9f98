import type {Adapters} from '../src/dependencies.ts';
import {compileProxyTrust} from '../src/http/transportPolicy.ts';
import {startServer, type RunningServer} from '../src/startServer.ts';

/** Starts the real server over plain HTTP, on loopback by default. Port 0 selects a free port. */
export function startLocalServer(
  databaseUrl: string,
  adapters: Adapters,
  port = 0,
  host = '127.0.0.1',
): Promise<RunningServer> {
  return startServer({
    databaseUrl,
    host,
    port,
    transportPolicy: {requiresHttps: false, isTrustedProxy: compileProxyTrust(false)},
    adapters,
  });
}
