import {IncomingMessage} from 'node:http';
import {Socket} from 'node:net';
import {expect, it} from 'vitest';
import {assertSecureTransport, compileProxyTrust} from './transportPolicy.ts';

function checkRequest(
  trustProxy: boolean | number | string,
  remoteAddress: string,
  forwardedProtocol?: string,
) {
  const request = new IncomingMessage(
    Object.defineProperty(new Socket(), 'remoteAddress', {value: remoteAddress}),
  );
  request.headers['x-forwarded-proto'] = forwardedProtocol;
  assertSecureTransport(request, {
    requiresHttps: true,
    isTrustedProxy: compileProxyTrust(trustProxy),
  });
}

it.each([true, 1, 'loopback', '192.0.2.1, 127.0.0.0/8'])(
  'accepts HTTPS forwarded by a proxy trusted as %s',
  trustProxy => {
    expect(() => checkRequest(trustProxy, '127.0.0.1', 'https')).not.toThrow();
  },
);

it.each(['http', undefined])(
  'refuses a trusted proxy that forwards protocol %s',
  forwardedProtocol => {
    expect(() => checkRequest('loopback', '127.0.0.1', forwardedProtocol)).toThrow(
      'Plain HTTP is refused',
    );
  },
);

it('refuses a forwarded protocol from an untrusted address', () => {
  expect(() => checkRequest('loopback', '192.0.2.7', 'https')).toThrow('Plain HTTP is refused');
});
