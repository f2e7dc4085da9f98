import type {DriverStatusInput} from '../../src/features/driver-api/schemas.ts';
import type {RouteStop} from '../../src/features/routes/schemas.ts';
import type {RunningServer} from '../../src/startServer.ts';
import {callApi} from './callApi.ts';
import {getDriverToken} from './driverTokens.ts';

export type DriverStop = Pick<
  RouteStop,
  'id' | 'address' | 'booking' | 'windowStart' | 'serviceMinutes' | 'isFinished' | 'isPrimary'
>;

export interface DriverApp {
  sendHeartbeat(): Promise<void>;
  listTodayStops(): Promise<DriverStop[]>;
  changeStatus(bookingId: string, body: DriverStatusInput): Promise<void>;
}

/** The requests that the company's driver app sends. */
export async function createDriverApp(server: RunningServer, driverId: string): Promise<DriverApp> {
  const token = await getDriverToken(server, driverId);
  return {
    sendHeartbeat: () =>
      callApi(server.url, {method: 'POST', path: '/driver-api/heartbeat', token}),
    async listTodayStops() {
      const {items} = await callApi<{items: {stops: DriverStop[]}[]}>(server.url, {
        method: 'GET',
        path: '/driver-api/routes',
        token,
      });
      return items.flatMap(route => route.stops);
    },
    changeStatus: (bookingId, body) =>
      callApi(server.url, {
        method: 'POST',
        path: `/driver-api/bookings/${bookingId}/status`,
        token,
        body,
      }),
  };
}
