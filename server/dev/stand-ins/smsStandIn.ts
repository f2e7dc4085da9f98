import {randomUUID} from 'node:crypto';
import type {SmsGateway} from '../../src/adapters/sms/SmsGateway.ts';

/** Prints each message instead of sending it. */
export const smsStandIn: SmsGateway = {
  send(to, body) {
    console.log(`SMS to ${to}: ${body}`);
    return Promise.resolve(randomUUID());
  },
  close: () => Promise.resolve(),
};
