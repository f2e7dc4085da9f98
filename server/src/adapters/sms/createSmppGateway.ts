import {randomInt} from 'node:crypto';
import {delay} from 'es-toolkit';
import smpp, {type Pdu, type PduFields} from 'smpp';
import {buildSubmissions} from './buildSubmissions.ts';
import {openSmppConnection, type SmppConnection} from './openSmppConnection.ts';
import {SmsError, type SmsGateway} from './SmsGateway.ts';

const REFERENCE_COUNT = 256;
const MAX_THROTTLE_RETRY_COUNT = 5;

interface SmppOptions {
  /** `smpp://system-id:password@host:port`, or `ssmpp:` for TLS. */
  url: string;
  sender: string;
  responseTimeoutMs?: number;
  throttleDelayMs?: number;
}

function isThrottled(response: Pdu): boolean {
  return [smpp.ESME_RTHROTTLED, smpp.ESME_RMSGQFUL].includes(response.command_status);
}

function createRefusalError(response: Pdu, acceptedSegmentCount: number): SmsError {
  const message = `submit_sm returned command_status ${response.command_status} after ${acceptedSegmentCount} accepted segments`;
  if (acceptedSegmentCount > 0) {
    return new SmsError('unconfirmed', message);
  }
  return new SmsError(isThrottled(response) ? 'carrier_unavailable' : 'rejected', message);
}

/** The carrier has discarded a throttled segment, so submitting it again cannot duplicate it. */
async function submitSegment(
  connection: SmppConnection,
  fields: PduFields,
  throttleDelayMs: number,
): Promise<Pdu> {
  try {
    let response = await connection.sendRequest('submit_sm', fields);
    for (
      let retryCount = 0;
      isThrottled(response) && retryCount < MAX_THROTTLE_RETRY_COUNT;
      retryCount++
    ) {
      await delay(throttleDelayMs);
      response = await connection.sendRequest('submit_sm', fields);
    }
    return response;
  } catch (cause) {
    throw new SmsError('unconfirmed', 'submit_sm got no response', {cause});
  }
}

/** Sends over one SMPP 3.4 connection, which is opened on demand and replaced once it closes. */
export function createSmppGateway({
  url,
  sender,
  responseTimeoutMs = 10_000,
  throttleDelayMs = 1000,
}: SmppOptions): SmsGateway {
  let currentConnection: SmppConnection | undefined;
  let reference = randomInt(REFERENCE_COUNT);

  async function getBoundConnection(): Promise<SmppConnection> {
    if (!currentConnection || currentConnection.isClosed()) {
      currentConnection = openSmppConnection(url, responseTimeoutMs);
    }
    const connection = currentConnection;
    try {
      await connection.binding;
    } catch (cause) {
      throw new SmsError('carrier_unavailable', 'The SMPP bind failed', {cause});
    }
    return connection;
  }

  return {
    async connect() {
      await getBoundConnection();
    },
    async send(to, body) {
      const connection = await getBoundConnection();
      reference = (reference + 1) % REFERENCE_COUNT;
      const messageIds: string[] = [];
      for (const fields of buildSubmissions({sender, to, body, reference})) {
        const response = await submitSegment(connection, fields, throttleDelayMs);
        if (response.command_status !== smpp.ESME_ROK) {
          throw createRefusalError(response, messageIds.length);
        }
        messageIds.push(response.message_id ?? '');
      }
      return messageIds.join(',');
    },
    async close() {
      await currentConnection?.close();
    },
  };
}
