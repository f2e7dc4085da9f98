import type {PushGateway} from '@/shared/services/PushGateway';

export function createPushGateway(): PushGateway {
  return {};
}
