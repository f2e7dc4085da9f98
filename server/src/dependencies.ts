import type {PgBoss} from 'pg-boss';
import type {RoutingEngine} from './adapters/routing/RoutingEngine.ts';
import type {SmsGateway} from './adapters/sms/SmsGateway.ts';
import type {WeatherProvider} from './adapters/weather/WeatherProvider.ts';
import type {Database} from './db/database.ts';
import type {Clock} from './lib/clock.ts';
import type {Logger} from './logger.ts';
import type {NotificationListener} from './realtime/notificationListener.ts';
import type {SocketRegistry} from './realtime/socketRegistry.ts';

/** What an entry point supplies: real adapters in production, stand-ins in development and tests. */
export interface Adapters {
  clock: Clock;
  logger: Logger;
  /** For requests that a user is waiting on. */
  routingEngine: RoutingEngine;
  /** For jobs. It has its own queue, so it never delays `routingEngine`. */
  backgroundRoutingEngine: RoutingEngine;
  smsGateway: SmsGateway | null;
  weatherProvider: WeatherProvider | null;
  encryptionKey: Buffer;
  attachmentsDirectory: string;
}

export interface Dependencies extends Adapters {
  database: Database;
  jobQueue: PgBoss;
  notifications: NotificationListener;
  sockets: SocketRegistry;
}
