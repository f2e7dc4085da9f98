import {TODAY} from './fakeClock.ts';
import {server} from './testServer.ts';

export async function getReport(name: string, from = TODAY, to = from) {
  const response = await server.adminApi.get(`/reports/${name}`).query({from, to}).expect(200);
  return response.body;
}
