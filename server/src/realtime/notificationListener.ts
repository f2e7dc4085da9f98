import pgListen from 'pg-listen';
import type {Logger} from '../logger.ts';

/** Receives PostgreSQL NOTIFY messages from every server process, on one reconnecting connection. */
export interface NotificationListener {
  /** Calls `listener` with the parsed JSON payload of each message on `channel`. */
  subscribe(channel: string, listener: (payload: unknown) => Promise<void> | void): Promise<void>;
  /** Messages sent while the connection was down are lost. */
  onReconnect(listener: () => void): void;
  close(): Promise<void>;
}

export async function startNotificationListener(
  databaseUrl: string,
  logger: Logger,
): Promise<NotificationListener> {
  const subscriber = pgListen.default({connectionString: databaseUrl}, {retryTimeout: Infinity});
  const logError = (error: unknown): void =>
    logger.error({err: error}, 'Notification listener failed');
  subscriber.events.on('error', logError);
  await subscriber.connect();

  return {
    async subscribe(channel, listener) {
      subscriber.notifications.on(channel, (payload: unknown) => {
        Promise.resolve(payload).then(listener).catch(logError);
      });
      await subscriber.listenTo(channel);
    },
    onReconnect(listener) {
      subscriber.events.on('connected', listener);
    },
    close: () => subscriber.close(),
  };
}
