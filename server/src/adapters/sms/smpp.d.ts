// The package has no types. These cover the parts in use.
declare module 'smpp' {
  import type {EventEmitter} from 'node:events';
  import type {Server} from 'node:net';

  export type PduFields = Record<string, unknown>;

  export interface Pdu extends PduFields {
    command: string;
    command_status: number;
    message_id?: string;
    response(fields?: PduFields): Pdu;
  }

  export interface Session extends EventEmitter {
    /** Returns false, having written nothing, if the socket is closed. */
    send(pdu: Pdu, onResponse?: (response: Pdu) => void): boolean;
    close(): void;
    destroy(): void;
  }

  interface Encoding {
    match(text: string): boolean;
    encode(text: string): Buffer;
  }

  const smpp: {
    PDU: new (command: string, fields?: PduFields) => Pdu;
    connect(options: {url: string}): Session;
    createServer(onSession: (session: Session) => void): Server & {sessions: Session[]};
    /** `ASCII` is the GSM 03.38 alphabet, with one septet per byte. */
    encodings: {ASCII: Encoding; UCS2: Encoding};
    ESME_ROK: number;
    ESME_RINVDSTADR: number;
    ESME_RINVPASWD: number;
    ESME_RMSGQFUL: number;
    ESME_RTHROTTLED: number;
  };
  export default smpp;
}
