import type {IncomingMessage} from 'node:http';
import {TLSSocket} from 'node:tls';
import proxyAddress from 'proxy-addr';
import {commonErrors} from './commonErrors.ts';

/** Shared by REST requests and socket handshakes, which bypass Express. */
export interface TransportPolicy {
  requiresHttps: boolean;
  isTrustedProxy: (address: string, hopIndex: number) => boolean;
}

/** Accepts the values of Express's `trust proxy` setting: a boolean, a hop count or a list of subnets. */
export function compileProxyTrust(
  trustProxy: boolean | number | string,
): TransportPolicy['isTrustedProxy'] {
  if (typeof trustProxy === 'string') {
    return proxyAddress.compile(trustProxy.split(',').map(subnet => subnet.trim()));
  }
  return (_address, hopIndex) => trustProxy === true || hopIndex < Number(trustProxy);
}

/** Throws 403 if the policy requires HTTPS and the client did not use it. */
export function assertSecureTransport(
  {socket, headers}: IncomingMessage,
  policy: TransportPolicy,
): void {
  if (!policy.requiresHttps || socket instanceof TLSSocket) {
    return;
  }
  const isFromProxy = policy.isTrustedProxy(socket.remoteAddress ?? '', 0);
  if (!isFromProxy || !/^(https|wss)\b/.test(String(headers['x-forwarded-proto']))) {
    throw commonErrors.create('https_required', 'Plain HTTP is refused; use https: or wss:');
  }
}
