import type {Config} from '../../config.ts';
import type {Logger} from '../../logger.ts';
import type {SmsGateway} from './SmsGateway.ts';

export function createSmsGateway(_config: Config, _logger: Logger): SmsGateway | null {
  return null;
}
