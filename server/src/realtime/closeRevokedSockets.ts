import type {Dependencies} from '../dependencies.ts';
import {listValidTokenIds} from '../features/auth/accessTokens.ts';

const UNAUTHENTICATED_CLOSE_CODE = 4401;

/** Closes each socket of this process whose token has expired or been revoked. */
export async function closeRevokedSockets({database, clock, sockets}: Dependencies): Promise<void> {
  const connections = [...sockets.connections];
  if (connections.length === 0) {
    return;
  }
  const tokenIds = connections.map(connection => connection.principal.tokenId);
  const validTokenIds = new Set(await listValidTokenIds(database, tokenIds, clock.now()));
  for (const {socket, principal} of connections) {
    if (!validTokenIds.has(principal.tokenId)) {
      socket.close(UNAUTHENTICATED_CLOSE_CODE, 'unauthenticated');
    }
  }
}
