import type {IncomingMessage} from 'node:http';
import type {Dependencies} from '../dependencies.ts';
import {authenticateToken, getBearerToken} from '../features/auth/authenticateToken.ts';
import {commonErrors} from '../http/commonErrors.ts';
import {STAFF_ROLES, type Principal, type Role} from '../http/principal.ts';

/** A browser cannot set a header, so it offers the subprotocols `bearer` and the token. */
export const BEARER_SUBPROTOCOL = 'bearer';

const SOCKET_ROLES: Role[] = [...STAFF_ROLES, 'driver', 'customer'];

export interface Credentials {
  token: string;
  principal: Principal;
}

function getHandshakeToken({headers}: IncomingMessage): string {
  const [subprotocol, token = ''] = headers['sec-websocket-protocol']?.split(/\s*,\s*/) ?? [];
  return subprotocol === BEARER_SUBPROTOCOL ? token : getBearerToken(headers);
}

export async function authenticateHandshake(
  request: IncomingMessage,
  dependencies: Dependencies,
): Promise<Credentials> {
  if (request.url?.split('?')[0] !== '/ws') {
    throw commonErrors.create('not_found', 'The socket path is /ws');
  }
  const token = getHandshakeToken(request);
  const principal = await authenticateToken(dependencies, token, {extendsSession: false});
  if (!SOCKET_ROLES.includes(principal.role)) {
    throw commonErrors.create('forbidden', `Role ${principal.role} may not open a socket`);
  }
  return {token, principal};
}
