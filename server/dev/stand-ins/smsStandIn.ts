import {randomUUID} from 'node:crypto';
import type {SmsGateway} from '../../src/adapters/sms/SmsGateway.ts';

/** Prints each message instead of sending it. */
export const smsStandIn: SmsGateway = {
  connect: () => Promise.resolve(),
  send(to, body) {
    console.log(`SMS to ${to}: ${body}`);
    return Promise.resolve(randomUUID());
  },
  close: () => Promise.resolve(),
};
