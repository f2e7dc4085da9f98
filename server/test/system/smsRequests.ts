import {range} from 'es-toolkit';
import {insertTestRoute} from '../routeFactories.ts';
import {insertDeliveries} from '../routeRequests.ts';
import {server} from '../testServer.ts';

/** Queues one SMS for each stop of a new route, and returns a function that lists their outcomes. */
export async function queueRouteSms(api: typeof server.adminApi, stopCount: number) {
  const route = await insertTestRoute(await insertDeliveries(range(1, stopCount + 1)));
  await api
    .post(`/routes/${route.id}/sms`)
    .send({stopIds: route.stops.map(stop => stop.id), body: 'Hi {name}'})
    .expect(200);

  return async function listOutcomes(): Promise<string[]> {
    const response = await server.adminApi.get(`/routes/${route.id}/sms`).expect(200);
    return response.body.items.map(
      (log: {status: string; failureReason: string | null}) => log.failureReason ?? log.status,
    );
  };
}
