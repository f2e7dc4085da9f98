import {vi} from 'vitest';
import type {SmsGateway} from '../src/adapters/sms/SmsGateway.ts';

export function createFakeSmsGateway() {
  return {
    connect: vi.fn<SmsGateway['connect']>().mockResolvedValue(),
    send: vi.fn<SmsGateway['send']>().mockResolvedValue('message-1'),
    close: vi.fn<SmsGateway['close']>().mockResolvedValue(),
  };
}
