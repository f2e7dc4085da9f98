/**
 * - `carrier_unavailable`: the carrier accepted nothing, so a retry is safe.
 * - `rejected`: the carrier refused the message permanently.
 * - `unconfirmed`: the recipient may have received some or all of the message.
 */
type SmsErrorReason = 'carrier_unavailable' | 'rejected' | 'unconfirmed';

export class SmsError extends Error {
  readonly reason: SmsErrorReason;

  constructor(reason: SmsErrorReason, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'SmsError';
    this.reason = reason;
  }
}

export interface SmsGateway {
  /** Resolves once `send` can submit without delay. Throws SmsError. */
  connect(): Promise<void>;
  /** Submits `body` to the E.164 number `to`, and returns the carrier's message id. Throws SmsError. */
  send(to: string, body: string): Promise<string>;
  close(): Promise<void>;
}
