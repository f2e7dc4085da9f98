import {memoize} from 'es-toolkit';
import type {RunningServer} from '../../src/startServer.ts';
import {TEST_LOGINS, TEST_PASSWORD} from '../testLogins.ts';
import {callApi} from './callApi.ts';

/** Issuing a token revokes the previous one, so the simulators share one token per path. */
const getTokenIssuer = memoize(async ({url}: RunningServer) => {
  const {token} = await callApi<{token: string}>(url, {
    method: 'POST',
    path: '/auth/login',
    body: {email: TEST_LOGINS.admin.email, password: TEST_PASSWORD},
  });
  return memoize((path: string) => callApi<{token: string}>(url, {method: 'POST', path, token}));
});

async function getToken(server: RunningServer, path: string): Promise<string> {
  const issueToken = await getTokenIssuer(server);
  return (await issueToken(path)).token;
}

export function getDriverToken(server: RunningServer, driverId: string): Promise<string> {
  return getToken(server, `/drivers/${driverId}/token`);
}

export function getTrackerToken(server: RunningServer, vehicleId: string): Promise<string> {
  return getToken(server, `/vehicles/${vehicleId}/tracker-token`);
}
