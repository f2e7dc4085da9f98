import type {Config} from '../../config.ts';
import type {Logger} from '../../logger.ts';
import {createSmppGateway} from './createSmppGateway.ts';
import type {SmsGateway} from './SmsGateway.ts';

export function createSmsGateway(
  {SMPP_URL, SMS_SENDER}: Config,
  logger: Logger,
): SmsGateway | null {
  if (!SMPP_URL || !SMS_SENDER) {
    logger.warn('SMPP_URL and SMS_SENDER are not set, so every SMS is logged as failed');
    return null;
  }
  return createSmppGateway({url: SMPP_URL, sender: SMS_SENDER});
}
