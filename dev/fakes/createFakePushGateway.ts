import type {PushGateway} from '@/shared/services/PushGateway';

export function createFakePushGateway(): PushGateway {
  return {};
}
