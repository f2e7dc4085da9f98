import querystring from 'node:querystring';
import {noop} from 'es-toolkit';
import smpp, {type Pdu, type PduFields} from 'smpp';

const SMPP_VERSION = 0x34;
const KEEP_ALIVE_INTERVAL_MS = 30_000;

export interface SmppConnection {
  /** Rejects if the carrier is unreachable or refuses the credentials. */
  binding: Promise<void>;
  isClosed(): boolean;
  /** Rejects if the connection closes first. A response that times out closes it. */
  sendRequest(command: string, fields?: PduFields): Promise<Pdu>;
  close(): Promise<void>;
}

/** Connects to `url` and binds as a transmitter with its username and password. */
export function openSmppConnection(url: string, timeoutMs: number): SmppConnection {
  const session = smpp.connect({url});
  // The library never calls a response callback after a disconnect.
  const pendingRejections = new Set<(error: Error) => void>();
  const keepAliveTimer = setInterval(
    () => void sendRequest('enquire_link').catch(noop),
    KEEP_ALIVE_INTERVAL_MS,
  );
  let isClosed = false;

  function destroyConnection(error: Error): void {
    isClosed = true;
    clearInterval(keepAliveTimer);
    session.destroy();
    pendingRejections.forEach(reject => reject(error));
    pendingRejections.clear();
  }

  function sendRequest(command: string, fields?: PduFields): Promise<Pdu> {
    const timer = setTimeout(
      () => destroyConnection(new Error(`${command} got no response within ${timeoutMs} ms`)),
      timeoutMs,
    );
    return new Promise<Pdu>((resolve, reject) => {
      pendingRejections.add(reject);
      const isWritten = session.send(new smpp.PDU(command, fields), response => {
        pendingRejections.delete(reject);
        resolve(response);
      });
      if (!isWritten) {
        destroyConnection(new Error(`${command} was not written: the socket is closed`));
      }
    }).finally(() => clearTimeout(timer));
  }

  async function bindTransmitter(): Promise<void> {
    const {username, password} = new URL(url);
    const response = await sendRequest('bind_transmitter', {
      system_id: querystring.unescape(username),
      password: querystring.unescape(password),
      interface_version: SMPP_VERSION,
    });
    if (response.command_status !== smpp.ESME_ROK) {
      const error = new Error(
        `bind_transmitter returned command_status ${response.command_status}`,
      );
      destroyConnection(error);
      throw error;
    }
  }

  session.on('error', destroyConnection);
  session.on('close', () => destroyConnection(new Error('The SMPP connection closed')));
  session.on('enquire_link', (pdu: Pdu) => session.send(pdu.response()));
  session.on('unbind', (pdu: Pdu) => {
    isClosed = true;
    session.send(pdu.response());
    session.close();
  });

  return {
    binding: bindTransmitter(),
    isClosed: () => isClosed,
    sendRequest,
    async close() {
      await sendRequest('unbind').catch(noop);
      destroyConnection(new Error('The SMPP connection was closed for shutdown'));
    },
  };
}
