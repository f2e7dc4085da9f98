export interface SmsGateway {
  /** Submits `body` to the E.164 number `to`, and returns the carrier's message id. */
  send(to: string, body: string): Promise<string>;
  close(): Promise<void>;
}
