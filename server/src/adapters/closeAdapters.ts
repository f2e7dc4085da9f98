import type {Adapters} from '../dependencies.ts';

export async function closeAdapters({
  routingEngine,
  backgroundRoutingEngine,
  smsGateway,
}: Adapters): Promise<void> {
  await Promise.all([routingEngine.close(), backgroundRoutingEngine.close(), smsGateway?.close()]);
}
